import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { City } from '@domain/city';
import { searchCityIndex } from '@domain/citySearch';
import { useAnnouncement } from '@/components/ui/accessibility';
import Banner from '@/components/ui/Banner';
import ListRow from '@/components/ui/ListRow';
import ListSection from '@/components/ui/ListSection';
import { useCityIndex } from '@/hooks/location/cityIndexQueries';

type Props = { query: string; onSelect: (city: City) => void };

/** At most 20 rows, for a parent that scrolls. Renders nothing for an empty `query`. */
export default function CitySearchResults({ query, onSelect }: Props): ReactElement | null {
  const { t } = useTranslation();
  const cityIndex = useCityIndex();
  const searchText = query.trim();
  const cities = cityIndex && searchText !== '' ? searchCityIndex(cityIndex, searchText) : null;
  useAnnouncement(cities ? t('common.resultCount', { count: cities.length }) : undefined);
  if (!cities) return null;

  if (cities.length === 0) {
    return (
      <Banner
        icon="city"
        title={t('map.cities.noMatchTitle')}
        message={t('map.cities.noMatchMessage')}
      />
    );
  }
  return (
    <ListSection>
      {cities.map((city) => (
        <ListRow
          key={`${city.name}:${city.lat}:${city.lng}`}
          icon="pin"
          title={city.name}
          subtitle={[city.region, city.countryCode].filter(Boolean).join(', ')}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListSection>
  );
}

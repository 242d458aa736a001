import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { City } from '@domain/city';
import CitySearchResults from '@/components/location/CitySearchResults';
import EmptyView from '@/components/ui/EmptyView';
import { useSearchArea } from '@/contexts/SearchAreaContext';
import { useResultScrollProps } from '@/hooks/map/useResultScrollProps';

/** Moves the search area to the chosen city and returns to the map. */
export default function SearchAreaCityPicker({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const { selectCity } = useSearchArea();
  const scrollProps = useResultScrollProps();

  function showCity(city: City): void {
    selectCity(city);
    router.dismissTo('/map');
  }

  return (
    <ScrollView {...scrollProps}>
      {query === '' ? (
        <EmptyView
          icon="city"
          title={t('map.cities.introTitle')}
          message={t('map.cities.introMessage')}
        />
      ) : (
        <CitySearchResults query={query} onSelect={showCity} />
      )}
    </ScrollView>
  );
}

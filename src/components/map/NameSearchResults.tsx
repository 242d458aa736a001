import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/components/ui/accessibility';
import EmptyView from '@/components/ui/EmptyView';
import SectionLabel from '@/components/ui/SectionLabel';
import { useProfileNameSearch } from '@/hooks/profiles/useProfileNameSearch';
import ProfileResultList from './ProfileResultList';

type Props = { query: string; onOpenCitySearch: () => void };

export default function NameSearchResults({ query, onOpenCitySearch }: Props): ReactElement {
  const { t } = useTranslation();
  const { data = [], isLoading, error, retry } = useProfileNameSearch(query);
  const countText = t('common.resultCount', { count: data.length });
  useAnnouncement(isLoading || error ? undefined : countText);
  return (
    <ProfileResultList
      isNameSearch
      profiles={data}
      isLoading={isLoading}
      isError={!!error}
      onRetry={retry}
      header={data.length > 0 ? <SectionLabel label={countText} /> : undefined}
      emptyView={
        <EmptyView
          icon="search"
          title={t('map.search.noMatchTitle')}
          message={t('map.search.noMatchMessage')}
          action={{ label: t('map.search.searchCities'), onPress: onOpenCitySearch }}
        />
      }
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/components/ui/accessibility';
import EmptyView from '@/components/ui/EmptyView';
import { useProfileNameSearch } from '@/hooks/profiles/useProfileNameSearch';
import ProfileResultList from './ProfileResultList';

type Props = { query: string; onOpenCitySearch: () => void };

export default function NameSearchResults({ query, onOpenCitySearch }: Props): ReactElement {
  const { t } = useTranslation();
  const { data = [], isLoading, error, retry } = useProfileNameSearch(query);
  useAnnouncement(isLoading || error ? undefined : t('common.resultCount', { count: data.length }));
  return (
    <ProfileResultList
      isNameSearch
      profiles={data}
      isLoading={isLoading}
      isError={!!error}
      onRetry={retry}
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

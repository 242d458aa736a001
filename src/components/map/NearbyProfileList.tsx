import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import EmptyView from '@/components/ui/EmptyView';
import { useSearchArea } from '@/contexts/SearchAreaContext';
import { useEmptyAreaPrompt } from '@/hooks/map/useEmptyAreaPrompt';
import { useMapSearch } from '@/hooks/map/useMapSearch';
import { spacing } from '@/theme/spacing';
import ProfileFiltersButton from './ProfileFiltersButton';
import ProfileResultList from './ProfileResultList';
import SearchAreaBanner from './SearchAreaBanner';

type Props = { onOpenCitySearch: () => void };

/** The map's results, nearest first. */
export default function NearbyProfileList({ onOpenCitySearch }: Props): ReactElement {
  const { t } = useTranslation();
  const { cityName, radiusKm } = useSearchArea();
  const { result, profiles, isLoading, isError, retry } = useMapSearch();
  const { title, action, clearFiltersAction } = useEmptyAreaPrompt(onOpenCitySearch);
  const truncationHint = result?.isTruncated && <Banner message={t('map.truncated.listHint')} />;
  return (
    <ProfileResultList
      profiles={isLoading ? [] : profiles}
      isLoading={isLoading}
      isError={isError}
      onRetry={retry}
      header={
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <View style={styles.title}>
              <AppText role="heading" variant="heading">
                {t('map.search.nearestFirst')}
              </AppText>
              <AppText variant="subhead" color="onSurfaceVariant">
                {t('map.search.area', { city: cityName ?? t('map.yourArea'), radiusKm })}
              </AppText>
            </View>
            <ProfileFiltersButton />
          </View>
          <SearchAreaBanner />
        </View>
      }
      footer={truncationHint}
      emptyView={
        truncationHint || (
          <EmptyView icon="radius" title={title} action={clearFiltersAction ?? action} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});

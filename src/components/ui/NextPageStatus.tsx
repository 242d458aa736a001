import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '@/theme/spacing';
import { useThemeColors } from '@/theme/useThemeColors';
import Banner from './Banner';
import type { ListState } from './listState';

/** The end of a paged list: a spinner while the next page loads, or Retry after it failed. */
export default function NextPageStatus({
  list,
}: {
  list: ListState<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const colors = useThemeColors();
  if (list.isLoadingNextPage) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        color={colors.primary}
        style={styles.status}
      />
    );
  }
  if (list.isNextPageError && list.onLoadNextPage) {
    return (
      <Banner
        tone="error"
        message={t('common.nextPageFailed')}
        action={{ label: t('common.retry'), onPress: list.onLoadNextPage }}
        style={styles.status}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({ status: { marginVertical: spacing.lg } });

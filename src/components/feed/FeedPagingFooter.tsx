import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import type { FeedState } from '@/hooks/feed/useFeed';
import { spacing } from '@/theme/spacing';

type Props = { feed: FeedState; isAgenda?: boolean };

/** The end of a feed whose paging is paused. The list itself shows a page loading or failing. */
export default function FeedPagingFooter({ feed, isAgenda = false }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!feed.isPagingPaused || feed.isLoadingNextPage || feed.isNextPageError) return null;
  return (
    <View style={styles.container}>
      {feed.items.length === 0 && (
        <AppText variant="subhead" color="onSurfaceVariant" align="center">
          {t('feed.nothingFoundYet')}
        </AppText>
      )}
      <Button
        variant="secondary"
        icon="arrowDown"
        label={t(isAgenda ? 'feed.loadLaterGigs' : 'feed.loadOlderPosts')}
        onPress={() => feed.onLoadNextPage?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import type { FeedState } from '@/hooks/feed/useFeed';

export default function OutdatedFeedBanner({ feed }: { feed: FeedState }): ReactElement | null {
  const { t } = useTranslation();
  if (!feed.isOutdated) return null;
  const action = { label: t('common.retry'), onPress: () => feed.onRefresh?.() };
  return <Banner tone="warning" message={t('feed.refreshFailed')} action={action} />;
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listFeedFilters, type FeedFilter, type FeedSegment } from '@domain/feed/feedFilter';
import type { Post } from '@domain/post';
import UnsentDraftBanner from '@/components/composer/UnsentDraftBanner';
import AgendaEntry from '@/components/feed/AgendaEntry';
import FeedEmptyView from '@/components/feed/FeedEmptyView';
import FeedPagingFooter from '@/components/feed/FeedPagingFooter';
import OutdatedFeedBanner from '@/components/feed/OutdatedFeedBanner';
import PostCard from '@/components/feed/PostCard';
import NotificationBell from '@/components/notifications/NotificationBell';
import PostCardsSkeleton from '@/components/skeletons/PostCardsSkeleton';
import TimelineSkeleton from '@/components/skeletons/TimelineSkeleton';
import ChipGroup from '@/components/ui/ChipGroup';
import IconButton from '@/components/ui/IconButton';
import ListScreen from '@/components/ui/ListScreen';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useSearchArea } from '@/contexts/SearchAreaContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useFeed } from '@/hooks/feed/useFeed';
import { useIsSuspended } from '@/hooks/session/useIsSuspended';
import { useTabListRef } from '@/hooks/useTabListRef';
import { spacing } from '@/theme/spacing';

const SEGMENTS: FeedSegment[] = ['nearby', 'network'];
const ESTIMATED_CARD_HEIGHT = 260;

export default function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const { cityName, radiusKm } = useSearchArea();
  const isSuspended = useIsSuspended();
  const filters = listFeedFilters(useActiveProfile().type);
  const [segment, setSegment] = useState<FeedSegment>('nearby');
  const [selectedFilter, setSelectedFilter] = useState<FeedFilter>('all');
  // After a profile switch, `filters` may not include `selectedFilter`.
  const filter = filters.includes(selectedFilter) ? selectedFilter : 'all';
  const isAgenda = filter === 'gig_event';
  const feed = useFeed(segment, filter);
  const listRef = useTabListRef();

  function getSummary(): string {
    if (segment === 'network') return t('feed.networkSummary');
    if (cityName === null) return t('feed.radiusSummary', { radiusKm });
    return t('feed.areaSummary', { city: cityName, radiusKm });
  }

  function renderPost(post: Post, index: number): ReactElement {
    if (isAgenda) return <AgendaEntry post={post} previousPost={feed.items[index - 1]} />;
    return <PostCard post={post} />;
  }

  return (
    <ListScreen
      isTabScreen
      title={t('shell.tabs.feed')}
      subtitle={getSummary()}
      headerActions={
        <>
          <NotificationBell />
          <IconButton
            icon="add"
            label={t('feed.newPost')}
            isDisabled={isSuspended}
            onPress={() => router.navigate('/compose')}
          />
        </>
      }
      listHeader={
        <>
          <UnsentDraftBanner />
          <SegmentedControl
            options={SEGMENTS.map((value) => ({ value, label: t(`feed.segment.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
          <ChipGroup
            isScrollable
            options={filters.map((value) => ({ value, label: t(`feed.filter.${value}`) }))}
            value={filter}
            onChange={setSelectedFilter}
          />
          <OutdatedFeedBanner feed={feed} />
        </>
      }
      listRef={listRef}
      list={feed}
      renderItem={renderPost}
      getItemKey={(post) => post.id}
      itemGap={isAgenda ? 0 : spacing.md}
      estimatedItemSize={ESTIMATED_CARD_HEIGHT}
      skeleton={isAgenda ? <TimelineSkeleton /> : <PostCardsSkeleton />}
      emptyView={!feed.isPagingPaused && <FeedEmptyView segment={segment} filter={filter} />}
      listFooter={<FeedPagingFooter feed={feed} isAgenda={isAgenda} />}
    />
  );
}

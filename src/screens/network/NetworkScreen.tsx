import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProfileNetwork } from '@domain/connection';
import type { Post } from '@domain/post';
import FeedPagingFooter from '@/components/feed/FeedPagingFooter';
import OutdatedFeedBanner from '@/components/feed/OutdatedFeedBanner';
import ConnectionRow from '@/components/network/ConnectionRow';
import NetworkEmptyView from '@/components/network/NetworkEmptyView';
import { NETWORK_SEGMENTS, type NetworkSegment } from '@/components/network/networkSegments';
import ReceivedRequestCard from '@/components/network/ReceivedRequestCard';
import SentRequestRow from '@/components/network/SentRequestRow';
import NotificationBell from '@/components/notifications/NotificationBell';
import PostTimelineEntry from '@/components/posts/PostTimelineEntry';
import ProfileRowsSkeleton from '@/components/skeletons/ProfileRowsSkeleton';
import TimelineSkeleton from '@/components/skeletons/TimelineSkeleton';
import ListScreen from '@/components/ui/ListScreen';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useFeed } from '@/hooks/feed/useFeed';
import { useNetwork } from '@/hooks/network/networkQueries';
import { useNetworkMembers, type NetworkMember } from '@/hooks/network/useNetworkMembers';
import { useTabListRef } from '@/hooks/useTabListRef';
import { joinDetails } from '@/utils/joinDetails';

const LIST_NAMES: Record<NetworkSegment, keyof ProfileNetwork | null> = {
  connected: 'connectedIds',
  received: 'receivedRequestIds',
  sent: 'sentRequestIds',
  activity: null,
};

export default function NetworkScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useActiveProfile();
  const network = useNetwork().data;
  const [segment, setSegment] = useState<NetworkSegment>('connected');
  const isActivity = segment === 'activity';
  const members = useNetworkMembers(LIST_NAMES[segment]);
  const activity = useFeed('network', 'all', isActivity);
  const listRef = useTabListRef();

  const connectionCount = network?.connectedIds.length ?? 0;
  const summary = joinDetails(
    t('network.actingAs', { name }),
    connectionCount > 0 ? t('network.connectionCount', { count: connectionCount }) : null,
  );
  const segmentOptions = NETWORK_SEGMENTS.map((value) => ({
    value,
    label: t(`network.segment.${value}`),
    count: value === 'received' ? network?.receivedRequestIds.length : 0,
  }));

  function renderRow(item: Post | NetworkMember): ReactElement {
    if ('author' in item) return <PostTimelineEntry hasAuthor post={item} />;
    if (segment === 'received') return <ReceivedRequestCard {...item} />;
    return segment === 'sent' ? <SentRequestRow {...item} /> : <ConnectionRow {...item} />;
  }

  return (
    <ListScreen<Post | NetworkMember>
      isTabScreen
      title={t('shell.tabs.network')}
      subtitle={summary}
      headerActions={<NotificationBell />}
      listHeader={
        <>
          <SegmentedControl options={segmentOptions} value={segment} onChange={setSegment} />
          {isActivity && <OutdatedFeedBanner feed={activity} />}
        </>
      }
      listRef={listRef}
      list={isActivity ? activity : members}
      renderItem={renderRow}
      getItemKey={(item) => item.id}
      skeleton={isActivity ? <TimelineSkeleton /> : <ProfileRowsSkeleton />}
      emptyView={!(isActivity && activity.isPagingPaused) && <NetworkEmptyView segment={segment} />}
      listFooter={isActivity && <FeedPagingFooter feed={activity} />}
    />
  );
}

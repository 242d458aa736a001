import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FeedFilter, FeedSegment } from '@domain/feed/feedFilter';
import { getWiderRadiusKm } from '@domain/geo/searchRadius';
import NetworkEmptyView from '@/components/network/NetworkEmptyView';
import Button from '@/components/ui/Button';
import EmptyView from '@/components/ui/EmptyView';
import { useSearchArea } from '@/contexts/SearchAreaContext';
import { useNetwork } from '@/hooks/network/networkQueries';
import { useIsSuspended } from '@/hooks/session/useIsSuspended';

type Content = ComponentProps<typeof EmptyView>;
type Props = { segment: FeedSegment; filter: FeedFilter };

export default function FeedEmptyView({ segment, filter }: Props): ReactElement {
  const { t } = useTranslation();
  const isSuspended = useIsSuspended();
  const hasConnections = !!useNetwork().data?.connectedIds.length;
  const { radiusKm, setRadiusKm } = useSearchArea();
  if (segment === 'network' && !hasConnections) return <NetworkEmptyView segment="connected" />;

  function getContent(): Content {
    if (filter === 'for_me') {
      return {
        icon: 'music',
        title: t('feed.empty.matchesTitle'),
        message: t('feed.empty.matchesMessage'),
        action: {
          label: t('feed.empty.editProfile'),
          onPress: () => router.navigate('/profile/edit'),
        },
      };
    }
    const onPress = (): void =>
      router.navigate(filter === 'all' ? '/compose' : `/compose?category=${filter}`);
    if (filter === 'gig_event') {
      return {
        icon: 'calendar',
        title: t('feed.empty.gigsTitle'),
        message: t('feed.empty.gigsMessage'),
        action: { label: t('feed.empty.announceGig'), icon: 'add', onPress },
      };
    }
    return {
      icon: 'feed',
      title: t(filter === 'all' ? 'feed.empty.title' : 'feed.empty.categoryTitle'),
      message: t(segment === 'nearby' ? 'feed.empty.message' : 'feed.empty.networkMessage'),
      action: { label: t('feed.empty.createPost'), icon: 'add', onPress },
    };
  }

  const { action, ...content } = getContent();
  const widerRadiusKm = getWiderRadiusKm(radiusKm);
  return (
    <EmptyView {...content} action={isSuspended ? undefined : action}>
      {segment === 'nearby' && widerRadiusKm > radiusKm && (
        <Button
          isCompact
          variant="text"
          label={t('feed.empty.widenRadius', { radiusKm: widerRadiusKm })}
          onPress={() => setRadiusKm(widerRadiusKm)}
        />
      )}
    </EmptyView>
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@domain/post';
import DraftList from '@/components/composer/DraftList';
import ActiveProfileSummary from '@/components/me/ActiveProfileSummary';
import MeEmptyView from '@/components/me/MeEmptyView';
import MeHeaderActions from '@/components/me/MeHeaderActions';
import PostTimelineEntry from '@/components/posts/PostTimelineEntry';
import ProfileHero from '@/components/profiles/ProfileHero';
import TimelineSkeleton from '@/components/skeletons/TimelineSkeleton';
import Button from '@/components/ui/Button';
import ListScreen from '@/components/ui/ListScreen';
import type { ListState } from '@/components/ui/listState';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useInterestedPosts } from '@/hooks/posts/useInterestedPosts';
import { useProfilePosts } from '@/hooks/posts/useProfilePosts';
import { useIsSuspended } from '@/hooks/session/useIsSuspended';

const SEGMENTS = ['active', 'expired', 'drafts', 'interested'] as const;
type Segment = (typeof SEGMENTS)[number];

export default function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const canPost = !useIsSuspended();
  const [segment, setSegment] = useState<Segment>('active');
  const lists: Record<Segment, ListState<Post>> = {
    active: useProfilePosts(profile.id, 'active', segment === 'active'),
    expired: useProfilePosts(profile.id, 'inactive', segment === 'expired'),
    // Drafts are not posts: DraftList renders them instead of the list's rows.
    drafts: { items: [] },
    interested: useInterestedPosts(segment === 'interested'),
  };
  const segmentOptions = SEGMENTS.map((value) => ({
    value,
    label: t(`profiles.me.segments.${value}`),
  }));
  const hasCreateButton = canPost && segment === 'active' && lists.active.items.length > 0;

  return (
    <ListScreen
      isTabScreen
      title={profile.name}
      hero={<ProfileHero profile={profile} />}
      headerActions={<MeHeaderActions />}
      listHeader={
        <>
          <ActiveProfileSummary />
          <SegmentedControl options={segmentOptions} value={segment} onChange={setSegment} />
        </>
      }
      list={lists[segment]}
      getItemKey={(post) => post.id}
      renderItem={(post) => <PostTimelineEntry post={post} hasAuthor={segment === 'interested'} />}
      listFooter={
        hasCreateButton && (
          <Button
            variant="text"
            icon="add"
            label={t('profiles.me.createPost')}
            onPress={() => router.navigate('/compose')}
          />
        )
      }
      skeleton={<TimelineSkeleton />}
      emptyView={
        segment === 'drafts' ? (
          <DraftList emptyView={<MeEmptyView segment="drafts" />} />
        ) : (
          <MeEmptyView segment={segment} />
        )
      }
    />
  );
}

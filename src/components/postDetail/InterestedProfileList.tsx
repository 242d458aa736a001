import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Interest, Post } from '@domain/post';
import ProfileRowsSkeleton from '@/components/skeletons/ProfileRowsSkeleton';
import AvatarRow from '@/components/ui/AvatarRow';
import EmptyView from '@/components/ui/EmptyView';
import ListScreen from '@/components/ui/ListScreen';
import { useDistanceLabel } from '@/hooks/location/useDistanceLabel';
import { usePostInterests } from '@/hooks/postDetail/usePostInterests';
import { useProfile } from '@/hooks/profiles/profileQueries';
import { useShareLink } from '@/hooks/useShareLink';
import { useFormatters } from '@/i18n/useFormatters';
import ContactRow from './ContactRow';

function InterestRow({ interest }: { interest: Interest }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeAge } = useFormatters();
  const getDistanceLabel = useDistanceLabel();
  const profile = useProfile(interest.profileId).data;
  const age = formatRelativeAge(interest.createdAt);
  if (profile === undefined) return <ProfileRowsSkeleton rowCount={1} />;
  if (profile === null) return <AvatarRow profile={null} subtitle={age} />;

  const details = [t(`catalog.profileType.${profile.type}`), getDistanceLabel(profile), age];
  return <ContactRow profile={profile} subtitle={details.join(' · ')} postId={interest.postId} />;
}

export default function InterestedProfileList({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const { list } = usePostInterests(post);
  return (
    <ListScreen
      title={t('posts.interest.title')}
      subtitle={post.title}
      list={list}
      getItemKey={(interest) => interest.id}
      renderItem={(interest) => <InterestRow interest={interest} />}
      skeleton={<ProfileRowsSkeleton />}
      emptyView={
        <EmptyView
          icon="star"
          title={t('posts.interest.emptyTitle')}
          message={t('posts.interest.emptyMessage')}
          action={{
            label: t('common.share'),
            icon: 'share',
            onPress: () => shareLink('post', post.id, post.title),
          }}
        />
      }
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '@domain/profile';
import PostTimelineEntry from '@/components/posts/PostTimelineEntry';
import TimelineSkeleton from '@/components/skeletons/TimelineSkeleton';
import ActionMenuButton from '@/components/ui/ActionMenuButton';
import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import LinkedText from '@/components/ui/LinkedText';
import ListScreen from '@/components/ui/ListScreen';
import SectionLabel from '@/components/ui/SectionLabel';
import VideoThumbnails from '@/components/videos/VideoThumbnails';
import { useProfilePosts } from '@/hooks/posts/useProfilePosts';
import { useSafetyActions } from '@/hooks/safety/useSafetyActions';
import { useIsOwnProfile } from '@/hooks/session/useIsOwnProfile';
import { useShareLink } from '@/hooks/useShareLink';
import { spacing } from '@/theme/spacing';
import ProfileActions from './ProfileActions';
import ProfileHeading from './ProfileHeading';
import ProfileHero from './ProfileHero';
import ProfileInfoSections from './ProfileInfoSections';
import ProfileTags from './ProfileTags';
import ProfileVisibilityBanner from './ProfileVisibilityBanner';

export default function ProfileDetail({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { id, name, bio, youtubeIds } = profile;
  const isOwnProfile = useIsOwnProfile(id);
  const posts = useProfilePosts(id);
  const shareLink = useShareLink();
  const { buildReportAction, buildBlockAction } = useSafetyActions();
  const safetyActions = [
    buildReportAction({ type: 'profile', id }),
    buildBlockAction({ id, name }),
  ];
  const isPostCountKnown = posts.items.length > 0 && !posts.hasNextPage;

  const headerActions = (
    <>
      {!profile.hidden && (
        <IconButton
          icon="share"
          label={t('profiles.share')}
          onPress={() => shareLink('profile', id, name)}
        />
      )}
      {!isOwnProfile && <ActionMenuButton title={name} actions={safetyActions} />}
    </>
  );
  const details = (
    <View style={styles.details}>
      <View style={styles.section}>
        <ProfileHeading profile={profile} />
        {!!bio && <LinkedText text={bio} />}
      </View>
      {isOwnProfile && <ProfileVisibilityBanner profile={profile} />}
      <ProfileActions profile={profile} />
      <ProfileTags profile={profile} />
      {youtubeIds.length > 0 && (
        <View style={styles.section}>
          <SectionLabel label={t('profiles.listen')} />
          <VideoThumbnails youtubeIds={youtubeIds} />
        </View>
      )}
      <ProfileInfoSections profile={profile} />
      <SectionLabel
        label={
          isPostCountKnown
            ? t('profiles.postCount', { count: posts.items.length })
            : t('profiles.posts')
        }
      />
    </View>
  );

  return (
    <ListScreen
      title={name}
      hero={<ProfileHero profile={profile} />}
      headerActions={headerActions}
      listHeader={details}
      list={posts}
      getItemKey={(post) => post.id}
      renderItem={(post) => <PostTimelineEntry post={post} />}
      skeleton={<TimelineSkeleton />}
      emptyView={
        <AppText variant="subhead" color="onSurfaceVariant">
          {t('profiles.noPosts')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.lg }, section: { gap: spacing.sm } });

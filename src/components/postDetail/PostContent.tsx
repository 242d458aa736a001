import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { removeDuplicates } from '@domain/arrays';
import { getInactiveReason } from '@domain/feed/postFeed';
import { getPostState, type Post } from '@domain/post';
import { DAY_MS } from '@domain/time';
import PostPrice from '@/components/posts/PostPrice';
import AppIcon from '@/components/ui/AppIcon';
import AppText from '@/components/ui/AppText';
import AvatarRow from '@/components/ui/AvatarRow';
import Banner from '@/components/ui/Banner';
import LinkedText from '@/components/ui/LinkedText';
import SectionLabel from '@/components/ui/SectionLabel';
import VideoThumbnails from '@/components/videos/VideoThumbnails';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useDistanceLabel } from '@/hooks/location/useDistanceLabel';
import { useIsOwnProfile } from '@/hooks/session/useIsOwnProfile';
import { useSwitchProfile } from '@/hooks/session/useSwitchProfile';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { spacing } from '@/theme/spacing';
import { joinDetails } from '@/utils/joinDetails';
import AuthorActions from './AuthorActions';
import PostEventDate from './PostEventDate';
import PostStateBanner from './PostStateBanner';
import SeekingTags from './SeekingTags';
import ViewerActions from './ViewerActions';

export default function PostContent({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const switchProfile = useSwitchProfile();
  const getDistanceLabel = useDistanceLabel();
  const isAuthor = useActiveProfile().id === post.profileId;
  const isOwnAccount = useIsOwnProfile(post.profileId);
  const state = getPostState(post, now);
  const inactiveReason = getInactiveReason(post, now);
  const remainingDayCount = Math.ceil((post.expiresAt - now) / DAY_MS);
  // Beside an event's date, a reader would take it for a countdown to the event.
  const hasCountdown = !inactiveReason && (isOwnAccount || post.eventAt === null);
  // The distance label is the city itself for a post that has only a city.
  const authorDetails = removeDuplicates([
    t(`catalog.profileType.${post.author.type}`),
    post.city,
    isOwnAccount ? null : getDistanceLabel(post),
  ]);

  return (
    <View style={styles.content}>
      {inactiveReason && <PostStateBanner reason={inactiveReason} isOwnAccount={isOwnAccount} />}
      <View style={styles.heading}>
        <AppText variant="label" color="primary">
          {t(`catalog.postCategory.${post.category}`)}
          {hasCountdown && ` · ${t('posts.daysLeft', { count: remainingDayCount })}`}
        </AppText>
        <AppText role="heading" variant="title">
          {post.title}
        </AppText>
        <PostPrice post={post} isLarge />
      </View>
      <PostEventDate post={post} />
      {/* Above the body, which can push them off the screen and leave only the public comment field. */}
      <View style={styles.author}>
        <AvatarRow
          profile={post.author}
          subtitle={joinDetails(...authorDetails)}
          trailing={<AppIcon name="chevronRight" size={20} color="outline" />}
          onPress={() => router.navigate(`/profile/${post.profileId}`)}
        />
      </View>
      {!isOwnAccount && <ViewerActions post={post} isActive={state === 'active'} />}
      {post.body !== '' && <LinkedText selectable text={post.body} />}
      <SeekingTags post={post} />
      {post.youtubeIds.length > 0 && (
        <View style={styles.videos}>
          <SectionLabel label={t('posts.video.listen')} />
          <VideoThumbnails youtubeIds={post.youtubeIds} />
        </View>
      )}
      {isAuthor && state !== 'hidden' && <AuthorActions post={post} state={state} />}
      {isOwnAccount && !isAuthor && (
        <Banner
          icon="switchProfile"
          message={t('posts.siblingNotice', { name: post.author.name })}
          action={{ label: t('posts.switchProfile'), onPress: () => switchProfile(post.profileId) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
  heading: { gap: spacing.xs },
  videos: { gap: spacing.sm },
  author: { marginVertical: -spacing.xs },
});

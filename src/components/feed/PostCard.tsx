import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '@domain/post';
import PostPrice from '@/components/posts/PostPrice';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppText from '@/components/ui/AppText';
import Avatar from '@/components/ui/Avatar';
import Card from '@/components/ui/Card';
import TruncatedText from '@/components/ui/TruncatedText';
import { useDistanceLabel } from '@/hooks/location/useDistanceLabel';
import { useOpenPost } from '@/hooks/posts/useOpenPost';
import { usePostLabels } from '@/hooks/posts/usePostLabels';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useIsLargeText } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import { joinDetails } from '@/utils/joinDetails';
import PostCardDetail from './PostCardDetail';

const PHOTO_FADE_MS = 150;

/** One button that opens `post`, and that a screen reader reads as one item. */
export default function PostCard({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  const openPost = useOpenPost();
  const getDistanceLabel = useDistanceLabel();
  const labels = usePostLabels(post);
  const origin = joinDetails(getDistanceLabel(post), labels.age);
  const eventDate = joinDetails(labels.eventDay, labels.eventTime);
  const requirements = joinDetails(
    ...post.instruments.map((instrument) => t(`catalog.instrument.${instrument}`)),
    ...post.genres.map((genre) => t(`catalog.genre.${genre}`)),
    post.engagement && t(`catalog.engagement.${post.engagement}`),
  );
  const accessibilityLabel = joinAccessibilityLabel(
    post.title,
    labels.category,
    post.author.name,
    origin,
    labels.price,
    eventDate,
    requirements,
    labels.interests,
    labels.comments,
  );

  return (
    <Card hasPadding={false} accessibilityLabel={accessibilityLabel} onPress={() => openPost(post)}>
      {!!post.thumbnailUrl && (
        <Image source={post.thumbnailUrl} transition={PHOTO_FADE_MS} style={styles.photo} />
      )}
      <View style={styles.content}>
        <View style={[styles.header, isLargeText && styles.wrappingHeader]}>
          <Avatar profile={post.author} size="small" />
          <View style={styles.author}>
            <TruncatedText variant="headline" lineCount={2}>
              {post.author.name}
            </TruncatedText>
            <TruncatedText variant="caption" color="onSurfaceVariant" lineCount={2}>
              {origin}
            </TruncatedText>
          </View>
          <AppText
            variant="label"
            color="primary"
            style={isLargeText ? styles.fullWidthCategory : styles.category}
          >
            {labels.category}
          </AppText>
        </View>
        <View style={styles.summary}>
          <TruncatedText variant="heading" lineCount={3}>
            {post.title}
          </TruncatedText>
          {!post.thumbnailUrl && !!post.body && (
            <TruncatedText variant="subhead" color="onSurfaceVariant" lineCount={2}>
              {post.body}
            </TruncatedText>
          )}
          <PostPrice post={post} />
          {!!eventDate && <PostCardDetail icon="calendar" text={eventDate} />}
          {!!requirements && <PostCardDetail icon="music" text={requirements} />}
        </View>
        {!!(labels.interests ?? labels.comments) && (
          <View style={styles.counts}>
            {!!labels.interests && <PostCardDetail icon="star" text={labels.interests} />}
            {!!labels.comments && <PostCardDetail icon="comment" text={`${post.commentCount}`} />}
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { width: '100%', aspectRatio: 9 / 4, backgroundColor: colors.surfaceVariant },
  content: { gap: spacing.sm, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: 2 },
  author: { flex: 1 },
  category: { maxWidth: '40%', textAlign: 'right' },
  wrappingHeader: { flexWrap: 'wrap' },
  fullWidthCategory: { width: '100%' },
  summary: { gap: 6 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
}));

import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppIcon from '@/components/ui/AppIcon';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { usePost } from '@/hooks/posts/postQueries';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useScreenGutter } from '@/theme/layout';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import { BAR_TEXT_PROPS } from '@/theme/typography';

/** Renders nothing once the post is gone. */
export default function OriginPostCard({ postId }: { postId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginHorizontal = useScreenGutter();
  const post = usePost(postId).data;
  if (!post) return null;

  return (
    <Card
      hasPadding={false}
      accessibilityLabel={joinAccessibilityLabel(t('chat.aboutPost'), post.title)}
      onPress={() => router.navigate(`/post/${postId}`)}
      style={[styles.card, { marginHorizontal }]}
    >
      <View style={styles.thumbnail}>
        <AppIcon name="feed" color="primary" />
        {!!post.thumbnailUrl && (
          <Image source={post.thumbnailUrl} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.lines}>
        <AppText variant="label" color="primary" {...BAR_TEXT_PROPS}>
          {t('chat.aboutPost')}
        </AppText>
        <AppText variant="headline" {...BAR_TEXT_PROPS}>
          {post.title}
        </AppText>
      </View>
      <AppIcon name="chevronRight" color="onSurfaceVariant" />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    marginBottom: spacing.sm,
  },
  thumbnail: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.primaryContainer,
  },
  lines: { flex: 1 },
}));

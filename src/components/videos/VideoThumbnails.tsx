import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppIcon from '@/components/ui/AppIcon';
import AppPressable from '@/components/ui/AppPressable';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useScreenGutter } from '@/theme/layout';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import VideoPoster from './VideoPoster';

type Props = { youtubeIds: readonly string[] };

/** A row that scrolls to the screen's edges. Each thumbnail opens the player. */
export default function VideoThumbnails({ youtubeIds }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const gutter = useScreenGutter();
  if (youtubeIds.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -gutter }}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: gutter }}
    >
      {youtubeIds.map((videoId, index) => (
        <AppPressable
          key={videoId}
          accessibilityLabel={t('posts.video.play', {
            number: index + 1,
            total: youtubeIds.length,
          })}
          onPress={() => router.navigate(`/video/${videoId}`)}
          style={styles.thumbnail}
        >
          <VideoPoster videoId={videoId} />
          <Image
            source={`https://i.ytimg.com/vi/${videoId}/mqdefault.jpg`}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.playBadge}>
            <AppIcon name="play" size={20} />
          </View>
        </AppPressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: 160,
    height: 90,
    overflow: 'hidden',
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  playBadge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    padding: 5,
    borderRadius: radii.capsule,
    backgroundColor: colors.surfaceFloating,
  },
}));

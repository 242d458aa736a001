import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppPressable from '@/components/ui/AppPressable';
import Tag from '@/components/ui/Tag';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useScreenGutter } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import { useThemeColors } from '@/theme/useThemeColors';

const ASPECT_RATIO = 4 / 3;
const MAX_WINDOW_HEIGHT_RATIO = 0.4;
const SWIPE_THRESHOLD = 10;

type Props = { postId: string; photos: string[]; thumbnailUrl: string | null };

/** Ignores vertical drags, which the parent list handles. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

export default function PhotoCarousel({ postId, photos, thumbnailUrl }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { background } = useThemeColors();
  const insets = useSafeAreaInsets();
  const gutter = useScreenGutter();
  const { width, height: windowHeight } = useWindowDimensions();
  const height = Math.min(width / ASPECT_RATIO, windowHeight * MAX_WINDOW_HEIGHT_RATIO);
  const [currentIndex, setCurrentIndex] = useState(0);
  const isSwipingRef = useRef(false);

  function finishSwipe(index: number): void {
    isSwipingRef.current = false;
    setCurrentIndex(index);
  }

  // The photo moves with the finger, so the release of a swipe is still inside the pressable.
  function openPhoto(index: number): void {
    if (!isSwipingRef.current) router.navigate(`/post/${postId}/photos?index=${index}`);
  }

  return (
    <View style={styles.frame}>
      <Carousel
        data={photos}
        scrollEnabled={photos.length > 1}
        // Downloads the current photo and its neighbours only.
        renderWindowSize={3}
        onConfigurePanGesture={configurePanGesture}
        onScrollStart={() => (isSwipingRef.current = true)}
        onSnapToItem={finishSwipe}
        style={{ width, height }}
        renderItem={({ item: url, index }) => (
          <AppPressable
            accessibilityLabel={t('posts.photo.open', { number: index + 1, total: photos.length })}
            // An interrupted swipe does not reach finishSwipe.
            onPressIn={() => (isSwipingRef.current = false)}
            onPress={() => openPhoto(index)}
            style={styles.photo}
          >
            <Image
              source={url}
              // The list that opened the post has already downloaded the thumbnail.
              placeholder={index === 0 && thumbnailUrl ? { uri: thumbnailUrl } : null}
              placeholderContentFit="cover"
              style={styles.photo}
            />
          </AppPressable>
        )}
      />
      {/* Keeps the status bar legible on any photo. */}
      <LinearGradient
        colors={[`${background}B3`, `${background}00`]}
        style={[styles.statusBarScrim, { height: insets.top + spacing.xxl }]}
      />
      {photos.length > 1 && (
        <View aria-hidden style={[styles.counter, { right: gutter }]}>
          <Tag label={`${currentIndex + 1} / ${photos.length}`} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { backgroundColor: colors.outlineVariant },
  photo: { flex: 1 },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  counter: { position: 'absolute', bottom: spacing.md, pointerEvents: 'none' },
}));

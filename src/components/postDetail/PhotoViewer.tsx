import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useBottomBarOffset } from '@/components/ui/tabBarLayout';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/spacing';
import ZoomablePhoto from './ZoomablePhoto';

type Props = { photos: string[]; initialIndex: number };

/** Ignores two-finger gestures, which ZoomablePhoto's pinch handles. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.maxPointers(1);
}

export default function PhotoViewer({ photos, initialIndex }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useBottomBarOffset();
  const { width, height } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const canChangePhoto = photos.length > 1 && !isZoomed;

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <ScreenHeader headerVariant="floating" navigationButton="close" />
      <Carousel
        ref={carouselRef}
        data={photos}
        defaultIndex={initialIndex}
        scrollEnabled={canChangePhoto}
        renderWindowSize={3}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={setCurrentIndex}
        style={{ width, height }}
        renderItem={({ item: url, index }) => (
          <ZoomablePhoto
            url={url}
            label={t('posts.photo.position', { number: index + 1, total: photos.length })}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      {canChangePhoto && (
        <View style={[styles.controls, { bottom }]}>
          <IconButton
            icon="back"
            label={t('posts.photo.previous')}
            isDisabled={currentIndex === 0}
            onPress={() => carouselRef.current?.prev()}
          />
          <AppText
            role="heading"
            accessibilityLabel={t('posts.photo.position', {
              number: currentIndex + 1,
              total: photos.length,
            })}
            variant="headline"
            color="onMedia"
            align="center"
            style={styles.counter}
          >
            {`${currentIndex + 1} / ${photos.length}`}
          </AppText>
          <IconButton
            icon="chevronRight"
            label={t('posts.photo.next')}
            isDisabled={currentIndex === photos.length - 1}
            onPress={() => carouselRef.current?.next()}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.scrim },
  controls: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  counter: { minWidth: spacing.section },
}));

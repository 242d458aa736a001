import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

type Props = {
  url: string;
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
};

/** Limits a translation so that a scaled view of `length` still covers the window. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills the window. A pinch or a double tap zooms, and a drag moves the zoomed photo. */
export default function ZoomablePhoto({ url, label, isZoomed, onZoomChange }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** The transform at `scale` that keeps the point under (focalX, focalY) in place. */
  const calculateZoom = (
    scale: number,
    focalX: number,
    focalY: number,
  ): { scale: number; x: number; y: number } => {
    'worklet';
    const current = transform.get();
    const ratio = scale / current.scale;
    return {
      scale,
      x: clampOffset((focalX - width / 2) * (1 - ratio) + current.x * ratio, width, scale),
      y: clampOffset((focalY - height / 2) * (1 - ratio) + current.y * ratio, height, scale),
    };
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(calculateZoom(scale, focalX, focalY));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onZoomChange, transform.get().scale > 1);
    });
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      transform.set({
        scale,
        x: clampOffset(x + changeX, width, scale),
        y: clampOffset(y + changeY, height, scale),
      });
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      'worklet';
      transform.set(withTiming(calculateZoom(isZoomed ? 1 : DOUBLE_TAP_SCALE, x, y)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        accessibilityLabel={label}
        collapsable={false}
        style={styles.frame}
      >
        <Animated.View style={[styles.photo, zoomStyle]}>
          <Image source={url} contentFit="contain" allowDownscaling={false} style={styles.photo} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1 },
});

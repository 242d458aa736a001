import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { spacing } from '@/theme/spacing';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.5;

type Props = { gap?: number; children: ReactNode };

/** Reads as one "Loading" element and pulses. Reanimated skips the pulse under Reduce Motion. */
export default function SkeletonGroup({ gap = spacing.md, children }: Props): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={t('common.loading')}
      style={[{ gap }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

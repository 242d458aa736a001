import { useWindowDimensions } from 'react-native';
import { spacing } from './spacing';

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

const WIDE_PHONE_WIDTH = 414;
const LARGE_FONT_SCALE = 1.5;

/** Horizontal screen padding. On tablets it grows to centre content of MAX_CONTENT_WIDTH. */
export function useScreenGutter(): number {
  const { width } = useWindowDimensions();
  const minGutter = width >= WIDE_PHONE_WIDTH ? spacing.xl : spacing.lg;
  return Math.max(minGutter, (width - MAX_CONTENT_WIDTH) / 2);
}

/** True at text sizes where two columns of text would break inside words. Stack them instead. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

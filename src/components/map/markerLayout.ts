import type { GroupCount, MarkerAppearance } from '@/services/mapView';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

// The disc and canvas sizes equal those of the bitmaps in assets/markers.
export const DISC_SIZE = { regular: 34, selected: 46 };
/** Space for the shadow: the native map clips a marker to its canvas. */
export const CANVAS_MARGIN = 5;

export const CAPTION_HEIGHT = 18;
export const COUNT_HEIGHT = 23;
export const COUNT_GAP = 3;
const DIGIT_WIDTH = 7;
const COUNT_PADDING = 8;

type MarkerLayout = { width: number; height: number; zIndex: number };

export function getCountWidth(count: number): number {
  return Math.max(COUNT_HEIGHT, String(count).length * DIGIT_WIDTH + COUNT_PADDING);
}

function getCapsuleWidth(groupCounts: GroupCount[]): number {
  return groupCounts.reduce((sum, { count }) => sum + getCountWidth(count) + COUNT_GAP, COUNT_GAP);
}

/** The canvas is centred on the marker's point. The native map needs its size before layout. */
export function getMarkerLayout(appearance: MarkerAppearance, isSelected: boolean): MarkerLayout {
  const size = (isSelected ? DISC_SIZE.selected : DISC_SIZE.regular) + 2 * CANVAS_MARGIN;
  switch (appearance.kind) {
    case 'profile':
      return { width: size, height: size, zIndex: isSelected ? 4 : 1 };
    case 'own':
      return { width: size, height: size + 2 * CAPTION_HEIGHT, zIndex: isSelected ? 4 : 2 };
    case 'cluster': {
      const width = getCapsuleWidth(appearance.groupCounts) + 2 * CANVAS_MARGIN;
      return { width: Math.max(MIN_TOUCH_SIZE, width), height: MIN_TOUCH_SIZE, zIndex: 3 };
    }
  }
}

import type { ProfileGroup } from '@domain/catalog';

/** Fills behind a white glyph (3:1 contrast): map markers and avatar badges. */
export const PROFILE_MARKER_COLORS: Record<ProfileGroup, string> = {
  musician: '#607D96',
  band: '#E8650A',
  business: '#2563EB',
};

/** The same hues, dark enough for white text (4.5:1 contrast): initials and counts. */
export const PROFILE_LABEL_FILL_COLORS: Record<ProfileGroup, string> = {
  musician: '#587490',
  band: '#C75000',
  business: '#2563EB',
};

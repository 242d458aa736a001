// The app's colour tokens that pages and e-mails use. Functions cannot import src/theme, so a test
// keeps the two equal.

export const LIGHT_PALETTE = {
  background: '#F3F6FB',
  surface: '#FFFFFF',
  outlineVariant: '#D9E2EF',
  onSurface: '#0A1220',
  onSurfaceVariant: '#4A6280',
  primary: '#006C8A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEEF4',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  background: '#080A12',
  surface: '#111727',
  outlineVariant: '#232D45',
  onSurface: '#E6ECF8',
  onSurfaceVariant: '#93A5C2',
  primary: '#2EE2F7',
  onPrimary: '#04161C',
  primaryContainer: '#0F2E3A',
};

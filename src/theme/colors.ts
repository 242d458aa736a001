const lightColors = {
  background: '#F3F6FB',
  surface: '#FFFFFF',
  surfaceVariant: '#E8EEF6',
  /** The selected segment, which must be lighter than its track in both schemes. */
  surfaceSelected: '#FFFFFF',
  /** Controls above a map, a photo or scrolling content. */
  surfaceFloating: '#FFFFFF',
  outlineVariant: '#D9E2EF',
  /** Has 3:1 contrast only: use it for borders and for text of the `display` variant. */
  outline: '#7489A3',
  /** A shadow is invisible on the dark background, so floating controls have a border there. */
  outlineFloating: '#FFFFFF',
  onSurface: '#0A1220',
  onSurfaceVariant: '#4A6280',
  inverseSurface: '#1A2236',
  onInverseSurface: '#F3F6FB',
  primary: '#006C8A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEEF4',
  error: '#B92D22',
  errorContainer: '#FBE6E4',
  warning: '#7F4F00',
  warningContainer: '#FCEFD2',
  success: '#0F7038',
  onSuccess: '#FFFFFF',
  // Text colours named after ProfileGroup, so `color={getProfileGroup(type)}` selects one.
  musician: '#526880',
  band: '#A84300',
  business: '#1D58DB',
  /** Foreground on photos, scrims and profile fills, which do not change with the scheme. */
  onMedia: '#FFFFFF',
  scrim: '#000000',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  background: '#080A12',
  surface: '#111727',
  surfaceVariant: '#1A2236',
  surfaceSelected: '#2A3552',
  surfaceFloating: '#1A2236',
  outlineVariant: '#232D45',
  outline: '#5E7196',
  outlineFloating: '#2A3552',
  onSurface: '#E6ECF8',
  onSurfaceVariant: '#93A5C2',
  inverseSurface: '#E6ECF8',
  onInverseSurface: '#0A1220',
  primary: '#2EE2F7',
  onPrimary: '#04161C',
  primaryContainer: '#0F2E3A',
  error: '#FF7A70',
  errorContainer: '#381A1E',
  warning: '#FBC560',
  warningContainer: '#33270F',
  success: '#4ADE80',
  onSuccess: '#04161C',
  musician: '#9DB2CA',
  band: '#FF9A45',
  business: '#7AA7FF',
  onMedia: '#FFFFFF',
  scrim: '#000000',
};

export const palettes = { light: lightColors, dark: darkColors };

export type ThemeName = keyof typeof palettes;

import { palettes, type ColorName } from '@/theme/colors';
import { PROFILE_LABEL_FILL_COLORS, PROFILE_MARKER_COLORS } from '@/theme/profileColors';

// WCAG 2.2, level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceVariant', 'surfaceFloating'];

const BACKGROUNDS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  onSurface: [
    ...SURFACES,
    'surfaceSelected',
    'primaryContainer',
    'errorContainer',
    'warningContainer',
  ],
  onSurfaceVariant: [...SURFACES, 'primaryContainer'],
  primary: [...SURFACES, 'primaryContainer'],
  error: [...SURFACES, 'errorContainer'],
  warning: [...SURFACES, 'warningContainer'],
  success: SURFACES,
  musician: SURFACES,
  band: SURFACES,
  business: SURFACES,
  onPrimary: ['primary'],
  onSuccess: ['success'],
  onInverseSurface: ['inverseSurface'],
};

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([foreground, backgrounds]) =>
  backgrounds.map((background) => [foreground as ColorName, background]),
);

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('%s palette', (_name, colors) => {
  it.each(TEXT_PAIRS)('has text contrast for %s on %s', (foreground, background) => {
    const contrast = calculateContrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['background', 'surface'] as const)(
    'has border contrast for outline on %s',
    (background) => {
      const contrast = calculateContrast(colors.outline, colors[background]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});

describe('profile colours', () => {
  const { onMedia } = palettes.light;

  it.each(Object.entries(PROFILE_MARKER_COLORS))(
    'has glyph contrast on the %s marker',
    (_group, fill) => {
      expect(calculateContrast(onMedia, fill)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );

  it.each(Object.entries(PROFILE_LABEL_FILL_COLORS))(
    'has text contrast for %s initials',
    (_group, fill) => {
      expect(calculateContrast(onMedia, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

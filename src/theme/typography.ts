import type { TextStyle } from 'react-native';

/** Each weight is a family of its own: `fontWeight` does not select a runtime-loaded font. */
export const fontFamilies = {
  regular: 'SpaceGrotesk_400Regular',
  semibold: 'SpaceGrotesk_600SemiBold',
  bold: 'SpaceGrotesk_700Bold',
} as const;

const { regular, semibold, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  largeTitle: { fontFamily: bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.2 },
  headline: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 22 },
  subheadBold: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  subhead: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  footnote: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The `body` variant without `lineHeight`, which misaligns a single-line TextInput on iOS. */
export const inputTypography = { fontFamily: regular, fontSize: typography.body.fontSize };

/** Font scale limit for text in bars and badges, whose size cannot follow their content. */
export const MAX_BAR_FONT_SCALE = 1.25;

/** For one line of text in a bar or card that does not scroll. */
export const BAR_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

import type { TextStyle } from 'react-native';

export const FONT_FAMILY = {
  display: 'Fraunces_700Bold',
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const;

/** Text follows the phone's text size up to this factor. */
export const MAX_FONT_SCALE = 2;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILY.display, fontSize: 42, lineHeight: 48, letterSpacing: -0.8 },
  title: { fontFamily: FONT_FAMILY.display, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILY.display, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22 },
  compact: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  compactBold: { fontFamily: FONT_FAMILY.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONT_FAMILY.bold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

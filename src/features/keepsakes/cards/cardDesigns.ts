import type { ViewStyle } from 'react-native';

import { CARD_SIZE, getConfettiSvg, getScallopedCardSvg } from '@/artwork/cardBackgrounds';
import { GOLD, type Palette, PALETTES } from '@/artwork/shapes';
import { getStarfieldSvg } from '@/artwork/starfield';
import type { Size } from '@/domain/paper';
import { NIGHT_GRADIENT } from '@/theme/colors';
import { type Theme, THEMES } from '@/theme/ThemeProvider';

export const CARD_DESIGN_IDS = ['night', 'snapshot', 'storybook'] as const;
export type CardDesignId = (typeof CARD_DESIGN_IDS)[number];

/** Lengths are in the units of `CARD_SIZE`. */
export interface CardDesign {
  /** A card looks the same whatever the app's appearance is. */
  theme: Theme;
  gradient: readonly [string, string, ...string[]];
  /** A drawing at the top of the card, over the gradient. */
  background: { svg: string; height: number };
  /** Colours the scene that replaces a missing photo. */
  palette: Palette;
  photoSize: Size;
  textAlign: 'left' | 'center';
  /** The panel holds the photo and, below it, the caption. */
  panelStyle: ViewStyle;
  photoStyle: ViewStyle;
  badgeStyle: ViewStyle;
  mascotStyle: ViewStyle;
}

export const CARD_DESIGNS: Record<CardDesignId, CardDesign> = {
  night: {
    theme: THEMES.night,
    gradient: NIGHT_GRADIENT,
    background: { svg: getStarfieldSvg(CARD_SIZE.width, 320), height: 320 },
    palette: PALETTES.lilac,
    photoSize: { width: 320, height: 308 },
    textAlign: 'left',
    panelStyle: { marginTop: 20, marginBottom: 8 },
    photoStyle: { borderRadius: 18 },
    badgeStyle: { top: 12, right: 12, borderRadius: 12 },
    mascotStyle: { top: 240, right: -14 },
  },
  snapshot: {
    theme: THEMES.light,
    gradient: [PALETTES.mint.base, PALETTES.teal.base],
    background: { svg: getConfettiSvg(), height: CARD_SIZE.height },
    palette: PALETTES.blue,
    photoSize: { width: 270, height: 270 },
    textAlign: 'center',
    panelStyle: {
      marginVertical: 30,
      padding: 14,
      paddingBottom: 0,
      borderRadius: 4,
      backgroundColor: 'white',
      transform: [{ rotate: '-2.5deg' }],
    },
    photoStyle: {},
    badgeStyle: {
      top: -14,
      paddingHorizontal: 26,
      paddingVertical: 8,
      transform: [{ rotate: '4deg' }],
    },
    mascotStyle: { top: 212, right: -22 },
  },
  storybook: {
    theme: THEMES.light,
    gradient: ['#FFFFFF', '#FFFAF0'],
    background: { svg: getScallopedCardSvg(), height: CARD_SIZE.height },
    palette: PALETTES.rose,
    photoSize: { width: 260, height: 266 },
    textAlign: 'center',
    panelStyle: { marginTop: 44, marginBottom: 28 },
    photoStyle: {
      borderTopLeftRadius: 130,
      borderTopRightRadius: 130,
      borderWidth: 2,
      borderColor: GOLD.base,
    },
    badgeStyle: { top: 252, borderRadius: 12 },
    mascotStyle: { top: 168, right: -22 },
  },
};

import { processColor } from 'react-native';

import { AVATAR_COLOURS } from '@/domain/child';

import { type Colors, COLORS, NIGHT_COLORS, NIGHT_GRADIENT } from './colors';

const MIN_CONTRAST = 4.5;

const PLAIN_BACKGROUNDS = ['background', 'surface', 'input'] as const;
const TINTED_BACKGROUNDS = ['accentSoft', 'goldSoft', 'dangerSoft'] as const;

const BACKGROUNDS_BY_TEXT_COLOR: [keyof Colors, readonly (keyof Colors)[]][] = [
  ['text', [...PLAIN_BACKGROUNDS, ...TINTED_BACKGROUNDS, 'headerTint']],
  ['textSecondary', [...PLAIN_BACKGROUNDS, ...TINTED_BACKGROUNDS, 'headerTint']],
  ['accent', [...PLAIN_BACKGROUNDS, ...TINTED_BACKGROUNDS]],
  ['gold', [...PLAIN_BACKGROUNDS, 'goldSoft']],
  ['danger', [...PLAIN_BACKGROUNDS, 'dangerSoft']],
  ['onAccent', ['accent', 'accentHighlight']],
];

/** Returns WCAG's relative luminance of `layers`, composited from back to front. */
function getLuminance(layers: readonly string[]): number {
  const [red = 0, green = 0, blue = 0] = [16, 8, 0].map((shift) => {
    const channel = layers.reduce((backChannel, color) => {
      const argb = Number(processColor(color));
      const alpha = (argb >>> 24) / 255;
      return backChannel * (1 - alpha) + (((argb >>> shift) & 0xff) / 255) * alpha;
    }, 0);
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor: string, backgroundLayers: readonly string[]): number {
  const luminances = [getLuminance([textColor]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures 21:1 for black on white', () => {
  expect(getContrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
});

describe.each(Object.entries(COLORS))('in the %s scheme', (_colorScheme, colors) => {
  const pairs = BACKGROUNDS_BY_TEXT_COLOR.flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [text, background] as const),
  );

  it.each(pairs)('%s is readable on %s', (text, background) => {
    expect(getContrast(colors[text], [colors[background]])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

describe.each(NIGHT_GRADIENT)('on the night sky at %s', (skyColor) => {
  it.each(['text', 'textSecondary', 'gold'] as const)('%s is readable', (text) => {
    expect(getContrast(NIGHT_COLORS[text], [skyColor])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(['surface', 'accentSoft'] as const)('text is readable on %s', (panel) => {
    expect(getContrast(NIGHT_COLORS.text, [skyColor, NIGHT_COLORS[panel]])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});

it('has a readable gold button on the night sky', () => {
  expect(getContrast(NIGHT_COLORS.onAccent, [NIGHT_COLORS.accent])).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});

it.each(AVATAR_COLOURS)('has a readable initial on the $name avatar', ({ value }) => {
  expect(getContrast(COLORS.light.text, [value])).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

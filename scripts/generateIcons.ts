// Draws every image in assets/ from src/artwork.
import { join } from 'node:path';
import sharp from 'sharp';

import { CHARACTER_SIZE, drawCharacter } from '@/artwork/characters';
import { drawSparkle } from '@/artwork/sparkle';
import { createSvg } from '@/artwork/svg';
import { TOOTH_SILHOUETTE_PATH } from '@/artwork/toothSilhouette';
import { NIGHT_COLORS, NIGHT_GRADIENT } from '@/theme/colors';

const OUTPUT_DIRECTORY = join(__dirname, '../assets');
const ICON_SIZE = 1024;
const WIDGET_IMAGE_SIZE = 420;
const NOTIFICATION_ICON_SIZE = 96;

/** A launcher may crop an adaptive icon to a circle that is 61% as wide as the image. */
const ADAPTIVE_ICON_FRACTION = 0.56;

const FAIRY = drawCharacter('fairy');

/** Android draws themed and notification icons from the alpha channel, so the face is cut out. */
const SILHOUETTE = `
<mask id="face">
  <path d="${TOOTH_SILHOUETTE_PATH}" fill="#fff"/>
  <ellipse cx="98" cy="100" rx="8" ry="10"/>
  <ellipse cx="142" cy="100" rx="8" ry="10"/>
  <path d="M105 118Q120 122 135 118C134 142 106 142 105 118Z"/>
</mask>
<g transform="translate(0 -12)">
  <path d="${TOOTH_SILHOUETTE_PATH}" fill="#fff" mask="url(#face)"/>
  ${drawSparkle(188, 46, 20, '#fff')}
</g>`;

function drawNightSky(cornerRadius = 0): string {
  const stops = NIGHT_GRADIENT.map(
    (color, index) =>
      `<stop offset="${index / (NIGHT_GRADIENT.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#sky)"/>`;
}

/** Centres `artwork`, drawn in the characters' coordinates, at `widthFraction` of a square. */
function centerArtwork(artwork: string, squareSize: number, widthFraction: number): string {
  const { width, height } = CHARACTER_SIZE;
  const center = squareSize / 2;
  const scale = (squareSize * widthFraction) / width;
  return `<g transform="translate(${center} ${center}) scale(${scale}) translate(${-width / 2} ${-height / 2})">${artwork}</g>`;
}

function renderMarkup(markup: string, width: number, height = width): sharp.Sharp {
  return sharp(Buffer.from(createSvg({ width, height }, markup)));
}

function renderArtwork(artwork: string, size: number, widthFraction: number): sharp.Sharp {
  return renderMarkup(centerArtwork(artwork, size, widthFraction), size);
}

/** One image serves every language, so it has no words. */
function renderWidgetPreview(): sharp.Sharp {
  const { gold, border } = NIGHT_COLORS;
  const markup = `${drawNightSky(66)}${centerArtwork(FAIRY, 480, 0.84)}
    <path d="${TOOTH_SILHOUETTE_PATH}" fill="#fff" transform="translate(700 147) scale(0.7)"/>
    <rect x="500" y="325" width="400" height="14" rx="7" fill="${border}"/>
    <rect x="500" y="325" width="80" height="14" rx="7" fill="${gold}"/>`;
  const text = {
    text: `<span foreground="${gold}">16</span>`,
    font: 'Fraunces Bold 190',
    fontfile: require.resolve('@expo-google-fonts/fraunces/700Bold/Fraunces_700Bold.ttf'),
    rgba: true,
  };
  return renderMarkup(markup, 960, 480).composite([{ input: { text }, left: 500, top: 146 }]);
}

const IMAGES = {
  // The App Store rejects an icon with an alpha channel.
  icon: renderMarkup(
    drawNightSky() + centerArtwork(FAIRY, ICON_SIZE, 0.88),
    ICON_SIZE,
  ).removeAlpha(),
  'adaptive-icon-background': renderMarkup(drawNightSky(), ICON_SIZE),
  'adaptive-icon-foreground': renderArtwork(FAIRY, ICON_SIZE, ADAPTIVE_ICON_FRACTION),
  'adaptive-icon-monochrome': renderArtwork(SILHOUETTE, ICON_SIZE, ADAPTIVE_ICON_FRACTION),
  'notification-icon': renderArtwork(SILHOUETTE, NOTIFICATION_ICON_SIZE, 1.28),
  splash: renderArtwork(FAIRY, ICON_SIZE, 1),
  'widget-fairy': renderArtwork(FAIRY, WIDGET_IMAGE_SIZE, 1),
  'widget-mouse': renderArtwork(drawCharacter('mouse'), WIDGET_IMAGE_SIZE, 1),
  'widget-preview': renderWidgetPreview(),
};

for (const [name, image] of Object.entries(IMAGES)) {
  void image.png({ compressionLevel: 9 }).toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
}

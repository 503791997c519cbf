// Writes an Ionicons font with only the icons that the app shows. The whole font has 390 KB.
import { readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import subsetFont from 'subset-font';

/** To use another icon, add its name and run `npm run generate:icon-font`. */
const ICON_NAMES = [
  'add',
  'alert-circle-outline',
  'apps-outline',
  'archive-outline',
  'arrow-undo-outline',
  'arrow-up-circle-outline',
  'bandage-outline',
  'book-outline',
  'calendar-outline',
  'camera-outline',
  'card-outline',
  'cash-outline',
  'chatbubble-outline',
  'checkbox',
  'checkmark',
  'checkmark-circle',
  'checkmark-circle-outline',
  'chevron-back',
  'chevron-down',
  'chevron-forward',
  'chevron-up',
  'close',
  'cloud-offline-outline',
  'cloud-outline',
  'construct',
  'contrast-outline',
  'create-outline',
  'cut-outline',
  'document',
  'document-outline',
  'document-text-outline',
  'documents-outline',
  'download-outline',
  'ellipse-outline',
  'expand-outline',
  'extension-puzzle-outline',
  'eye-off-outline',
  'eye-outline',
  'folder-open-outline',
  'gift-outline',
  'globe-outline',
  'grid-outline',
  'hand-left-outline',
  'happy-outline',
  'heart-outline',
  'hourglass-outline',
  'image-outline',
  'images-outline',
  'infinite-outline',
  'information-circle-outline',
  'lock-closed-outline',
  'mail-open-outline',
  'mail-outline',
  'moon',
  'moon-outline',
  'notifications-off-outline',
  'notifications-outline',
  'people-outline',
  'phone-portrait-outline',
  'print-outline',
  'receipt-outline',
  'refresh',
  'refresh-outline',
  'ribbon-outline',
  'settings-outline',
  'share-outline',
  'shield-checkmark-outline',
  'shield-outline',
  'shuffle-outline',
  'sparkles',
  'sparkles-outline',
  'square-outline',
  'star',
  'star-outline',
  'storefront-outline',
  'sunny-outline',
  'swap-horizontal-outline',
  'time-outline',
  'trash-outline',
];

const SOURCE_DIRECTORY = join(
  dirname(require.resolve('@expo/vector-icons')),
  'vendor/react-native-vector-icons',
);
const OUTPUT_DIRECTORY = join(__dirname, '../assets');

const codePoints = JSON.parse(
  readFileSync(join(SOURCE_DIRECTORY, 'glyphmaps/Ionicons.json'), 'utf8'),
) as Record<string, number>;

function getCodePoint(iconName: string): number {
  const codePoint = codePoints[iconName];
  if (codePoint === undefined) throw new Error(`Ionicons has no icon named ${iconName}`);
  return codePoint;
}

async function generateIconFont(): Promise<void> {
  const glyphMap = Object.fromEntries(ICON_NAMES.map((name) => [name, getCodePoint(name)]));
  const sourceFont = readFileSync(join(SOURCE_DIRECTORY, 'Fonts/Ionicons.ttf'));
  const font = await subsetFont(sourceFont, String.fromCodePoint(...Object.values(glyphMap)));
  writeFileSync(join(OUTPUT_DIRECTORY, 'icon-font.ttf'), font);
  writeFileSync(join(OUTPUT_DIRECTORY, 'icon-font.json'), `${JSON.stringify(glyphMap, null, 2)}\n`);
}

void generateIconFont();

import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../../assets/icon-font.json';
import iconFont from '../../assets/icon-font.ttf';

/** The Ionicons that scripts/generateIconFont.ts lists. */
export const IconSet = createIconSet(glyphMap, 'icon-font', iconFont);

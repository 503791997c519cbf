import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../../assets/icon-font.json';

/** The Ionicons that scripts/generateIconFont.ts lists. */
export const IconSet = createIconSet(
  glyphMap,
  'icon-font',
  require('../../assets/icon-font.ttf') as number,
);

// app.config.ts has already registered the loader for TypeScript files.
const { NIGHT_COLORS, NIGHT_GRADIENT } = require('../../src/theme/colors.ts');

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'TeethWidgetExtension',
  displayName: config.name,
  // The app's own minimum. The plugin's default is iOS 18.
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  colors: {
    nightTop: NIGHT_GRADIENT[0],
    nightMiddle: NIGHT_GRADIENT[1],
    nightBottom: NIGHT_GRADIENT[2],
    gold: NIGHT_COLORS.gold,
    textSecondary: NIGHT_COLORS.textSecondary,
  },
  // The names are the values of `toothCharacter`.
  images: { fairy: '../../assets/widget-fairy.png', mouse: '../../assets/widget-mouse.png' },
});

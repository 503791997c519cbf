import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

import { COLORS } from '../src/theme/colors';

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

/** Gives the date and time dialogs and the text selection handles the app's accent colour. */
const withAndroidAccentColor: ConfigPlugin = (config) => {
  for (const [withColors, { accent }] of [
    [withAndroidColors, COLORS.light],
    [withAndroidColorsNight, COLORS.dark],
  ] as const) {
    config = withColors(config, (modConfig) => ({
      ...modConfig,
      modResults: Colors.assignColorValue(modConfig.modResults, {
        name: COLOR_NAME,
        value: accent,
      }),
    }));
  }

  return withAndroidStyles(config, (modConfig) => ({
    ...modConfig,
    modResults: Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  }));
};

export default withAndroidAccentColor;

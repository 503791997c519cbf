import { AndroidConfig, type ConfigPlugin, withPlugins, withStringsXml } from 'expo/config-plugins';
import type { Widget } from 'react-native-android-widget';

import { ANDROID_WIDGET_NAME } from '../src/domain/appIdentity';
import { FALLBACK_LANGUAGE } from '../src/domain/language';
import { readNativeStrings } from './nativeStrings';
import { WIDGET_FONT_PATHS } from './widgetFonts';

const WIDGET: Widget = {
  name: ANDROID_WIDGET_NAME,
  // The library marks literal texts as untranslatable, so both are resource references.
  label: '@string/widget_name',
  description: '@string/widget_description',
  previewImage: './assets/widget-preview.png',
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The app redraws the widget after each change. The period only applies a passed `expiresAt`.
  updatePeriodMillis: 6 * 60 * 60 * 1000,
};

/** Expo's `locales` writes only the translations. Android also needs each string's default. */
const withDefaultStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const { widgetName, widgetDescription } = readNativeStrings(FALLBACK_LANGUAGE);
    const items = [
      { name: 'widget_name', value: widgetName },
      { name: 'widget_description', value: widgetDescription },
    ].map(AndroidConfig.Resources.buildResourceItem);
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

const withAndroidWidget: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['react-native-android-widget', { widgets: [WIDGET], fonts: WIDGET_FONT_PATHS }],
    withDefaultStrings,
  ]);

export default withAndroidWidget;

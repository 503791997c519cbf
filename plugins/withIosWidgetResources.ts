import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { copyFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { FALLBACK_LANGUAGE, LANGUAGES } from '../src/domain/language';
import { readNativeStrings } from './nativeStrings';
import { WIDGET_FONT_PATHS } from './widgetFonts';
import { writeFiles } from './writeFiles';

function buildCatalogEntry(key: 'widgetName' | 'widgetDescription') {
  const localizations = LANGUAGES.map((language) => {
    const stringUnit = { state: 'translated', value: readNativeStrings(language)[key] };
    return [language, { stringUnit }] as const;
  });
  return { extractionState: 'manual', localizations: Object.fromEntries(localizations) };
}

/** Adds the string catalog and fonts. Xcode bundles every file in the widget target's directory. */
const withIosWidgetResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const outputDirectory = join(modConfig.modRequest.projectRoot, 'targets/widget/generated');
      const catalog = {
        version: '1.0',
        sourceLanguage: FALLBACK_LANGUAGE,
        strings: {
          widgetName: buildCatalogEntry('widgetName'),
          widgetDescription: buildCatalogEntry('widgetDescription'),
        },
      };
      writeFiles(outputDirectory, { 'Localizable.xcstrings': JSON.stringify(catalog, null, 2) });
      for (const fontPath of WIDGET_FONT_PATHS) {
        copyFileSync(fontPath, join(outputDirectory, basename(fontPath)));
      }
      return modConfig;
    },
  ]);

export default withIosWidgetResources;

import type { ExpoConfig } from 'expo/config';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Language, LANGUAGES } from '../src/domain/language';
import type { Translations } from '../src/i18n/translations';

/** Returns the texts that the operating system shows: app name, prompts and widget picker. */
export function readNativeStrings(language: Language): Translations['native'] {
  const path = join(__dirname, `../src/locales/${language}.json`);
  return (JSON.parse(readFileSync(path, 'utf8')) as Translations).native;
}

/** Returns the config from which Expo writes each InfoPlist.strings and strings.xml. */
export function buildLocalesConfig(): ExpoConfig['locales'] {
  return Object.fromEntries(
    LANGUAGES.map((language) => {
      const strings = readNativeStrings(language);
      const ios = {
        CFBundleDisplayName: strings.appName,
        NSCameraUsageDescription: strings.cameraPermission,
        NSPhotoLibraryUsageDescription: strings.photosPermission,
        NSPhotoLibraryAddUsageDescription: strings.savePhotoPermission,
      };
      const android = {
        app_name: strings.appName,
        widget_name: strings.widgetName,
        widget_description: strings.widgetDescription,
      };
      return [language, { ios, android }];
    }),
  );
}

import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { APP_GROUP_ID, APP_ID } from '@/domain/appIdentity';
import { LANGUAGES } from '@/domain/language';

import { listAppleModules } from './autolinking';
import { type Checks, readText } from './project';

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** A build phase of expo-dev-launcher removes NSLocalNetworkUsageDescription from a release. */
const USAGE_KEY_PATTERN = /NS(?!LocalNetwork)\w+UsageDescription/g;

/** Returns the distinct matches of the global `pattern`, sorted. */
function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(text.match(pattern))].sort();
}

export function createIosChecks(projectDirectory: string): Checks {
  const appDirectory = join(projectDirectory, 'ios/ToothFairyJournal');
  const widgetDirectory = join(projectDirectory, 'targets/widget');
  const infoPlist = readText(appDirectory, 'Info.plist');
  const xcodeProject = readText(`${appDirectory}.xcodeproj/project.pbxproj`);

  return {
    'asks only for the permissions that it uses': () => {
      assert.deepEqual(listMatches(infoPlist, USAGE_KEY_PATTERN), EXPECTED_USAGE_KEYS);
      assert.match(xcodeProject, /Strip Local Network Keys for Release/);
    },

    'bundles a privacy manifest without tracking or collected data': () => {
      const privacyManifest = readText(appDirectory, 'PrivacyInfo.xcprivacy');
      assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
      assert.match(privacyManifest, /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
      assert.match(xcodeProject, /PrivacyInfo\.xcprivacy in Resources/);
    },

    'embeds the widget target': () => {
      assert.match(xcodeProject, /TeethWidgetExtension\.appex in Embed Foundation Extensions/);
      const bundleIds = listMatches(xcodeProject, /(?<=PRODUCT_BUNDLE_IDENTIFIER = )[^;]+/g);
      assert.deepEqual(bundleIds, [APP_ID, `${APP_ID}.widget`]);
    },

    'gives the app and the widget one deployment target': () => {
      assert.equal(listMatches(xcodeProject, /IPHONEOS_DEPLOYMENT_TARGET = [^;]+/g).length, 1);
    },

    'gives the app and the widget one App Group': () => {
      for (const source of [
        readText(appDirectory, 'ToothFairyJournal.entitlements'),
        readText(projectDirectory, 'ios/.targets/TeethWidgetExtension/generated.entitlements'),
        readText(widgetDirectory, 'SharedDirectory.swift'),
      ]) {
        assert.deepEqual(listMatches(source, /\bgroup\.[\w.]+/g), [APP_GROUP_ID]);
      }
    },

    'bundles the fonts that the widget declares': () => {
      assert.deepEqual(
        readdirSync(join(widgetDirectory, 'generated')).filter((name) => name.endsWith('.ttf')),
        listMatches(readText(widgetDirectory, 'Info.plist'), /\w+\.ttf/g),
      );
    },

    'links the billing module': () => {
      assert.match(listAppleModules(projectDirectory).join('\n'), /^StoreBillingModule$/m);
    },

    // Without it, ExtensionStorage.reloadWidget() does nothing and reports no error.
    'links the module that reloads the widget': () => {
      assert.match(listAppleModules(projectDirectory).join('\n'), /^ExtensionStorageModule$/m);
    },

    'declares and translates every language': () => {
      const widgetCatalog = readText(widgetDirectory, 'generated/Localizable.xcstrings');
      for (const language of LANGUAGES) {
        assert.match(infoPlist, new RegExp(`<string>${language}</string>`));
        assert.match(widgetCatalog, new RegExp(`"${language}": `));
        const strings = readText(appDirectory, `Supporting/${language}.lproj/InfoPlist.strings`);
        assert.deepEqual(listMatches(strings, USAGE_KEY_PATTERN), EXPECTED_USAGE_KEYS);
        // Expo does not escape the values, so a straight double quote would break the file.
        for (const line of strings.split('\n')) assert.match(line, /^\w+ = "[^"]+";$/);
      }
    },
  };
}

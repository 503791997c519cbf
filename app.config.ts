// Lets this file and the config plugins import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { buildLocalesConfig, readNativeStrings } from './plugins/nativeStrings';
import { APP_GROUP_ID, APP_ID, APP_SCHEME } from './src/domain/appIdentity';
import { FALLBACK_LANGUAGE, LANGUAGES } from './src/domain/language';
import { COLORS } from './src/theme/colors';

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

const strings = readNativeStrings(FALLBACK_LANGUAGE);

/** The reason codes that React Native and the Expo modules declare in their own manifests. */
const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: strings.appName,
  slug: 'tooth-fairy-journal',
  version,
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: buildLocalesConfig(),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP_ID] },
    // The share sheet's "Save Image" action needs it.
    infoPlist: { NSPhotoLibraryAddUsageDescription: strings.savePhotoPermission },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // Expo's template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-image-picker',
      {
        cameraPermission: strings.cameraPermission,
        photosPermission: strings.photosPermission,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 176,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/splash.png', backgroundColor: COLORS.dark.background },
      },
    ],
    [
      'expo-build-properties',
      // Notifee ships its core library in a local Maven repository. The path starts at android/app.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    '@bacons/apple-targets',
    './plugins/withIosWidgetResources.ts',
    './plugins/withAndroidWidget.ts',
    './plugins/withAndroidAccentColor.ts',
    './plugins/withAndroidBackupRules.ts',
    './plugins/withAndroidCamera.ts',
    './plugins/withNotificationIcon.ts',
  ],
};

export default config;

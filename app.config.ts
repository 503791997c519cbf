import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.toothfairyjournal';

const config: ExpoConfig = {
  name: 'Tooth Fairy Journal',
  slug: 'tooth-fairy-journal',
  version,
  scheme: 'toothfairyjournal',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
};

export default config;

import { type ExpoConfig, getConfig } from 'expo/config';
import { dirname } from 'node:path';

const { name, slug, version, scheme, orientation, userInterfaceStyle, ios, android } = getConfig(
  dirname(__dirname),
  { skipPlugins: true },
).exp;

// The root's plugins and assets are left out: their paths are relative to the root, and only
// native builds, which are made there, use them.
const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  // The dev server opens the development build by these ids.
  ios: { bundleIdentifier: ios?.bundleIdentifier },
  android: { package: android?.package },
  web: { bundler: 'metro', output: 'single' },
};

export default config;

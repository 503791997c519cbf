import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Narrows what taking a photo requires of the phone. */
const withAndroidCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    // It cannot be blocked: up to Android 9, expo-image-picker opens the camera only with it.
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] !== STORAGE_PERMISSION) continue;
      Object.assign(attributes, {
        'android:maxSdkVersion': '28',
        'tools:replace': 'android:maxSdkVersion',
      });
    }
    // Google Play infers from the CAMERA permission that both features are required.
    manifest['uses-feature'] = ['android.hardware.camera', 'android.hardware.camera.autofocus'].map(
      (name) => ({ $: { 'android:name': name, 'android:required': 'false' } }),
    );
    return modConfig;
  });

export default withAndroidCamera;

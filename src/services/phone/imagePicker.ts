import * as ExpoImagePicker from 'expo-image-picker';

import type { ImagePicker, ImagePickerResult } from '../imagePicker';

function toPickerResult(result: ExpoImagePicker.ImagePickerResult): ImagePickerResult {
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', uris: result.assets.map((asset) => asset.uri) };
}

export const phoneImagePicker: ImagePicker = {
  async pickImages(source, { allowsMultiple }) {
    if (source === 'library') {
      // The system photo picker runs outside the app and needs no permission.
      return toPickerResult(
        await ExpoImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: allowsMultiple,
        }),
      );
    }
    const permission = await ExpoImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    return toPickerResult(await ExpoImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  async getPendingImageUris() {
    const result = await ExpoImagePicker.getPendingResultAsync();
    const assets = result && 'assets' in result ? result.assets : null;
    return assets?.map((asset) => asset.uri) ?? [];
  },
};

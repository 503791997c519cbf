import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoder } from '../imageEncoder';

export const phoneImageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, { maxLongEdge, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    // The picker's dimensions can be zero or ignore the EXIF orientation; the rendered ones cannot.
    const originalImage = await context.renderAsync();
    let outputImage = originalImage;
    try {
      const { width, height } = originalImage;
      if (Math.max(width, height) > maxLongEdge) {
        // Given both edges, resize stretches the image.
        const longEdge = width >= height ? { width: maxLongEdge } : { height: maxLongEdge };
        outputImage = await context.resize(longEdge).renderAsync();
      }
      return await outputImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    } finally {
      // A decoded camera photo holds about 48 MB of native memory until it is released.
      new Set([context, originalImage, outputImage]).forEach((object) => object.release());
    }
  },
};

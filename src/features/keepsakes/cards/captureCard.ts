import { Buffer } from 'buffer';
import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** In pixels. */
const IMAGE_SIZE = { width: 1080, height: 1350 };

/** Returns the view as a JPEG of `IMAGE_SIZE`. */
export async function captureCard(cardRef: RefObject<View | null>): Promise<Uint8Array> {
  // view-shot takes its size in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const base64 = await captureRef(cardRef, {
    width: IMAGE_SIZE.width / pixelsPerUnit,
    height: IMAGE_SIZE.height / pixelsPerUnit,
    format: 'jpg',
    quality: 0.92,
    result: 'base64',
  });
  return new Uint8Array(Buffer.from(base64, 'base64'));
}

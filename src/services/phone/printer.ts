import { PixelRatio, Platform } from 'react-native';

import { getNativeErrorCode } from '@/domain/errors';

import type { Printer } from '../printer';

/** The code with which iOS rejects when its print dialog is cancelled. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const phonePrinter: Printer = {
  async renderPdf(html, pageSize) {
    const { printToFileAsync } = await import('expo-print');
    const { uri } = await printToFileAsync({
      html,
      ...pageSize,
      // iOS ignores the margins in `@page`.
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android would otherwise apply the system's font scale to the page.
      textZoom: 100,
    });
    return uri;
  },

  async renderJpeg(viewRef, { width, height }) {
    const { captureRef } = await import('react-native-view-shot');
    const { Buffer } = await import('buffer');
    // view-shot takes its size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(viewRef, {
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
      format: 'jpg',
      quality: 0.92,
      result: 'base64',
    });
    return new Uint8Array(Buffer.from(base64, 'base64'));
  },

  async printPdf(uri) {
    const { printAsync } = await import('expo-print');
    try {
      await printAsync({ uri });
      return 'completed';
    } catch (error) {
      if (getNativeErrorCode(error) === CANCELLED_ERROR_CODE) return 'cancelled';
      throw error;
    }
  },
};

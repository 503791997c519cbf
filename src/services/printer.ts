import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Size } from '@/domain/paper';

/** Android does not report how its print dialog was closed, so there it is always `completed`. */
export type PrintStatus = 'completed' | 'cancelled';

/** Turns pages and views into files, and prints them. */
export interface Printer {
  /** Returns a temporary file, which the caller must move or delete. `pageSize` is in points. */
  renderPdf(html: string, pageSize: Size): Promise<string>;
  /** Returns a mounted view as a JPEG, without its parents' transforms. `imageSize` is in pixels. */
  renderJpeg(viewRef: RefObject<View | null>, imageSize: Size): Promise<Uint8Array>;
  printPdf(uri: string): Promise<PrintStatus>;
}

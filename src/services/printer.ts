import type { Size } from '@/domain/paper';

/** Android does not report how its print dialog was closed, so there it is always `completed`. */
export type PrintStatus = 'completed' | 'cancelled';

export interface Printer {
  /** Returns a temporary file, which the caller must move or delete. `pageSize` is in points. */
  renderPdf(html: string, pageSize: Size): Promise<string>;
  printPdf(uri: string): Promise<PrintStatus>;
}

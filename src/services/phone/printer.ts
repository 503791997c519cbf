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

  async printPdf(uri) {
    const { printAsync } = await import('expo-print');
    try {
      await printAsync({ uri });
      return 'completed';
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === CANCELLED_ERROR_CODE) {
        return 'cancelled';
      }
      throw error;
    }
  },
};

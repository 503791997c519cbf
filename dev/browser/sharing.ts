import type { Sharing } from '@/services/sharing';

/** Downloads the file. */
export const browserSharing: Sharing = {
  async shareFile(uri) {
    const response = await fetch(uri);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    link.click();
  },
};

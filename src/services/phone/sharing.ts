import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../sharing';

export const phoneSharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};

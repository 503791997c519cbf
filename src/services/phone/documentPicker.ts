import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../documentPicker';

export const phoneDocumentPicker: DocumentPicker = {
  async pickDocuments() {
    // A MIME type filter hides valid ZIP files on some phones, so the caller validates the content.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return assets?.map(({ uri, name }) => ({ uri, name })) ?? [];
  },
};

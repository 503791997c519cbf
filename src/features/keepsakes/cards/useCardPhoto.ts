import { useState } from 'react';

import type { Photo } from '@/domain/photo';
import { resolveDocumentUri } from '@/services/files';
import { useServices } from '@/services/services';

/** Chooses the card's photo among `photos`, skipping those that fail to load. */
export function useCardPhoto(photos: readonly Photo[]) {
  const { files } = useServices();
  const [photoIndex, setPhotoIndex] = useState(0);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const uris = photos
    .map((photo) => resolveDocumentUri(files, photo.fileUri))
    .filter((uri) => !failedUris.includes(uri));
  const uri = uris[photoIndex] ?? uris[0] ?? null;

  return {
    uri,
    /** A capture taken before the photo has loaded would show an empty frame. */
    isLoading: uri !== null && uri !== loadedUri,
    hasAlternatives: uris.length > 1,
    selectNext: () => setPhotoIndex((photoIndex + 1) % uris.length),
    markLoaded: setLoadedUri,
    markFailed: (failedUri: string) => setFailedUris([...failedUris, failedUri]),
  };
}

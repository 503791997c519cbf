import { useEffect } from 'react';

import type { Language } from '@/domain/language';
import { settingsLoaded } from '@/store/settingsSlice';
import type { StoreContext } from '@/store/storeContext';

declare global {
  /** Shows the open screen in `language` without saving it. For the console and the layout tests. */
  var previewLanguage: ((language: Language) => void) | undefined;
}

export function useLanguagePreview({ dispatch, getState }: StoreContext): void {
  useEffect(() => {
    globalThis.previewLanguage = (language) =>
      dispatch(settingsLoaded({ ...getState().settings, language }));
  }, [dispatch, getState]);
}

import { createContext, type PropsWithChildren, use } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Formatter } from './formatter';
import type { Localization } from './localization';

const LocalizationContext = createContext<Localization | null>(null);

export function LocalizationProvider({
  localization,
  children,
}: PropsWithChildren<{ localization: Localization }>) {
  return (
    <LocalizationContext value={localization}>
      <I18nextProvider i18n={localization.i18n}>{children}</I18nextProvider>
    </LocalizationContext>
  );
}

export function useLocalization(): Localization {
  const localization = use(LocalizationContext);
  if (!localization) throw new Error('useLocalization was called outside LocalizationProvider');
  return localization;
}

export function useFormatter(): Formatter {
  return useLocalization().formatter;
}

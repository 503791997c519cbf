// Hermes has no Intl.PluralRules, and without it i18next silently picks the wrong plural form.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import type { DeviceLocale } from '@/domain/deviceLocale';
import { FALLBACK_LANGUAGE, type Language } from '@/domain/language';

import { createFormatter, type Formatter } from './formatter';
import { loadTranslations } from './translations';

export interface Localization {
  language: Language;
  i18n: I18n;
  t: TFunction;
  formatter: Formatter;
}

/** Text follows `language`. Formats also follow the region in `deviceLocale`. */
export function createLocalization(language: Language, deviceLocale: DeviceLocale): Localization {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: {
      [FALLBACK_LANGUAGE]: { translation: loadTranslations(FALLBACK_LANGUAGE) },
      [language]: { translation: loadTranslations(language) },
    },
    initAsync: false,
    // React Native renders plain text, and the print templates escape every value themselves.
    interpolation: { escapeValue: false },
  });
  const t = i18n.getFixedT(language);
  return { language, i18n, t, formatter: createFormatter(language, deviceLocale, t) };
}

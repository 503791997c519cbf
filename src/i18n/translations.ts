import type { ResourceKey } from 'i18next';

import type { Language } from '@/domain/language';

import english from '../locales/en.json';

export type Translations = typeof english;

// `require` evaluates a file on first use, so a launch builds only the languages that it shows.
const TRANSLATION_LOADERS: Record<Language, () => ResourceKey> = {
  en: () => english,
  es: () => require('../locales/es.json') as ResourceKey,
  fr: () => require('../locales/fr.json') as ResourceKey,
  de: () => require('../locales/de.json') as ResourceKey,
  it: () => require('../locales/it.json') as ResourceKey,
  'pt-BR': () => require('../locales/pt-BR.json') as ResourceKey,
  nl: () => require('../locales/nl.json') as ResourceKey,
  sv: () => require('../locales/sv.json') as ResourceKey,
  da: () => require('../locales/da.json') as ResourceKey,
  nb: () => require('../locales/nb.json') as ResourceKey,
  fi: () => require('../locales/fi.json') as ResourceKey,
  pl: () => require('../locales/pl.json') as ResourceKey,
};

export function loadTranslations(language: Language): ResourceKey {
  return TRANSLATION_LOADERS[language]();
}

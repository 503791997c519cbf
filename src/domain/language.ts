export const LANGUAGES = [
  'en',
  'es',
  'fr',
  'de',
  'it',
  'pt-BR',
  'nl',
  'sv',
  'da',
  'nb',
  'fi',
  'pl',
] as const;

export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE = 'en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  nl: 'Nederlands',
  sv: 'Svenska',
  da: 'Dansk',
  nb: 'Norsk bokmål',
  fi: 'Suomi',
  pl: 'Polski',
};

const LANGUAGE_ALIASES: Record<string, Language> = { pt: 'pt-BR', no: 'nb', nn: 'nb' };

/** Returns the first supported language in `languageTags`, the phone's order of preference. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const languageCode = getLanguageCode(languageTag);
    const language =
      LANGUAGE_ALIASES[languageCode] ?? LANGUAGES.find((candidate) => candidate === languageCode);
    if (language) return language;
  }
  return FALLBACK_LANGUAGE;
}

/** Returns "pt" for "pt-BR". */
export function getLanguageCode(languageTag: string): string {
  return languageTag.replace(/[-_].*/, '').toLowerCase();
}

import 'intl-pluralrules';

import type { ResourceKey } from 'i18next';

import { type Language, LANGUAGES } from '@/domain/language';

import { loadTranslations } from './translations';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenTranslations(resource: ResourceKey, path: string[] = []): [string, string][] {
  if (typeof resource === 'string') return [[path.join('.'), resource]];
  return Object.entries<ResourceKey>(resource).flatMap(([key, value]) =>
    flattenTranslations(value, [...path, key]),
  );
}

const ENGLISH_TEXTS = new Map(flattenTranslations(loadTranslations('en')));

function listExpectedKeys(language: Language): string[] {
  const keys = [...ENGLISH_TEXTS.keys()].flatMap((key) => {
    if (!PLURAL_SUFFIX_PATTERN.test(key)) return [key];
    const type = key.includes('_ordinal_') ? 'ordinal' : 'cardinal';
    const { pluralCategories } = new Intl.PluralRules(language, { type }).resolvedOptions();
    return pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`));
  });
  return [...new Set(keys)].sort();
}

/** The singular may spell its count as a word. */
function listPlaceholders(key: string, text: string): string[] {
  const placeholders = new Set(text.match(/{{.*?}}/g));
  if (key.endsWith('_one')) placeholders.delete('{{count}}');
  return [...placeholders].sort();
}

describe.each(LANGUAGES)('%s', (language) => {
  const entries = flattenTranslations(loadTranslations(language));

  it('has every key, with exactly the plural forms that the language needs', () => {
    expect(entries.map(([key]) => key).sort()).toEqual(listExpectedKeys(language));
  });

  it('has the placeholders of the English text', () => {
    const mismatchedEntries = entries.filter(([key, text]) => {
      const englishText = ENGLISH_TEXTS.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? '';
      return listPlaceholders(key, text).join() !== listPlaceholders(key, englishText).join();
    });

    expect(mismatchedEntries).toEqual([]);
  });

  it('has no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it.each(['teeth.names.', 'teeth.successorNames.'])(
    'has 20 different texts under %s',
    (prefix) => {
      const names = entries.filter(([key]) => key.startsWith(prefix)).map(([, text]) => text);

      expect(new Set(names).size).toBe(20);
    },
  );
});

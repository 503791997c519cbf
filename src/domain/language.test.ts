import { resolveLanguage } from './language';

it.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['no-NO'], 'nb'],
  [['nn'], 'nb'],
  [['es-419'], 'es'],
  [['ja-JP'], 'en'],
  [['ca-ES', 'es-ES', 'en'], 'es'],
  [[], 'en'],
])('resolves the phone languages %j to %s', (languageTags, expectedLanguage) => {
  expect(resolveLanguage(languageTags)).toBe(expectedLanguage);
});

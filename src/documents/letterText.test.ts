import { MAX_NAME_LENGTH } from '@/domain/child';
import { validateLetterBody } from '@/domain/keepsake';
import { LETTER_TEMPLATE_IDS } from '@/domain/keepsakeDoc';
import { type Language, LANGUAGES } from '@/domain/language';
import { TOOTH_CHARACTERS } from '@/domain/settings';
import { createLocalization } from '@/i18n/localization';
import { EMPTY_LOCALE } from '@test/factories/deviceLocales';

import { createLetterBody } from './letterText';

function listLetterBodies(language: Language, remainingCount: number): string[] {
  const { t } = createLocalization(language, EMPTY_LOCALE);
  const childName = 'W'.repeat(MAX_NAME_LENGTH);
  return LETTER_TEMPLATE_IDS.flatMap((templateId) =>
    TOOTH_CHARACTERS.map((toothCharacter) =>
      createLetterBody(t, { templateId, toothCharacter, childName, remainingCount }),
    ),
  );
}

describe.each(LANGUAGES)('in %s', (language) => {
  it('has a different text for each occasion and character', () => {
    expect(new Set(listLetterBodies(language, 19)).size).toBe(14);
  });

  it('stays within the length limit', () => {
    const bodies = [...listLetterBodies(language, 1), ...listLetterBodies(language, 19)];

    expect(bodies.filter(validateLetterBody)).toEqual([]);
  });
});

it('gives no count when no tooth remains', () => {
  expect(listLetterBodies('en', 0).join()).not.toMatch(/\d/);
});

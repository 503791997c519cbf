import { createLostRecord } from '@test/factories/keepsakes';

import { countTeethRemainingAfter, suggestLetterTemplate, validateLetterBody } from './keepsake';

it.each([
  [1, 'firstTooth'],
  [2, 'wellBrushed'],
  [20, 'lastTooth'],
])('suggests for tooth %i the letter %s', (ordinal, expectedTemplateId) => {
  expect(suggestLetterTemplate(createLostRecord(ordinal), [])).toBe(expectedTemplateId);
});

it('counts a tooth lost on the same day as gone, and a later one as remaining', () => {
  const record = createLostRecord(1, { lostDate: '2024-06-15' });
  const records = [
    record,
    createLostRecord(2, { lostDate: '2024-06-15' }),
    createLostRecord(3, { lostDate: '2024-06-16' }),
  ];

  expect(countTeethRemainingAfter(record, records)).toBe(18);
});

it('counts an emoji as one character of a letter', () => {
  expect(validateLetterBody('🦷'.repeat(700))).toBeNull();
});

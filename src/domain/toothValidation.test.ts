import { createLostFields } from '@test/factories/rows';

import { getEditLimits, validateToothFields } from './toothValidation';

const LIMITS = { birthDate: '2018-03-10', today: '2024-06-15' };

describe.each(['looseDate', 'lostDate', 'adultEruptedDate'] as const)('%s', (field) => {
  it('must not be before birth', () => {
    const fields = createLostFields('2024-06-01', { [field]: '2018-03-09' });

    expect(validateToothFields(fields, LIMITS)).toEqual({
      field,
      code: 'dateBeforeBirth',
      conflictingDate: '2018-03-10',
    });
  });

  it('must not be after today', () => {
    const fields = createLostFields('2024-06-01', { [field]: '2024-06-16' });

    expect(validateToothFields(fields, LIMITS)).toEqual({
      field,
      code: 'dateInFuture',
      conflictingDate: '2024-06-15',
    });
  });
});

it('rejects a looseDate after lostDate', () => {
  const fields = createLostFields('2024-06-01', { looseDate: '2024-06-02' });

  expect(validateToothFields(fields, LIMITS)).toMatchObject({ code: 'looseDateAfterLostDate' });
});

it('accepts an adultEruptedDate before lostDate', () => {
  const fields = createLostFields('2024-06-01', {
    state: 'adultErupted',
    adultEruptedDate: '2024-05-01',
  });

  expect(validateToothFields(fields, LIMITS)).toBeNull();
});

it('counts an emoji in the story as one character', () => {
  expect(
    validateToothFields(createLostFields('2024-06-01', { story: '🦷'.repeat(2000) }), LIMITS),
  ).toBeNull();
});

it('accepts a saved date that is still tomorrow in the current time zone', () => {
  const savedFields = createLostFields('2024-06-16');

  expect(validateToothFields(savedFields, getEditLimits(savedFields, LIMITS))).toBeNull();
});

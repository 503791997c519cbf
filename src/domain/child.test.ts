import { createLostFields, createTeeth } from '@test/factories/rows';

import { isSameName, validateBirthDate, validateName } from './child';

describe('validateName', () => {
  it('requires more than spaces', () => {
    expect(validateName(' \u200B ')).toEqual({ code: 'nameRequired' });
  });

  it.each(['a', 'e\u0301', '🦷'])('accepts "%s" 40 times', (character) => {
    expect(validateName(` ${character.repeat(40)} `)).toBeNull();
  });

  it('rejects 41 characters', () => {
    expect(validateName('a'.repeat(41))).toEqual({ code: 'nameTooLong' });
  });
});

describe('validateBirthDate', () => {
  it('rejects a date after today', () => {
    expect(validateBirthDate('2024-06-16', '2024-06-15', [])).toMatchObject({
      code: 'dateInFuture',
    });
  });

  it('names the earliest tooth date that the birth date would pass', () => {
    const teeth = createTeeth({
      upperLeftCanine: createLostFields('2024-03-01', { looseDate: '2024-02-01' }),
    });

    expect(validateBirthDate('2024-02-02', '2024-06-15', teeth)).toEqual({
      code: 'birthDateAfterToothDate',
      conflictingDate: '2024-02-01',
    });
  });
});

describe('isSameName', () => {
  it.each([
    ['Mila', ' mila '],
    ['Zoë', 'ZOE\u0308'],
    ['D’Arcy', "d'arcy"],
  ])('matches "%s" with "%s"', (name, typedName) => {
    expect(isSameName(name, typedName)).toBe(true);
  });

  it('does not match part of a name', () => {
    expect(isSameName('Mila', 'Mil')).toBe(false);
  });
});

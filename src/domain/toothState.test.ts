import { createLostFields } from '@test/factories/rows';

import { INITIAL_TOOTH_FIELDS } from './tooth';
import { canSaveState, undoToothState } from './toothState';

describe('undoToothState', () => {
  it('returns a loss to loose when the tooth had been loose', () => {
    const fields = createLostFields('2024-06-15', { looseDate: '2024-06-01' });

    expect(undoToothState(fields)).toEqual({
      ...INITIAL_TOOTH_FIELDS,
      state: 'loose',
      looseDate: '2024-06-01',
    });
  });

  it('clears every field of a loss that skipped loose', () => {
    const fields = createLostFields('2024-06-15', {
      story: 'Apple',
      isLostDateApproximate: true,
      reminderOverrideAt: '2024-06-16T20:00:00.000Z',
    });

    expect(undoToothState(fields)).toEqual(INITIAL_TOOTH_FIELDS);
  });

  it('keeps the loss when the adult tooth is undone', () => {
    const lostFields = createLostFields('2024-05-01', { story: 'Apple' });

    expect(
      undoToothState({ ...lostFields, state: 'adultErupted', adultEruptedDate: '2024-06-15' }),
    ).toEqual(lostFields);
  });
});

it.each([
  ['in', 'lost', true],
  ['lost', 'adultErupted', true],
  ['in', 'adultErupted', false],
  ['loose', 'adultErupted', false],
  ['lost', 'loose', false],
  ['adultErupted', 'in', false],
] as const)('canSaveState from %s to %s is %s', (savedState, nextState, expected) => {
  expect(canSaveState(savedState, nextState)).toBe(expected);
});

import fc from 'fast-check';

import { calculateAge } from './age';
import { addDaysToDate } from './calendarDate';

describe('calculateAge', () => {
  it.each([
    ['2018-03-10', '2024-06-15', 6, 3],
    ['2016-03-10', '2023-03-10', 7, 0],
    ['2016-03-10', '2023-03-09', 6, 11],
    ['2020-02-29', '2026-03-01', 6, 0],
    ['2020-02-29', '2026-02-28', 6, 0],
    ['2020-02-29', '2024-02-28', 3, 11],
    ['2018-01-31', '2024-04-30', 6, 3],
    ['2018-03-10', '2018-03-10', 0, 0],
  ])('from %s to %s is %i years and %i months', (birthDate, referenceDate, years, months) => {
    expect(calculateAge(birthDate, referenceDate)).toEqual({ years, months });
  });

  it('is zero before birth', () => {
    expect(calculateAge('2018-03-10', '2018-03-09')).toEqual({ years: 0, months: 0 });
  });

  it('grows by zero or one month from each day to the next', () => {
    fc.assert(
      fc.property(fc.nat(1500), fc.nat(5000), (birthOffset, dayCount) => {
        const birthDate = addDaysToDate('2016-01-01', birthOffset);
        const countMonths = (offset: number) => {
          const { years, months } = calculateAge(birthDate, addDaysToDate(birthDate, offset));
          return years * 12 + months;
        };
        expect([0, 1]).toContain(countMonths(dayCount + 1) - countMonths(dayCount));
      }),
      { seed: 1 },
    );
  });
});

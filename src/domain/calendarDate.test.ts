import { setTimeZone } from '@test/node/timeZone';

import {
  countDaysBetween,
  getApproximateDate,
  toCalendarDate,
  toLocalInstant,
} from './calendarDate';

it.each(['America/Bogota', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Sao_Paulo'])(
  'keeps a date through a local instant in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    // São Paulo had no midnight on this day.
    expect(toCalendarDate(toLocalInstant('2018-11-04'))).toBe('2018-11-04');
  },
);

it('counts whole days across a daylight-saving change', () => {
  setTimeZone('Europe/Berlin');

  expect(countDaysBetween('2024-03-30', '2024-04-01')).toBe(2);
});

describe('getApproximateDate', () => {
  const range = { minDate: '2018-03-20', maxDate: '2024-06-05' };

  it.each([
    [2023, 2, '2023-02-15'],
    [2018, 3, '2018-03-20'],
    [2024, 6, '2024-06-05'],
    [2018, 2, null],
    [2024, 7, null],
  ])('gives year %i, month %i the date %s', (year, month, expectedDate) => {
    expect(getApproximateDate(year, month, range)).toBe(expectedDate);
  });
});

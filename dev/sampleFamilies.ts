import { subDays } from 'date-fns/subDays';

import { toCalendarDate } from '@/domain/calendarDate';
import { TOOTH_POSITIONS } from '@/domain/toothPositions';
import { TYPICAL_AGES } from '@/domain/typicalAges';

import type { ChildSeed, ToothSeed } from './seedChildren';

const DAYS_PER_YEAR = 365;

const getPastDate = (dayCount: number) => toCalendarDate(subDays(new Date(), dayCount));

/** A seven-year-old with four teeth out and one loose, and a younger sibling. */
export function createSampleFamily(): ChildSeed[] {
  return [
    {
      name: 'Mila',
      birthDate: getPastDate(2600),
      teeth: {
        lowerLeftCentralIncisor: {
          looseDate: getPastDate(325),
          lostDate: getPastDate(311),
          adultEruptedDate: getPastDate(270),
          story:
            'One bite of an apple at the park and there it was! She carried it all the way home in her sock, and showed the gap to everyone on the bus.',
          photoCount: 3,
          gifts: [{ type: 'money', amountMinor: 200, currency: 'EUR' }, { type: 'letter' }],
        },
        lowerRightCentralIncisor: {
          lostDate: getPastDate(262),
          adultEruptedDate: getPastDate(215),
          story: 'Twisted it out all by herself.',
          photoCount: 1,
          gifts: [{ type: 'present', presentText: 'a glitter toothbrush' }],
        },
        lowerLeftLateralIncisor: { lostDate: getPastDate(93), isLostDateApproximate: true },
        upperRightCentralIncisor: {
          lostDate: getPastDate(20),
          story:
            'Out in the middle of spelling. Her teacher gave her a tiny box to bring it home in.',
          photoCount: 1,
          gifts: [{ type: 'money', amountMinor: 150, currency: 'EUR' }],
        },
        upperLeftCentralIncisor: { looseDate: getPastDate(6) },
      },
    },
    {
      name: 'Noah',
      birthDate: getPastDate(2020),
      colour: '#BBDAF7',
      teeth: { lowerRightCentralIncisor: { looseDate: getPastDate(2) } },
    },
  ];
}

/** A twelve-year-old with all twenty teeth out and a name of the greatest length allowed. */
export function createCompleteFamily(): ChildSeed[] {
  const ageYears = 12;
  const teeth = TOOTH_POSITIONS.map((position, index): [string, ToothSeed] => {
    const dayCount = (ageYears - TYPICAL_AGES[position].loss.min) * DAYS_PER_YEAR - index * 17 - 5;
    return [position, { lostDate: getPastDate(dayCount), photoCount: index % 3 === 0 ? 1 : 0 }];
  });
  return [
    {
      name: 'Maximiliana Josephine Wilhelmina-Rosalie',
      birthDate: getPastDate(ageYears * DAYS_PER_YEAR),
      colour: '#BDE8D2',
      teeth: Object.fromEntries(teeth),
    },
  ];
}

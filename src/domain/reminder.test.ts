import { setTimeZone } from '@test/node/timeZone';

import { getReminderInstant, planNotifications, type ReminderCandidate } from './reminder';
import { INITIAL_TOOTH_FIELDS, type Tooth } from './tooth';

const SETTINGS = { reminderEnabled: true, reminderTime: '20:00' };

const LOST_TOOTH: Tooth = {
  ...INITIAL_TOOTH_FIELDS,
  id: 'first',
  childId: 'mila',
  position: 'lowerLeftCentralIncisor',
  state: 'lost',
  lostDate: '2024-06-15',
  updatedAt: '2024-06-15T15:00:00.000Z',
};

function createCandidates(secondToothFields: Partial<Tooth>): ReminderCandidate[] {
  const secondTooth: Tooth = {
    ...LOST_TOOTH,
    id: 'second',
    position: 'lowerRightCentralIncisor',
    ...secondToothFields,
  };
  return [LOST_TOOTH, secondTooth].map((tooth) => ({ tooth, childName: 'Mila' }));
}

describe('getReminderInstant', () => {
  it('is null for an approximate date', () => {
    expect(getReminderInstant({ ...LOST_TOOTH, isLostDateApproximate: true }, SETTINGS)).toBeNull();
  });

  it('prefers reminderOverrideAt', () => {
    const tooth = { ...LOST_TOOTH, reminderOverrideAt: '2024-06-15T22:30:00.000Z' };

    expect(getReminderInstant(tooth, SETTINGS)).toEqual(new Date('2024-06-15T22:30Z'));
  });

  it('moves a time that daylight saving skips forward by an hour', () => {
    setTimeZone('America/Los_Angeles');
    const tooth = { ...LOST_TOOTH, lostDate: '2024-03-10' };

    const instant = getReminderInstant(tooth, { ...SETTINGS, reminderTime: '02:30' });

    expect(instant).toEqual(new Date('2024-03-10T03:30-07:00'));
  });
});

describe('planNotifications', () => {
  it('shares one notification between a child’s teeth of one day', () => {
    expect(planNotifications(createCandidates({}), SETTINGS)).toEqual([
      {
        childName: 'Mila',
        fireAt: '2024-06-15T20:00:00.000Z',
        toothId: 'first',
        sharedToothIds: ['first', 'second'],
      },
    ]);
  });

  it('does not depend on the order of the candidates', () => {
    expect(planNotifications(createCandidates({}).reverse(), SETTINGS)).toEqual(
      planNotifications(createCandidates({}), SETTINGS),
    );
  });

  it('gives each child a notification', () => {
    expect(planNotifications(createCandidates({ childId: 'noah' }), SETTINGS)).toHaveLength(2);
  });

  it('gives each night a notification', () => {
    const candidates = createCandidates({ reminderOverrideAt: '2024-06-16T20:00:00.000Z' });

    expect(planNotifications(candidates, SETTINGS)).toHaveLength(2);
  });

  it.each(['2024-06-15T22:10:00.000Z', '2024-06-16T00:30:00.000Z'])(
    'takes %s as the latest instant of the same night',
    (reminderOverrideAt) => {
      expect(planNotifications(createCandidates({ reminderOverrideAt }), SETTINGS)).toMatchObject([
        { fireAt: reminderOverrideAt, toothId: 'second' },
      ]);
    },
  );
});

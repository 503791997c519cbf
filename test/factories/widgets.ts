import { addDaysToDate } from '@/domain/calendarDate';
import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';
import type { PhotoFields } from '@/domain/photo';
import { createLocalization } from '@/i18n/localization';
import type { WidgetState } from '@/services/widgets';
import { buildWidgetState, type WidgetInput, type WidgetJournal } from '@/widgets/buildWidgetState';

import { US_LOCALE } from './deviceLocales';
import { createLostFields, createTeeth } from './rows';

const NOW = '2024-06-25T15:00:00.000Z';

export const EXPIRES_AT = '2024-07-01T00:00:00.000Z';

export const RENEWING_ENTITLEMENT: Entitlement = {
  ...FREE_ENTITLEMENT,
  isPlus: true,
  productType: 'yearly',
  expiresAt: EXPIRES_AT,
  willAutoRenew: true,
};

export const EXPIRING_ENTITLEMENT: Entitlement = { ...RENEWING_ENTITLEMENT, willAutoRenew: false };

export const PHOTO: PhotoFields = {
  id: 'photo',
  fileUri: 'photos/photo.jpg',
  width: 2000,
  height: 1000,
  takenAt: NOW,
};

/** Mila lost one tooth a day from June 1, 2024. */
export function createWidgetJournal(lostCount: number, photo: PhotoFields | null): WidgetJournal {
  const teeth = createTeeth().map((tooth, index) =>
    index < lostCount
      ? { ...tooth, ...createLostFields(addDaysToDate('2024-06-01', index)) }
      : tooth,
  );
  return { child: { name: 'Mila' }, teeth, photo };
}

/** By default the state has Plus, four lost teeth and a photo. */
export function createWidgetState(overrides?: Partial<WidgetInput>): WidgetState {
  return buildWidgetState({
    journal: createWidgetJournal(4, PHOTO),
    entitlement: RENEWING_ENTITLEMENT,
    now: new Date(NOW),
    toothCharacter: 'fairy',
    localization: createLocalization('en', US_LOCALE),
    ...overrides,
  });
}

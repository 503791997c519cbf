import { createSelector } from '@reduxjs/toolkit';

import { isPlusActive } from '@/domain/entitlement';
import { getToothCharacter } from '@/domain/settings';
import type { Tier } from '@/domain/tierLimits';
import { createLocalization } from '@/i18n/localization';

import type { SliceState } from './storeContext';

export const selectSettings = (state: SliceState) => state.settings;

export const selectNumbering = (state: SliceState) => state.settings.numbering;

export const selectToothCharacter = (state: SliceState) => getToothCharacter(state.settings);

export const selectToday = (state: SliceState) => state.runtime.today;

export const selectDeviceLocale = (state: SliceState) => state.runtime.deviceLocale;

export const selectIsPlus = (state: SliceState) =>
  isPlusActive(state.entitlement, new Date(state.runtime.now));

export const selectTier = createSelector(
  [selectIsPlus, (state: SliceState) => state.settings.freeChildId],
  (isPlus, freeChildId): Tier => ({ isPlus, freeChildId }),
);

export const selectLocalization = createSelector(
  [(state: SliceState) => state.settings.language, selectDeviceLocale],
  createLocalization,
);

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { FALLBACK_LANGUAGE } from '@/domain/language';
import { createDefaultSettings, type Settings } from '@/domain/settings';

/** A copy of the `settings` row, which includes the active child. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings(FALLBACK_LANGUAGE),
  reducers: {
    // Assigning in place keeps the state's identity when no value has changed.
    settingsLoaded: (state, action: PayloadAction<Settings>) =>
      Object.assign(state, action.payload),
  },
});

export const { settingsLoaded } = settingsSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type CalendarDate, type Timestamp, toCalendarDate } from '@/domain/calendarDate';
import type { DeviceLocale } from '@/domain/deviceLocale';
import type { Services } from '@/services/services';

interface DeviceState {
  now: Timestamp;
  today: CalendarDate;
  deviceLocale: DeviceLocale;
}

export interface RuntimeState extends DeviceState {
  /** True from the save of a new loss until its celebration closes. */
  isCelebrating: boolean;
  /** True when the user has refused notifications, as opposed to not having been asked. */
  isNotificationPermissionDenied: boolean;
}

export function readDeviceState({ clock, system }: Services): DeviceState {
  const now = clock.getNow();
  return {
    now: now.toISOString(),
    today: toCalendarDate(now),
    deviceLocale: system.getDeviceLocale(),
  };
}

/** `createStore` replaces the `DeviceState` values before anything reads them. */
const initialState: RuntimeState = {
  now: '1970-01-01T00:00:00.000Z',
  today: '1970-01-01',
  deviceLocale: { languageTags: [], regionCode: null, currencyCode: null, uses24HourClock: null },
  isCelebrating: false,
  isNotificationPermissionDenied: false,
};

/** State that is not persisted. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    /** Dispatched after the first screen, on each return to the foreground, and at midnight. */
    appActivated(state, { payload }: PayloadAction<DeviceState>) {
      state.now = payload.now;
      state.today = payload.today;
      // A new object would rebuild the localization and render every screen again.
      if (JSON.stringify(state.deviceLocale) !== JSON.stringify(payload.deviceLocale)) {
        state.deviceLocale = payload.deviceLocale;
      }
    },
    celebrationStarted(state) {
      state.isCelebrating = true;
    },
    celebrationEnded(state) {
      state.isCelebrating = false;
    },
    notificationPermissionChecked(state, { payload }: PayloadAction<{ isDenied: boolean }>) {
      state.isNotificationPermissionDenied = payload.isDenied;
    },
  },
});

export const { appActivated, celebrationStarted, celebrationEnded, notificationPermissionChecked } =
  runtimeSlice.actions;

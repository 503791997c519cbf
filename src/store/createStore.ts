import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { type Database, openDatabase } from '@/db/database';
import { getCachedEntitlement } from '@/db/entitlementRepository';
import { findSettings, insertSettings } from '@/db/settingsRepository';
import type { DeviceLocale } from '@/domain/deviceLocale';
import { resolveLanguage } from '@/domain/language';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import type { Services } from '@/services/services';

import { api } from './api';
import { childrenApi } from './childrenApi';
import { createCleanupListener } from './cleanupListener';
import { createEntitlementListener } from './entitlementListener';
import { entitlementSlice } from './entitlementSlice';
import { createReminderListener } from './reminderListener';
import { readDeviceState, runtimeSlice } from './runtimeSlice';
import { settingsSlice } from './settingsSlice';
import type { StoreContext } from './storeContext';
import { createWidgetListener } from './widgetListener';

const rootReducer = combineSlices(settingsSlice, entitlementSlice, runtimeSlice, api);

export type AppStore = Awaited<ReturnType<typeof createStore>>;
export type RootState = ReturnType<typeof rootReducer>;

async function loadSettings(database: Database, deviceLocale: DeviceLocale): Promise<Settings> {
  const savedSettings = await database.read(findSettings);
  if (savedSettings) return savedSettings;
  const settings = createDefaultSettings(resolveLanguage(deviceLocale.languageTags));
  await database.write((session) => insertSettings(session, settings));
  return settings;
}

/** Opens the database and returns a store that holds the settings, entitlement and children. */
export async function createStore(services: Services) {
  const database = await openDatabase(services.databaseFile);
  const deviceState = readDeviceState(services);
  const listenerMiddleware = createListenerMiddleware();

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      settings: await loadSettings(database, deviceState.deviceLocale),
      entitlement: await database.read(getCachedEntitlement),
      runtime: { ...runtimeSlice.getInitialState(), ...deviceState },
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { database, services } },
        // Both development checks walk every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  });

  const context: StoreContext = {
    database,
    services,
    dispatch: store.dispatch,
    getState: () => store.getState(),
  };
  const listeners = [
    createCleanupListener(),
    createEntitlementListener(),
    createReminderListener(),
    createWidgetListener(),
  ];
  for (const { name, isTrigger, runEffect } of listeners) {
    const mutex = new Mutex();
    listenerMiddleware.startListening({
      predicate: isTrigger,
      effect: () =>
        mutex
          .runExclusive(() => runEffect(context))
          .catch((error: unknown) => console.warn(`Listener ${name} failed`, error)),
    });
  }

  // The subscription is never released, so the children stay cached for the life of the app.
  await store.dispatch(childrenApi.endpoints.getChildren.initiate()).unwrap();
  return Object.assign(store, { context });
}

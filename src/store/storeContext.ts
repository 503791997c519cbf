import type { Dispatch } from '@reduxjs/toolkit';

import type { Database } from '@/db/database';
import type { Entitlement } from '@/domain/entitlement';
import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/services';

import type { RuntimeState } from './runtimeSlice';

export interface SliceState {
  settings: Settings;
  entitlement: Entitlement;
  runtime: RuntimeState;
}

export interface StoreDependencies {
  database: Database;
  services: Services;
}

/** The first parameter of every query, mutation and listener. */
export interface StoreContext extends StoreDependencies {
  dispatch: Dispatch;
  getState: () => SliceState;
}

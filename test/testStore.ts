import type { Services } from '@/services/services';
import { type AppStore, createStore } from '@/store/createStore';
import { appActivated, readDeviceState } from '@/store/runtimeSlice';

import { createTestDevice, type DeviceOptions } from './testDevice';

/** Lets the store's queries and listeners finish. */
export async function flushStore(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Does what a launch or a return to the foreground does. */
export async function activateStore(store: AppStore): Promise<void> {
  store.dispatch(appActivated(readDeviceState(store.context.services)));
  await flushStore();
}

/** Starts the app without its screens. */
export async function launchStore(services: Services): Promise<AppStore> {
  const store = await createStore(services);
  await activateStore(store);
  return store;
}

export async function createTestStore(options?: DeviceOptions) {
  const device = await createTestDevice(options);
  return { ...device, store: await launchStore(device) };
}

import { act, cleanupAsync } from '@testing-library/react-native';
import type { URLListener } from 'expo-linking';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { AppState, type AppStateStatus, BackHandler } from 'react-native';

import { AppProviders } from '@/features/shell/AppProviders';
import type { Services } from '@/services/services';

import { createTestDevice, type DeviceOptions, type TestDevice } from './testDevice';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const linkListeners = new Set<URLListener>();
const backListeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** Advances the clock. React runs effects only when `act` ends, so each step lets the next one start. */
export async function advanceTime(durationMs: number): Promise<void> {
  const stepCount = 5;
  for (let step = 0; step < stepCount; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

/** Lets the queries, navigation and listeners that an action started finish. */
export function waitForIdle(): Promise<void> {
  return advanceTime(250);
}

/** Starts the app with its real routes. An app that is running is stopped first, as on a restart. */
export async function launchApp(services: Services, initialUrl = '/'): Promise<void> {
  await cleanupAsync();
  await waitForIdle();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => addListener(appStateListeners, listener));
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, listener) => addListener(backListeners, listener));
  jest.requireMock<{ addEventListener: unknown }>('expo-linking').addEventListener = (
    _type: string,
    listener: URLListener,
  ) => addListener(linkListeners, listener);

  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }: PropsWithChildren) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await waitForIdle();
}

/** Starts the app on a new device, which by default has the free tier and one child, Mila. */
export async function renderApp({
  initialUrl,
  ...options
}: DeviceOptions & { initialUrl?: string } = {}): Promise<TestDevice> {
  const device = await createTestDevice(options);
  await launchApp(device, initialUrl);
  return device;
}

async function changeAppState(state: AppStateStatus): Promise<void> {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
  await waitForIdle();
}

export function sendToBackground(): Promise<void> {
  return changeAppState('background');
}

/** Brings the app back to the foreground, at the local time `now` if it is given. */
export async function returnToForeground(now?: string): Promise<void> {
  if (now) jest.setSystemTime(new Date(now));
  await changeAppState('active');
}

export async function pressBackButton(): Promise<void> {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  await act(async () => [...backListeners].reverse().some((listener) => listener(event)));
  await waitForIdle();
}

/** Delivers `url` to the running app. */
export async function openLink(url: string): Promise<void> {
  await act(async () => linkListeners.forEach((listener) => listener({ url })));
  await waitForIdle();
}

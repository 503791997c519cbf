import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import type { Services } from '@/services/services';
import { type AppStore, createStore } from '@/store/createStore';
import { FONT_ASSETS } from '@/theme/fonts';

export interface LaunchOptions {
  /** Archives an unreadable database and starts with a new one, to import a backup into. */
  isRestoring: boolean;
}

type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | ({ status: 'ready'; store: AppStore } & LaunchOptions);

async function launchApp(services: Services, { isRestoring }: LaunchOptions): Promise<LaunchState> {
  // Without its fonts the app still works, in the system's font.
  const fontLoading = loadAsync(FONT_ASSETS).catch(console.warn);
  try {
    if (isRestoring) await services.databaseFile.archiveFile();
    return { status: 'ready', store: await createStore(services), isRestoring };
  } catch (error) {
    return { status: 'failed', error };
  } finally {
    await fontLoading;
  }
}

/** Loads the fonts and creates the store. `relaunch` starts a new attempt after a failure. */
export function useLaunch(services: Services) {
  const [launchState, setLaunchState] = useState<LaunchState>({ status: 'loading' });

  useEffect(() => {
    void launchApp(services, { isRestoring: false }).then(setLaunchState);
  }, [services]);

  function relaunch(options: LaunchOptions) {
    setLaunchState({ status: 'loading' });
    void launchApp(services, options).then(setLaunchState);
  }

  return { launchState, relaunch };
}

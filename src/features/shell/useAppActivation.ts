import { endOfDay } from 'date-fns/endOfDay';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services';
import { useAppDispatch } from '@/store/hooks';
import { appActivated, readDeviceState } from '@/store/runtimeSlice';

/** Lets the first screen load and draw before the store's listeners use the database. */
const LAUNCH_DELAY_MS = 100;

/** Dispatches `appActivated` after the launch, on each return to the foreground, and at midnight. */
export function useAppActivation(): void {
  const services = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    let timer = setTimeout(activateApp, LAUNCH_DELAY_MS);

    function activateApp() {
      const now = services.clock.getNow();
      clearTimeout(timer);
      timer = setTimeout(activateApp, endOfDay(now).getTime() + 1 - now.getTime());
      dispatch(appActivated(readDeviceState(services)));
    }

    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') activateApp();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [dispatch, services]);
}

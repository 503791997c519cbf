import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'react-redux';

import type { PlusFeature } from '@/domain/tierLimits';
import { useServices } from '@/services/services';
import type { RootState } from '@/store/createStore';
import { appActivated, readDeviceState } from '@/store/runtimeSlice';
import { selectIsPlus } from '@/store/selectors';

/**
 * iOS refuses to present the camera, the print dialog or a modal until the Paywall has slid away,
 * and the screen below a sheet receives no `transitionEnd` event.
 */
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 600 : 0;

/**
 * Returns a function that opens the Paywall. `onUnlocked` runs once the Paywall has closed with
 * Plus active, provided that the calling component is still mounted. It is a closure from before
 * the purchase, so it must not check the tier again.
 */
export function usePaywall() {
  const store = useStore<RootState>();
  const services = useServices();
  const onUnlockedRef = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const onUnlocked = onUnlockedRef.current;
      onUnlockedRef.current = undefined;
      if (!onUnlocked || !selectIsPlus(store.getState())) return;
      const timer = setTimeout(onUnlocked, DISMISSAL_DURATION_MS);
      return () => clearTimeout(timer);
    }, [store]),
  );

  return useCallback(
    (feature?: PlusFeature, onUnlocked?: () => void) => {
      onUnlockedRef.current = onUnlocked;
      // Plus may have expired, or been bought on another phone, since the last activation.
      store.dispatch(appActivated(readDeviceState(services)));
      router.navigate({ pathname: '/paywall', params: { feature } });
    },
    [services, store],
  );
}

import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `onChange` each time the app enters `targetState`. */
export function useAppStateChange(targetState: AppStateStatus, onChange: () => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === targetState) handleChange();
    });
    return () => subscription.remove();
  }, [targetState]);
}

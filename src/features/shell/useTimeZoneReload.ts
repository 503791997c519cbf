import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useFocusEffect } from 'expo-router';
import { AppState } from 'react-native';

const getTimeZone = () => getCalendars()[0].timeZone;

const launchTimeZone = getTimeZone();

function reloadIfTimeZoneChanged() {
  if (getTimeZone() !== launchTimeZone) void reloadAppAsync('The time zone changed');
}

function watchTimeZone() {
  reloadIfTimeZoneChanged();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') reloadIfTimeZoneChanged();
  });
  return () => subscription.remove();
}

/**
 * Reloads the JavaScript runtime after a change of time zone, because Hermes's `Date` keeps the
 * zone that the runtime started in. It waits until no modal is open, so no form loses its draft.
 */
export function useTimeZoneReload(): void {
  useFocusEffect(watchTimeZone);
}

import { type SettingsChanges, useChangeSettingsMutation } from '@/store/settingsApi';

import { showToast } from './ui/Toast';
import { useErrorMessage } from './useErrorMessage';

/** Returns a function that saves settings and reports a failure in a toast. */
export function useChangeSettings(): (changes: SettingsChanges) => void {
  const [changeSettings] = useChangeSettingsMutation();
  const getErrorMessage = useErrorMessage();
  return (changes) => {
    changeSettings(changes)
      .unwrap()
      .catch((error: unknown) => showToast(getErrorMessage(error)));
  };
}

import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/services';
import { useActivateChildOfToothMutation } from '@/store/remindersApi';

/** Opens the tooth of a pressed notification. Call it once, below the root navigator. */
export function useNotificationNavigation(): void {
  const { notifier } = useServices();
  const [activateChildOfTooth] = useActivateChildOfToothMutation();

  useEffect(
    () =>
      notifier.subscribeToPresses(async (toothId) => {
        const { error } = await activateChildOfTooth(toothId);
        // A delivered notification outlives a deleted child.
        if (!error) router.navigate({ pathname: '/tooth/[toothId]', params: { toothId } });
      }),
    [notifier, activateChildOfTooth],
  );
}

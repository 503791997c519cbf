import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/services';
import { useActivateChildOfToothMutation } from '@/store/remindersApi';

function isToothRoute(
  { name, params = {} }: { name: string; params?: object },
  toothId: string,
): boolean {
  return name === 'tooth/[toothId]' && 'toothId' in params && params.toothId === toothId;
}

/** Opens the tooth of a pressed notification. Call it once, below the root navigator. */
export function useNotificationNavigation(): void {
  const { notifier } = useServices();
  const navigation = useNavigation();
  const [activateChildOfTooth] = useActivateChildOfToothMutation();

  useEffect(
    () =>
      notifier.subscribeToPresses(async (toothId) => {
        const { error } = await activateChildOfTooth(toothId);
        // A delivered notification outlives a deleted child.
        if (error) return;

        // With two forms of one tooth, saving the older one would overwrite the newer.
        const routes = navigation.getState()?.routes ?? [];
        const formIndex = routes.findIndex((route) => isToothRoute(route, toothId));
        if (formIndex === -1) {
          router.navigate({ pathname: '/tooth/[toothId]', params: { toothId } });
        } else if (formIndex < routes.length - 1) router.dismiss(routes.length - 1 - formIndex);
      }),
    [notifier, navigation, activateChildOfTooth],
  );
}

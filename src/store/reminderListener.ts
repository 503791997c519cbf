import { reconcileReminders } from '@/reminders/reconcileReminders';

import { isChangeOrActivation, type Listener } from './listener';
import { celebrationEnded, notificationPermissionChecked } from './runtimeSlice';
import { selectLocalization } from './selectors';
import type { StoreContext } from './storeContext';

/** Clears a recorded denial once the user has granted the permission in the phone's settings. */
async function refreshPermissionDenial({ services, getState, dispatch }: StoreContext) {
  if (!getState().runtime.isNotificationPermissionDenied) return;
  dispatch(notificationPermissionChecked({ isDenied: !(await services.notifier.hasPermission()) }));
}

async function ensurePermission({ services, getState, dispatch }: StoreContext): Promise<boolean> {
  if (await services.notifier.hasPermission()) return true;
  const { isCelebrating, isNotificationPermissionDenied } = getState().runtime;
  // On Android each request ends with a return to the foreground, so a retry would never stop.
  if (isCelebrating || isNotificationPermissionDenied) return false;
  const isDenied = (await services.notifier.permission()) === 'denied';
  dispatch(notificationPermissionChecked({ isDenied }));
  return !isDenied;
}

export function createReminderListener(): Listener {
  return {
    name: 'reminders',
    isTrigger: (action) => isChangeOrActivation(action) || celebrationEnded.match(action),
    async runEffect(context) {
      await refreshPermissionDenial(context);
      const state = context.getState();
      await reconcileReminders({
        database: context.database,
        notifier: context.services.notifier,
        clock: context.services.clock,
        settings: state.settings,
        t: selectLocalization(state).t,
        ensurePermission: () => ensurePermission(context),
      });
    },
  };
}

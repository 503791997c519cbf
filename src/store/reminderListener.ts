import { isChangeOrActivation, type Listener } from './listener';
import { celebrationEnded } from './runtimeSlice';

export function createReminderListener(): Listener {
  return {
    name: 'reminders',
    isTrigger: (action) => isChangeOrActivation(action) || celebrationEnded.match(action),
    async runEffect({ services }) {
      await services.notifier.listPendingNotifications();
    },
  };
}

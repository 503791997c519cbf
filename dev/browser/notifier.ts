import { systemClock } from '@/services/clock';

import { createFakeNotifier, type FakeNotifier } from '../../test/notifier.fake';

/**
 * Keeps the notifications in memory and displays none. A reload schedules them again. Opening the
 * preview with `?notifications=denied` refuses the permission.
 */
export function createBrowserNotifier(): FakeNotifier {
  const notifier = createFakeNotifier(systemClock);
  if (new URLSearchParams(location.search).has('notifications', 'denied')) {
    notifier.setPromptResult('denied');
  }
  return notifier;
}

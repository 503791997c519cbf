import { systemClock } from '@/services/clock';

import { createFakeNotifier, type FakeNotifier } from '../../test/notifier.fake';

/** Keeps the notifications in memory and displays none. A reload schedules them again. */
export function createBrowserNotifier(): FakeNotifier {
  return createFakeNotifier(systemClock);
}

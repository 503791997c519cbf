import type { Files } from '@/services/files';
import { readWidgetStateJson, type Widgets, type WidgetState } from '@/services/widgets';

interface FakeWidgets extends Widgets {
  /** Returns what a placed widget read at its last reload, or null before the first one. */
  getDisplayedState(): WidgetState | null;
  getReloadCount(): number;
}

export function createFakeWidgets(files: Files): FakeWidgets {
  // A sibling of the document directory, as an App Group container is outside the app's own.
  const sharedDirectory = files.documentDirectory.replace(/[^/]+\/$/, 'widget/');
  let displayedState: WidgetState | null = null;
  let reloadCount = 0;
  return {
    getSharedDirectory: () => sharedDirectory,
    async reloadWidgets() {
      displayedState = JSON.parse(await readWidgetStateJson(files, sharedDirectory)) as WidgetState;
      reloadCount += 1;
    },
    requestPin: async () => true,
    getDisplayedState: () => displayedState,
    getReloadCount: () => reloadCount,
  };
}

import type { Files } from '@/services/files';
import type { Widgets } from '@/services/widgets';

/** The state is published as on a phone, but a browser has no widget to reload. */
export function createBrowserWidgets(files: Files): Widgets {
  return {
    getSharedDirectory: () => `${files.cacheDirectory}widget/`,
    reloadWidgets: () => Promise.resolve(),
    requestPin: () => Promise.resolve(false),
  };
}

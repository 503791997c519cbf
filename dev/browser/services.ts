import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { showToast } from '@/components/ui/Toast';
import type { Billing } from '@/services/billing';
import { systemClock } from '@/services/clock';
import { DATABASE_NAME, phoneDatabaseFile } from '@/services/phone/databaseFile';
import { phoneDocumentPicker } from '@/services/phone/documentPicker';
import { phoneImageEncoder } from '@/services/phone/imageEncoder';
import { phoneImagePicker } from '@/services/phone/imagePicker';
import { phoneSystem } from '@/services/phone/system';
import type { Services } from '@/services/services';

import { BrowserDatePicker } from './DatePicker';
import { createBrowserFiles, startFileWorker } from './files';
import { BrowserHtmlPreview } from './HtmlPreview';
import { createBrowserNotifier } from './notifier';
import { createBrowserPrinter } from './printer';
import { defineMissingReactNativeApis } from './reactNativeApis';
import { browserSharing } from './sharing';
import { createBrowserWidgets } from './widgets';

/** The browser's SQLite cannot rename a database, so it is copied and then deleted. */
async function archiveDatabase(): Promise<void> {
  const sourceDatabase = await openDatabaseAsync(DATABASE_NAME);
  const destDatabase = await openDatabaseAsync(`damaged-${DATABASE_NAME}`);
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]);
  await deleteDatabaseAsync(DATABASE_NAME);
}

/** Uses the phone's own implementation wherever its library also runs in a browser. */
export function createDevServices(billing: Billing): Services {
  defineMissingReactNativeApis();
  const files = createBrowserFiles();
  const fileWorkerStart = startFileWorker();

  return {
    billing,
    clock: systemClock,
    databaseFile: {
      // No screen shows before the database opens, so no photo is requested before the worker runs.
      openConnection: () => fileWorkerStart.then(() => phoneDatabaseFile.openConnection()),
      archiveFile: archiveDatabase,
    },
    documentPicker: phoneDocumentPicker,
    files,
    imageEncoder: phoneImageEncoder,
    imagePicker: phoneImagePicker,
    notifier: createBrowserNotifier(),
    printer: createBrowserPrinter(files),
    sharing: browserSharing,
    system: {
      ...phoneSystem,
      openSettings: async () => showToast('A phone opens its Settings app here.'),
    },
    widgets: createBrowserWidgets(files),
    DatePicker: BrowserDatePicker,
    HtmlPreview: BrowserHtmlPreview,
  };
}

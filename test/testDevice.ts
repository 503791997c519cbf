import { join } from 'node:path';

import { saveEntitlement } from '@/db/entitlementRepository';
import { updateSettings } from '@/db/settingsRepository';
import type { DeviceLocale } from '@/domain/deviceLocale';
import type { ProductType } from '@/domain/entitlement';
import type { Settings } from '@/domain/settings';
import { systemClock } from '@/services/clock';
import type { Services } from '@/services/services';
import { createStore } from '@/store/createStore';

import { createFakeBilling } from '../dev/billing.fake';
import { type ChildSeed, seedChildren } from '../dev/seedChildren';
import { US_LOCALE } from './factories/deviceLocales';
import { MILA } from './factories/seeds';
import { FakeDatePicker } from './fakes/datePicker.fake';
import { createFakeDocumentPicker } from './fakes/documentPicker.fake';
import { FakeHtmlPreview } from './fakes/htmlPreview.fake';
import {
  createFakeImageEncoder,
  createFakeImagePicker,
  createImageFile,
} from './fakes/images.fake';
import { createFakePrinter } from './fakes/printer.fake';
import { createFakeSharing } from './fakes/sharing.fake';
import { createFakeWidgets } from './fakes/widgets.fake';
import { createNodeDatabaseFile } from './node/nodeDatabaseFile';
import { createNodeFiles } from './node/nodeFiles';
import { createTemporaryDirectory } from './node/temporaryDirectory';
import { setTimeZone } from './node/timeZone';
import { createFakeNotifier } from './notifier.fake';

export interface DeviceOptions {
  /** Local time, unless it has an offset. */
  now?: string;
  timeZone?: string;
  deviceLocale?: Partial<DeviceLocale>;
  /** Owned in the fake store and cached in the database. */
  plan?: ProductType;
  children?: ChildSeed[];
  settings?: Partial<Settings>;
}

export type TestDevice = ReturnType<typeof createTestServices>;

/** Real SQLite and real files under `containerDirectory`, and a fake for everything else. */
export function createTestServices(containerDirectory: string, deviceLocale = US_LOCALE) {
  const files = createNodeFiles(containerDirectory);
  const databasePath = join(containerDirectory, 'journal.db');
  const services = {
    billing: createFakeBilling(systemClock),
    clock: systemClock,
    databaseFile: createNodeDatabaseFile(databasePath),
    documentPicker: createFakeDocumentPicker(),
    files,
    imageEncoder: createFakeImageEncoder(files),
    imagePicker: createFakeImagePicker(files),
    notifier: createFakeNotifier(systemClock),
    printer: createFakePrinter(files),
    sharing: createFakeSharing(files),
    system: {
      getDeviceLocale: () => deviceLocale,
      openSettings: jest.fn(async () => undefined),
      openUrl: jest.fn(async (_url: string) => undefined),
    },
    widgets: createFakeWidgets(files),
    DatePicker: FakeDatePicker,
    HtmlPreview: FakeHtmlPreview,
  } satisfies Services;
  return { ...services, containerDirectory, databasePath };
}

/** Returns a phone on which the app is installed and not running. Jest's fake timers are its clock. */
export async function createTestDevice({
  now = '2024-06-15T15:00',
  timeZone = 'UTC',
  deviceLocale,
  plan = 'none',
  children = [MILA],
  settings,
}: DeviceOptions = {}): Promise<TestDevice> {
  setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date(now) });
  const device = createTestServices(createTemporaryDirectory(), { ...US_LOCALE, ...deviceLocale });

  device.billing.setOwnedProduct(plan);
  const entitlement = await device.billing.getEntitlement();
  const { context } = await createStore(device);
  await seedChildren(context, children, () => createImageFile(device.files));
  await context.database.write(async (session) => {
    await saveEntitlement(session, entitlement);
    if (settings) await updateSettings(session, settings);
  });
  return device;
}

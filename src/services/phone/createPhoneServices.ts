import type { Billing } from '../billing';
import { systemClock } from '../clock';
import type { Services } from '../services';
import { phoneDatabaseFile } from './databaseFile';
import { PhoneDatePicker } from './DatePicker';
import { phoneDocumentPicker } from './documentPicker';
import { createPhoneFiles } from './files';
import { PhoneHtmlPreview } from './HtmlPreview';
import { phoneImageEncoder } from './imageEncoder';
import { phoneImagePicker } from './imagePicker';
import { createPhoneNotifier } from './notifier';
import { phonePrinter } from './printer';
import { phoneSharing } from './sharing';
import { phoneSystem } from './system';
import { phoneWidgets } from './widgets';

/** Call it once, at the top level of an entry point: Notifee's background handler must be there. */
export function createPhoneServices(billing: Billing): Services {
  return {
    billing,
    clock: systemClock,
    databaseFile: phoneDatabaseFile,
    documentPicker: phoneDocumentPicker,
    files: createPhoneFiles(),
    imageEncoder: phoneImageEncoder,
    imagePicker: phoneImagePicker,
    notifier: createPhoneNotifier(),
    printer: phonePrinter,
    sharing: phoneSharing,
    system: phoneSystem,
    widgets: phoneWidgets,
    DatePicker: PhoneDatePicker,
    HtmlPreview: PhoneHtmlPreview,
  };
}

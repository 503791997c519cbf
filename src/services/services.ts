import { type ComponentType, createContext, use } from 'react';

import type { Billing } from './billing';
import type { Clock } from './clock';
import type { DatabaseFile } from './databaseFile';
import type { DatePickerProps } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { Files } from './files';
import type { HtmlPreviewProps } from './htmlPreview';
import type { ImageEncoder } from './imageEncoder';
import type { ImagePicker } from './imagePicker';
import type { Notifier } from './notifier';
import type { Printer } from './printer';
import type { Sharing } from './sharing';
import type { System } from './system';
import type { Widgets } from './widgets';

/** Every device capability that the app uses. Each entry point builds its own set. */
export interface Services {
  billing: Billing;
  clock: Clock;
  databaseFile: DatabaseFile;
  documentPicker: DocumentPicker;
  files: Files;
  imageEncoder: ImageEncoder;
  imagePicker: ImagePicker;
  notifier: Notifier;
  printer: Printer;
  sharing: Sharing;
  system: System;
  widgets: Widgets;
  DatePicker: ComponentType<DatePickerProps>;
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

import type { Timestamp } from '@/domain/calendarDate';
import type { ToothCharacter } from '@/domain/settings';

import type { Files } from './files';

export interface WidgetThumbnail {
  /** Relative to the shared directory. */
  path: string;
  /** Width divided by height. */
  aspectRatio: number;
}

/** Localized and ready to show. */
export interface WidgetContent {
  title: string;
  /** The number of teeth to go. Null when there is nothing to count. */
  count: string | null;
  caption: string;
  /** A further line, for the wide layouts. */
  detail: string | null;
  /** One line for the Lock Screen. It never names the child. */
  summary: string;
  accessibilityLabel: string;
  /** The fraction of teeth that are lost. Null without a child or without Plus. */
  progress: number | null;
  isLocked: boolean;
  thumbnail: WidgetThumbnail | null;
  /** The deep link that a tap opens. */
  url: string;
}

/** Stored as JSON. `targets/widget/WidgetState.swift` declares the same fields. */
export interface WidgetState {
  /** Drawn when the content has no thumbnail. */
  toothCharacter: ToothCharacter;
  content: WidgetContent;
  /** From this instant a widget shows `lockedContent`, even if the app is not opened. */
  expiresAt: Timestamp | null;
  lockedContent: WidgetContent;
}

export interface Widgets {
  /** Returns the directory that the app writes and the widgets read. It ends with a slash. */
  getSharedDirectory(): string;
  /** Makes every placed widget read the shared directory again. */
  reloadWidgets(): Promise<void>;
  /** Opens the launcher's dialog that adds the widget. Returns false where there is none. */
  requestPin(): Promise<boolean>;
}

export const WIDGET_STATE_FILE_NAME = 'state.json';

/** Returns the JSON of the published `WidgetState`, or an empty string when there is none. */
export async function readWidgetStateJson(files: Files, sharedDirectory: string): Promise<string> {
  const uri = sharedDirectory + WIDGET_STATE_FILE_NAME;
  if ((await files.getFileSize(uri)) === null) return '';
  return new TextDecoder().decode(await files.readBytes(uri));
}

import type { ToothCharacter } from '@/domain/settings';

import type { Files } from '../../files';
import { readWidgetStateJson, type WidgetContent, type WidgetState } from '../../widgets';

export interface WidgetPhoto {
  dataUri: `data:image${string}`;
  aspectRatio: number;
}

/** What the widget draws at one instant. */
export interface WidgetEntry {
  toothCharacter: ToothCharacter;
  content: WidgetContent;
  photo: WidgetPhoto | null;
}

/** Returns null when the app has not published a state yet. */
export async function loadWidgetEntry(
  files: Files,
  sharedDirectory: string,
  now: Date,
): Promise<WidgetEntry | null> {
  const json = await readWidgetStateJson(files, sharedDirectory);
  if (!json) return null;
  const state = JSON.parse(json) as WidgetState;
  const hasExpired = state.expiresAt !== null && new Date(state.expiresAt) <= now;
  const content = hasExpired ? state.lockedContent : state.content;
  const photo = await loadPhoto(files, sharedDirectory, content);
  return { toothCharacter: state.toothCharacter, content, photo };
}

async function loadPhoto(
  files: Files,
  sharedDirectory: string,
  { thumbnail }: WidgetContent,
): Promise<WidgetPhoto | null> {
  if (!thumbnail) return null;
  const uri = sharedDirectory + thumbnail.path;
  // The app deletes an outdated thumbnail before it replaces the state.
  if ((await files.getFileSize(uri)) === null) return null;
  return {
    dataUri: `data:image/jpeg;base64,${await files.readBase64(uri)}`,
    aspectRatio: thumbnail.aspectRatio,
  };
}

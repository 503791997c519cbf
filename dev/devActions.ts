import { Asset } from 'expo-asset';

import { listChildren } from '@/db/childRepository';
import { updateSettings } from '@/db/settingsRepository';
import { createDefaultSettings } from '@/domain/settings';
import type { Files } from '@/services/files';
import { api, TAG_TYPES } from '@/store/api';
import { removeChild } from '@/store/mutations/childMutations';
import { celebrationEnded } from '@/store/runtimeSlice';
import type { StoreContext } from '@/store/storeContext';
import { writeWithSettings } from '@/store/writeWithSettings';

import bluePortrait from './samplePhotos/blue.jpg';
import greenPortrait from './samplePhotos/green.jpg';
import peachPortrait from './samplePhotos/peach.jpg';
import { type ChildSeed, seedChildren } from './seedChildren';

const PORTRAITS = [peachPortrait, bluePortrait, greenPortrait] as const;

async function copyPortrait(files: Files, index: number): Promise<string> {
  const asset = await Asset.fromModule(
    PORTRAITS[index % PORTRAITS.length] ?? PORTRAITS[0],
  ).downloadAsync();
  const uri = `${files.cacheDirectory}sample-${index}.jpg`;
  await files.writeBytes(uri, await files.readBytes(asset.localUri ?? asset.uri));
  return uri;
}

/** Deletes every child, resets the settings apart from the language, and adds `seeds`. */
export async function replaceJournal(context: StoreContext, seeds: ChildSeed[]): Promise<void> {
  for (const child of await context.database.read(listChildren)) {
    await removeChild(context, child.id);
  }
  const defaultSettings = createDefaultSettings(context.getState().settings.language);
  await writeWithSettings(context, (session) => updateSettings(session, defaultSettings));

  let photoIndex = 0;
  await seedChildren(context, seeds, () => copyPortrait(context.services.files, photoIndex++));
  context.dispatch(api.util.invalidateTags([...TAG_TYPES]));
  context.dispatch(celebrationEnded());
}

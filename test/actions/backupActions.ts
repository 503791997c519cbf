import type { FakeDocument } from '../fakes/documentPicker.fake';
import type { TestDevice } from '../testDevice';
import { pressButton } from './controlActions';

/** Starts on the first step of the import screen. */
export async function chooseBackup(
  { documentPicker }: TestDevice,
  documents: readonly FakeDocument[],
): Promise<void> {
  documentPicker.setNextDocuments(documents);
  await pressButton('Choose a backup');
}

/** Blocks every call of `files[methodName]`, and returns the function that unblocks them. */
export function blockFileMethod(
  { files }: TestDevice,
  methodName: 'readBytes' | 'writeBytes' | 'moveFile',
): () => void {
  const method = files[methodName].bind(files) as (...parameters: unknown[]) => Promise<unknown>;
  let unblock = () => {};
  const barrier = new Promise<void>((resolve) => (unblock = resolve));
  Object.assign(files, {
    [methodName]: (...parameters: unknown[]) => barrier.then(() => method(...parameters)),
  });
  return unblock;
}

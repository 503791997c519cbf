import { createWidgetState, EXPIRES_AT, EXPIRING_ENTITLEMENT } from '@test/factories/widgets';
import { createNodeFiles } from '@test/node/nodeFiles';
import { createTemporaryDirectory } from '@test/node/temporaryDirectory';

import { WIDGET_STATE_FILE_NAME } from '../../widgets';
import { loadWidgetEntry } from './loadWidgetEntry';

const STATE = createWidgetState({ entitlement: EXPIRING_ENTITLEMENT });
const BEFORE_EXPIRY = new Date(Date.parse(EXPIRES_AT) - 1);

async function createSharedDirectory() {
  const files = createNodeFiles(createTemporaryDirectory());
  const directory = files.documentDirectory;
  const thumbnailUri = `${directory}${STATE.content.thumbnail?.path}`;
  await files.writeBytes(directory + WIDGET_STATE_FILE_NAME, Buffer.from(JSON.stringify(STATE)));
  await files.writeBytes(thumbnailUri, Uint8Array.of(0xff, 0xd8, 0xff));
  return { files, directory, thumbnailUri };
}

it('returns the content and its photo until expiresAt', async () => {
  const { files, directory } = await createSharedDirectory();

  expect(await loadWidgetEntry(files, directory, BEFORE_EXPIRY)).toEqual({
    toothCharacter: 'fairy',
    content: STATE.content,
    photo: { dataUri: 'data:image/jpeg;base64,/9j/', aspectRatio: 2 },
  });
});

it('returns the locked content and no photo from expiresAt', async () => {
  const { files, directory } = await createSharedDirectory();

  const entry = await loadWidgetEntry(files, directory, new Date(EXPIRES_AT));

  expect(entry).toMatchObject({ content: STATE.lockedContent, photo: null });
});

it('returns no photo when the thumbnail file is missing', async () => {
  const { files, directory, thumbnailUri } = await createSharedDirectory();
  await files.deleteFile(thumbnailUri);

  const entry = await loadWidgetEntry(files, directory, BEFORE_EXPIRY);

  expect(entry).toMatchObject({ content: STATE.content, photo: null });
});

it('returns null when no state has been published', async () => {
  const files = createNodeFiles(createTemporaryDirectory());

  expect(await loadWidgetEntry(files, files.documentDirectory, BEFORE_EXPIRY)).toBeNull();
});

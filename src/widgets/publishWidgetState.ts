import { resolveDocumentUri } from '@/services/files';
import type { JpegOptions } from '@/services/imageEncoder';
import type { Services } from '@/services/services';
import {
  readWidgetStateJson,
  WIDGET_STATE_FILE_NAME,
  type WidgetState,
  type WidgetThumbnail,
} from '@/services/widgets';

import { THUMBNAIL_DIRECTORY } from './buildWidgetState';

type WidgetServices = Pick<Services, 'files' | 'imageEncoder' | 'widgets'>;

/** WidgetKit refuses to archive a view whose image is much larger than the widget. */
const THUMBNAIL_OPTIONS: JpegOptions = { maxLongEdge: 480, quality: 0.85 };

/** Makes the shared directory hold `state` and its thumbnail only. Does nothing if it already does. */
export async function publishWidgetState(
  services: WidgetServices,
  state: WidgetState,
): Promise<void> {
  const { files, widgets } = services;
  const sharedDirectory = widgets.getSharedDirectory();
  const thumbnail = await replaceThumbnail(services, state.content.thumbnail);
  const json = JSON.stringify({ ...state, content: { ...state.content, thumbnail } });
  if (json === (await readWidgetStateJson(files, sharedDirectory))) return;
  await files.writeBytes(sharedDirectory + WIDGET_STATE_FILE_NAME, new TextEncoder().encode(json));
  await widgets.reloadWidgets();
}

/** Returns `thumbnail` once its file exists, or null when the photo cannot be encoded. */
async function replaceThumbnail(
  { files, imageEncoder, widgets }: WidgetServices,
  thumbnail: WidgetThumbnail | null,
): Promise<WidgetThumbnail | null> {
  const sharedDirectory = widgets.getSharedDirectory();
  if (thumbnail && (await files.getFileSize(sharedDirectory + thumbnail.path))) return thumbnail;
  await files.deleteDirectory(sharedDirectory + THUMBNAIL_DIRECTORY);
  if (!thumbnail) return null;
  try {
    const photoUri = resolveDocumentUri(files, thumbnail.path.slice(THUMBNAIL_DIRECTORY.length));
    const { uri } = await imageEncoder.encodeJpeg(photoUri, THUMBNAIL_OPTIONS);
    await files.moveFile(uri, sharedDirectory + thumbnail.path);
    return thumbnail;
  } catch (error) {
    console.warn(`Failed to write the widget thumbnail ${thumbnail.path}`, error);
    return null;
  }
}

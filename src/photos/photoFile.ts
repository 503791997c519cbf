/** Returns the `fileUri` for a generated UUID. Never pass an id that was read from a backup. */
export function getPhotoFileUri(fileId: string): string {
  return `photos/${fileId}.jpg`;
}

export type ImageSource = 'camera' | 'library';

export type ImagePickerResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  pickImages(source: ImageSource, options: { allowsMultiple: boolean }): Promise<ImagePickerResult>;
  /** Returns, once, the images picked while Android had destroyed the app. */
  getPendingImageUris(): Promise<string[]>;
}

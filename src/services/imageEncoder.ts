export interface JpegOptions {
  /** In pixels. A smaller image is not enlarged. */
  maxLongEdge: number;
  /** From 0 to 1. */
  quality: number;
}

export interface EncodedImage {
  /** A temporary file, which the caller must move or delete. */
  uri: string;
  width: number;
  height: number;
}

export interface ImageEncoder {
  /** Re-encodes the image as an upright JPEG without metadata. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<EncodedImage>;
}

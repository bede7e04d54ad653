export interface EncodedPhoto {
  /** A temporary JPEG file. */
  uri: string;
  width: number;
  height: number;
}

export interface FeedDevices {
  /** Redraws an image upright, with its longer side at most `maxSize` pixels. Rejects if `uri` is no image. */
  encodePhoto(uri: string, maxSize: number): Promise<EncodedPhoto>;
}

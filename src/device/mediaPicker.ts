import { AppError } from '../types/errors';

export const CAMERA_DENIED_CODE = 'picker-camera-denied';

export interface PickedMedia {
  kind: 'photo' | 'clip';
  /** A temporary copy: move it to keep it. */
  uri: string;
  mimeType: string;
  sizeBytes: number;
}

export interface PhotoOptions {
  /** The phone scales a photo down until its longer side fits, in pixels. */
  maxPhotoSize: number;
}

export interface GalleryOptions extends PhotoOptions {
  kind: PickedMedia['kind'] | 'any';
  /** Some Android galleries ignore a limit above 1, so check the result's length. */
  maxCount: number;
}

export interface MediaPicker {
  /** Resolves to null when the user cancels; rejects with CAMERA_DENIED_CODE without permission. */
  takePhoto(options: PhotoOptions): Promise<PickedMedia | null>;
  /** Resolves to an empty array when the user cancels. */
  pickFromGallery(options: GalleryOptions): Promise<PickedMedia[]>;
}

export function createCameraDeniedError(): AppError {
  return new AppError(
    CAMERA_DENIED_CODE,
    'The camera permission is not granted',
    'Cuelight needs the camera to take a photo. Allow it in Settings, or choose a photo that you already have.',
  );
}

import { Camera } from 'expo-camera';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { AppError } from '../../types/errors';
import {
  createCameraDeniedError,
  type GalleryOptions,
  type MediaPicker,
  type PickedMedia,
} from '../mediaPicker';
import { waitForDismissal } from './waitForDismissal';

const MEDIA_TYPES = { photo: 'photo', clip: 'video', any: 'mixed' } as const;

function createPickerOptions(
  kind: GalleryOptions['kind'],
  maxPhotoSize: number,
): OptionsCommon {
  return {
    mediaType: MEDIA_TYPES[kind],
    maxWidth: maxPhotoSize,
    maxHeight: maxPhotoSize,
    quality: 0.9,
    // Asks iOS for JPEG and H.264 instead of HEIC and HEVC.
    assetRepresentationMode: 'compatible',
  };
}

function parseResponse({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): PickedMedia[] {
  if (errorCode) {
    throw new AppError(
      'picker-failed',
      `The image picker failed with errorCode ${errorCode}: ${errorMessage}`,
      errorCode === 'camera_unavailable'
        ? "The camera isn't available. Choose a photo instead."
        : "Couldn't open that photo or clip. Try again.",
    );
  }
  return assets.flatMap(({ uri, type = 'image/jpeg', fileSize = 0 }) => {
    const kind = type.startsWith('video/') ? 'clip' : 'photo';
    return uri ? { kind, uri, mimeType: type, sizeBytes: fileSize } : [];
  });
}

export const mediaPicker: MediaPicker = {
  async takePhoto({ maxPhotoSize }) {
    // The picker never asks: without the permission it fails on Android and shows black on iOS.
    const { granted } = await Camera.requestCameraPermissionsAsync();
    if (!granted) {
      throw createCameraDeniedError();
    }
    const response = await launchCamera(
      createPickerOptions('photo', maxPhotoSize),
    );
    return parseResponse(response)[0] ?? null;
  },

  async pickFromGallery({ kind, maxCount, maxPhotoSize }) {
    const response = await launchImageLibrary({
      ...createPickerOptions(kind, maxPhotoSize),
      selectionLimit: maxCount,
    });
    await waitForDismissal();
    return parseResponse(response);
  },
};

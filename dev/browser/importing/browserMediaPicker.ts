import {
  createCameraDeniedError,
  type MediaPicker,
  type PickedMedia,
} from '../../../src/device/mediaPicker';
import { showFileChooser } from './browserFiles';

const ACCEPTED_TYPES = {
  photo: 'image/*',
  clip: 'video/*',
  any: 'image/*,video/*',
};

function createPickedMedia(file: File): PickedMedia {
  return {
    kind: file.type.startsWith('video/') ? 'clip' : 'photo',
    uri: URL.createObjectURL(file),
    mimeType: file.type,
    sizeBytes: file.size,
  };
}

export const mediaPicker: MediaPicker = {
  /** A desktop browser ignores `capture` and shows its file chooser. */
  async takePhoto() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state === 'denied') {
      throw createCameraDeniedError();
    }
    const [file] = await showFileChooser({
      accept: ACCEPTED_TYPES.photo,
      capture: 'environment',
    });
    return file ? createPickedMedia(file) : null;
  },

  async pickFromGallery({ kind, maxCount }) {
    const files = await showFileChooser({
      accept: ACCEPTED_TYPES[kind],
      multiple: maxCount > 1,
    });
    return files.map(createPickedMedia);
  },
};

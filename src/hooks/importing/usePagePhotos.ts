import { useEffect, useState } from 'react';
import type { PickedMedia } from '../../device/mediaPicker';
import { IMPORT_LIMITS } from '../../importing/importLimits';
import { useAction } from '../useAction';
import { useDevices } from '../useServices';
import { useToast } from '../useToast';

/** About 250 dots per inch for a page that fills the frame. */
const MAX_PHOTO_SIZE = 3000;

interface PhotoRequest {
  origin: 'camera' | 'gallery';
  /** The photo to retake. Without it, new photos are appended. */
  replacedUri?: string;
}

export interface PagePhotos {
  /** In page order. */
  uris: readonly string[];
  isFull: boolean;
  error: Error | null;
  requestPhotos(request: PhotoRequest): void;
  movePhoto(fromIndex: number, toIndex: number): void;
  removePhoto(index: number): void;
}

export function usePagePhotos(): PagePhotos {
  const { mediaPicker, scriptFiles } = useDevices();
  const { showToast, dismissToast } = useToast();
  const [uris, setUris] = useState<readonly string[]>([]);
  // Removed photos stay on disk until unmount, so that undo can restore them.
  const [temporaryUris] = useState(() => new Set<string>());
  const remainingCount = IMPORT_LIMITS.photoCount - uris.length;

  useEffect(
    () => () => {
      dismissToast();
      temporaryUris.forEach(uri => scriptFiles.deleteTemporaryFile(uri));
    },
    [temporaryUris, scriptFiles, dismissToast],
  );

  // A pending Undo would restore a list that predates this change.
  const changeUris = (nextUris: readonly string[]): void => {
    dismissToast();
    setUris(nextUris);
  };

  const pickPhotos = async ({
    origin,
  }: PhotoRequest): Promise<PickedMedia[]> => {
    if (origin === 'camera') {
      const photo = await mediaPicker.takePhoto({
        maxPhotoSize: MAX_PHOTO_SIZE,
      });
      return photo ? [photo] : [];
    }
    return mediaPicker.pickFromGallery({
      kind: 'photo',
      maxCount: remainingCount,
      maxPhotoSize: MAX_PHOTO_SIZE,
    });
  };

  const picking = useAction(async (request: PhotoRequest) => {
    const pickedUris = (await pickPhotos(request)).map(({ uri }) => uri);
    pickedUris.forEach(uri => temporaryUris.add(uri));
    if (request.replacedUri) {
      changeUris(
        uris.map(uri =>
          uri === request.replacedUri ? (pickedUris[0] ?? uri) : uri,
        ),
      );
      return;
    }
    changeUris([...uris, ...pickedUris.slice(0, remainingCount)]);
    if (pickedUris.length > remainingCount) {
      showToast(
        `Added ${remainingCount} of ${pickedUris.length} photos. An import takes up to ${IMPORT_LIMITS.photoCount} pages.`,
      );
    }
  });

  return {
    uris,
    isFull: remainingCount === 0,
    error: picking.error,
    requestPhotos: picking.run,
    movePhoto(fromIndex, toIndex) {
      const reorderedUris = [...uris];
      reorderedUris.splice(toIndex, 0, ...reorderedUris.splice(fromIndex, 1));
      changeUris(reorderedUris);
    },
    removePhoto(index) {
      setUris(uris.filter(uri => uri !== uris[index]));
      showToast(`Page ${index + 1} removed`, {
        label: 'Undo',
        onPress: () => setUris(uris),
      });
    },
  };
}

import { useEffect, useState } from 'react';
import type { StoredFile } from '../../device/mediaDevices';
import type { PickedMedia } from '../../device/mediaPicker';
import { IMPORT_LIMITS } from '../../importing/importLimits';
import {
  discardPagePhotos,
  loadPagePhotos,
  savePagePhotos,
  storePhoto,
} from '../../services/importing/pagePhotos';
import { useAction } from '../useAction';
import { useOnScreenClosed } from '../useOnScreenClosed';
import { useSession } from '../useServices';
import { useToast } from '../useToast';

/** About 250 dots per inch for a page that fills the frame. */
const MAX_PHOTO_SIZE = 3000;

interface PhotoRequest {
  origin: 'camera' | 'gallery';
  /** The photo to retake. Without it, new photos are appended. */
  replacedUri?: string;
}

export interface PagePhotos {
  isLoaded: boolean;
  /** In page order. */
  uris: readonly string[];
  isFull: boolean;
  error: Error | null;
  requestPhotos(request: PhotoRequest): void;
  movePhoto(fromIndex: number, toIndex: number): void;
  removePhoto(index: number): void;
}

/** The Photos screen's pages, which survive a restart until the screen closes. */
export function usePagePhotos(): PagePhotos {
  const session = useSession();
  const { mediaPicker } = session.devices;
  const { showToast, showError, dismissToast } = useToast();
  const [loadedPhotos, setPhotos] = useState<readonly StoredFile[] | null>(
    null,
  );
  const photos = loadedPhotos ?? [];
  const remainingCount = IMPORT_LIMITS.photoCount - photos.length;

  useEffect(() => {
    loadPagePhotos(session).then(setPhotos, error => {
      showError(error);
      setPhotos([]);
    });
  }, [session, showError]);

  useOnScreenClosed(() => {
    dismissToast();
    discardPagePhotos(session).catch(showError);
  });

  // A pending Undo would restore a list that predates this change.
  const changePhotos = (nextPhotos: readonly StoredFile[]): void => {
    dismissToast();
    setPhotos(nextPhotos);
    savePagePhotos(session, nextPhotos).catch(showError);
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
    const pickedPhotos = await Promise.all(
      (await pickPhotos(request)).map(({ uri }) => storePhoto(session, uri)),
    );
    if (request.replacedUri) {
      changePhotos(
        photos.map(photo =>
          photo.uri === request.replacedUri
            ? (pickedPhotos[0] ?? photo)
            : photo,
        ),
      );
      return;
    }
    changePhotos([...photos, ...pickedPhotos.slice(0, remainingCount)]);
    if (pickedPhotos.length > remainingCount) {
      showToast(
        `Added ${remainingCount} of ${pickedPhotos.length} photos. An import takes up to ${IMPORT_LIMITS.photoCount} pages.`,
      );
    }
  });

  return {
    isLoaded: loadedPhotos !== null,
    uris: photos.map(({ uri }) => uri),
    isFull: remainingCount === 0,
    error: picking.error,
    requestPhotos: picking.run,
    movePhoto(fromIndex, toIndex) {
      const reordered = [...photos];
      reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
      changePhotos(reordered);
    },
    removePhoto(index) {
      changePhotos(photos.filter(photo => photo !== photos[index]));
      showToast(`Page ${index + 1} removed`, {
        label: 'Undo',
        onPress: () => changePhotos(photos),
      });
    },
  };
}

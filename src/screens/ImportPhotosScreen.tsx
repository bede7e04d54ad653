import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { PhotoGrid } from '../components/importing/PhotoGrid';
import {
  AppText,
  Banner,
  Button,
  Chip,
  ChipGroup,
  LeaveGuard,
  Screen,
  StatusView,
} from '../components/ui';
import { formatCount } from '../constants/format';
import { CAMERA_DENIED_CODE } from '../device/mediaPicker';
import { usePagePhotos } from '../hooks/importing/usePagePhotos';
import { useDevices } from '../hooks/useServices';
import { IMPORT_LIMITS } from '../importing/importLimits';
import type { ImportSource } from '../services/importing/readSource';
import { getUserMessage, hasErrorCode } from '../types/errors';

interface ImportPhotosScreenProps {
  onBack(): void;
  onRead(source: ImportSource): void;
}

export function ImportPhotosScreen({
  onBack,
  onRead,
}: ImportPhotosScreenProps): ReactElement {
  const { openSystemSettings, pageRecognizerNotice } = useDevices();
  const photos = usePagePhotos();
  const { uris, error } = photos;
  const hasPhotos = uris.length > 0;
  const takePhoto = (): void => photos.requestPhotos({ origin: 'camera' });
  const choosePhotos = (): void => photos.requestPhotos({ origin: 'gallery' });

  const footer = (
    <>
      {error && (
        <Banner
          message={getUserMessage(error)}
          action={
            hasErrorCode(error, CAMERA_DENIED_CODE)
              ? { label: 'Open Settings', onPress: openSystemSettings }
              : undefined
          }
        />
      )}
      {!hasPhotos && !error && (
        <AppText variant="caption" tone="quiet" isCentered>
          {pageRecognizerNotice}
        </AppText>
      )}
      {photos.isFull && (
        <AppText variant="caption" tone="quiet" isCentered>
          That's the most that one import takes.
        </AppText>
      )}
      {hasPhotos && !photos.isFull && (
        <ChipGroup isCentered>
          <Chip icon={Camera} label="Take another" onPress={takePhoto} />
          <Chip icon={Images} label="Choose more" onPress={choosePhotos} />
        </ChipGroup>
      )}
      {hasPhotos && (
        <Button
          label={`Read ${formatCount(uris.length, 'page')}`}
          onPress={() => onRead({ kind: 'photos', uris })}
        />
      )}
    </>
  );

  return (
    <Screen title="Photos" onBack={onBack} footer={footer}>
      {hasPhotos && <PhotoGrid photos={photos} />}
      {photos.isLoaded && !hasPhotos && (
        <StatusView
          icon={Camera}
          title="Photograph your pages"
          message={`One page a photo, up to ${IMPORT_LIMITS.photoCount}. Lay each one flat in good light and fill the frame.`}
        >
          <Button icon={Camera} label="Take a photo" onPress={takePhoto} />
          <Button
            variant="secondary"
            icon={Images}
            label="Choose photos"
            onPress={choosePhotos}
          />
        </StatusView>
      )}
      <LeaveGuard
        isActive={hasPhotos}
        title="Discard these pages?"
        message="They haven't been imported. Photos that you took here aren't kept in your gallery."
      />
    </Screen>
  );
}

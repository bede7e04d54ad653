import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import {
  changeAvatar,
  MAX_AVATAR_SIZE,
  removeAvatar,
} from '../../services/feed/photos';
import { canShareMedia } from '../../services/media/mediaStores';
import { MEDIA_SHARING_UNAVAILABLE_MESSAGE } from '../../types/media';
import { AppText, Button, Chip, ChipGroup, ErrorBanner, Sheet } from '../ui';

function ProfilePhotoSheet({
  hasPhoto,
  onClose,
}: {
  hasPhoto: boolean;
  onClose(): void;
}): ReactElement {
  const session = useSession();
  // The sheet stays open meanwhile: iOS cannot present the picker over a closing modal.
  const change = useAction(async () => {
    const [photo] = await session.devices.mediaPicker.pickFromGallery({
      kind: 'photo',
      maxCount: 1,
      maxPhotoSize: MAX_AVATAR_SIZE,
    });
    if (photo) {
      await changeAvatar(session, photo.uri);
      onClose();
    }
  });
  const removal = useAction(() => removeAvatar(session).then(onClose));
  const errorMessage = change.errorMessage ?? removal.errorMessage;
  return (
    <Sheet
      title="Profile photo"
      onClose={onClose}
      footer={
        <>
          <Button
            icon={ImageIcon}
            label="Choose a photo"
            isBusy={change.isPending}
            onPress={change.run}
          />
          {hasPhoto && (
            <Button
              variant="danger"
              icon={Trash}
              label="Remove photo"
              onPress={removal.run}
            />
          )}
        </>
      }
    >
      <AppText tone="quiet">
        {canShareMedia(session)
          ? 'Everyone on Cuelight can see your name and photo. Location data is removed first.'
          : MEDIA_SHARING_UNAVAILABLE_MESSAGE}
      </AppText>
      <ErrorBanner message={errorMessage} />
    </Sheet>
  );
}

export function ProfilePhotoButton(): ReactElement {
  const hasPhoto = Boolean(useProfile(useSession().userId)?.avatarKey);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ChipGroup>
      <Chip
        icon={Camera}
        label={hasPhoto ? 'Change photo' : 'Add a photo'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ProfilePhotoSheet
          hasPhoto={hasPhoto}
          onClose={() => setIsOpen(false)}
        />
      )}
    </ChipGroup>
  );
}

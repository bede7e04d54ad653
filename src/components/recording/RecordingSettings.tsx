import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import {
  useOwnRecordings,
  useSharingAuthors,
} from '../../hooks/recording/useRecordings';
import { useSession } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { canShareMedia } from '../../services/media/mediaStores';
import {
  deleteRecordings,
  isRecordingUploaded,
  setRecordingsShared,
} from '../../services/recording/recordings';
import { MEDIA_SHARING_UNAVAILABLE_MESSAGE } from '../../types/media';
import type { Script } from '../../types/script';
import { ConfirmSheet, Row, RowGroup, ToggleRow } from '../ui';

function describeSharing(isShared: boolean, waitingCount: number): string {
  if (!isShared) {
    return 'Only you can hear your recordings.';
  }
  return waitingCount > 0
    ? `${formatCount(waitingCount, 'recording')} still to upload.`
    : 'They hear all that you record in this script.';
}

export function RecordingSettings({
  script,
}: {
  script: Script;
}): ReactElement {
  const session = useSession();
  const { showError } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const recordings = [
    ...useOwnRecordings(script.id).recordingsByLineId.values(),
  ];
  const isShared = useSharingAuthors(script).authorIds.includes(session.userId);
  const waitingCount = recordings.filter(
    recording => !isRecordingUploaded(recording),
  ).length;

  return (
    <>
      <RowGroup title="Sharing">
        {canShareMedia(session) && script.troupeId !== null ? (
          <ToggleRow
            icon={Users}
            title="Share with my troupe"
            subtitle={describeSharing(isShared, waitingCount)}
            value={isShared}
            onChange={value =>
              void setRecordingsShared(session, script.id, value).catch(
                showError,
              )
            }
          />
        ) : (
          <Row
            icon={Lock}
            title="Only you can hear these"
            subtitle={
              canShareMedia(session)
                ? 'To let others rehearse against them, first share this script with a troupe.'
                : MEDIA_SHARING_UNAVAILABLE_MESSAGE
            }
          />
        )}
      </RowGroup>
      {recordings.length > 0 && (
        <RowGroup>
          <Row
            icon={Trash}
            title="Delete my recordings"
            isDestructive
            onPress={() => setIsConfirming(true)}
          />
        </RowGroup>
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Delete your recordings?"
          message={`Everything you recorded in “${script.title}” is deleted, for you and for your troupe. This can't be undone.`}
          confirmLabel="Delete recordings"
          onConfirm={() => deleteRecordings(session, script.id, recordings)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

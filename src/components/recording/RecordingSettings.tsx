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

function describeSharing(
  script: Script,
  isShared: boolean,
  waitingCount: number,
): string {
  if (script.troupeId === null) {
    return 'Share this script with a troupe first, from Script options.';
  }
  if (!isShared) {
    return 'Only you can hear your recordings.';
  }
  return waitingCount > 0
    ? `${formatCount(waitingCount, 'recording')} still to upload. Your troupe can rehearse against the rest.`
    : 'Your troupe can rehearse against everything you record in this script.';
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
      <RowGroup
        title="Sharing"
        footnote={
          canShareMedia(session)
            ? describeSharing(script, isShared, waitingCount)
            : MEDIA_SHARING_UNAVAILABLE_MESSAGE
        }
      >
        <ToggleRow
          icon={Users}
          title="Share with my troupe"
          value={isShared}
          isDisabled={!canShareMedia(session) || script.troupeId === null}
          onChange={value =>
            void setRecordingsShared(session, script.id, value).catch(showError)
          }
        />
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

import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import {
  useOwnRecordings,
  useSharingAuthors,
} from '../../hooks/recording/useRecordings';
import { useSession } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { canShareMedia } from '../../services/media/mediaStores';
import {
  isRecordingUploaded,
  setRecordingsShared,
} from '../../services/recording/recordings';
import { MEDIA_SHARING_UNAVAILABLE_MESSAGE } from '../../types/media';
import type { Script } from '../../types/script';
import { Row, ToggleRow } from '../ui';

function describeSharing(isShared: boolean, waitingCount: number): string {
  if (!isShared) {
    return 'Turn on to let your troupe rehearse with them.';
  }
  return waitingCount > 0
    ? `${formatCount(waitingCount, 'recording')} still to upload.`
    : 'Your troupe hears all that you record in this script.';
}

export function RecordingSharingRow({
  script,
}: {
  script: Script;
}): ReactElement {
  const session = useSession();
  const { showError } = useToast();
  const { recordingsByLineId } = useOwnRecordings(script.id);
  const isShared = useSharingAuthors(script).authorIds.includes(session.userId);
  const waitingCount = [...recordingsByLineId.values()].filter(
    recording => !isRecordingUploaded(recording),
  ).length;

  if (!canShareMedia(session) || script.troupeId === null) {
    return (
      <Row
        icon={Lock}
        title="Only you hear your recordings"
        subtitle={
          canShareMedia(session)
            ? 'To let others rehearse against them, first share this script with a troupe.'
            : MEDIA_SHARING_UNAVAILABLE_MESSAGE
        }
      />
    );
  }
  return (
    <ToggleRow
      icon={Users}
      title="Share my recordings"
      subtitle={describeSharing(isShared, waitingCount)}
      value={isShared}
      onChange={value =>
        void setRecordingsShared(session, script.id, value).catch(showError)
      }
    />
  );
}

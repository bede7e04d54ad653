import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useOwnRecordings } from '../../hooks/recording/useRecordings';
import { useSession } from '../../hooks/useServices';
import { deleteRecordings } from '../../services/recording/recordings';
import type { Script } from '../../types/script';
import { ConfirmSheet, Row, RowGroup } from '../ui';
import { RecordingSharingRow } from './RecordingSharingRow';

export function RecordingSettings({
  script,
}: {
  script: Script;
}): ReactElement {
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const recordings = [
    ...useOwnRecordings(script.id).recordingsByLineId.values(),
  ];

  return (
    <>
      <RowGroup title="Sharing">
        <RecordingSharingRow script={script} />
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

import groupBy from 'lodash/groupBy';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import type { CastPart } from '../../services/troupes/castBoard';
import type { Scene } from '../../types/script';
import { Row, RowGroup, Sheet } from '../ui';
import { getRecordingProgress } from './CastPartRow';

interface PartScenesSheetProps {
  part: CastPart;
  scenes: readonly Scene[];
  recordedLineIds: ReadonlySet<string>;
  onRecord(sceneId: string): void;
  onClose(): void;
}

/** Shows, scene by scene, how much of one part is recorded. */
export function PartScenesSheet({
  part,
  scenes,
  recordedLineIds,
  onRecord,
  onClose,
}: PartScenesSheetProps): ReactElement {
  const linesBySceneId = groupBy(part.lines, 'sceneId');
  const renderScene = ({ id, heading }: Scene): ReactElement | null => {
    const lines = linesBySceneId[id];
    if (!lines) {
      return null;
    }
    const { fraction, label } = getRecordingProgress(lines, recordedLineIds);
    return (
      <Row
        key={id}
        icon={fraction === 1 ? Check : Mic}
        title={heading}
        subtitle={label}
        hasChevron
        onPress={() => {
          onClose();
          onRecord(id);
        }}
      />
    );
  };
  return (
    <Sheet
      title={`${part.character.name}’s cues`}
      isPadded={false}
      onClose={onClose}
    >
      <RowGroup>{scenes.map(renderScene)}</RowGroup>
    </Sheet>
  );
}

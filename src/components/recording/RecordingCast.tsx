import sortBy from 'lodash/sortBy';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import {
  needsRecording,
  type RecordableLine,
} from '../../services/recording/recordingStatus';
import type { OpenScript } from '../script/ScriptGate';
import { AppText, Row, RowGroup } from '../ui';
import { RecordingSettings } from './RecordingSettings';
import { describeProgress } from './statusLabels';

interface RecordingCastProps extends OpenScript {
  items: readonly RecordableLine[];
  onSelect(characterId: string): void;
}

function groupByCharacterId(
  items: readonly RecordableLine[],
): Record<string, RecordableLine[]> {
  const groups: Record<string, RecordableLine[]> = Object.create(null);
  for (const item of items) {
    for (const characterId of item.line.characterIds) {
      (groups[characterId] ??= []).push(item);
    }
  }
  return groups;
}

/** Every speaking part with its progress, the largest first. */
export function RecordingCast({
  content,
  role,
  items,
  onSelect,
}: RecordingCastProps): ReactElement {
  const itemsByCharacterId = groupByCharacterId(items);
  const parts = sortBy(
    content.characters.map(({ id, name }) => ({
      id,
      name,
      lines: itemsByCharacterId[id] ?? [],
    })),
    ({ lines }) => -lines.length,
  ).filter(({ lines }) => lines.length > 0);

  const renderParts = (title: string, isMine: boolean): ReactElement | null => {
    const rows = parts
      .filter(({ id }) => role.characterIds.includes(id) === isMine)
      .map(({ id, name, lines }) => (
        <Row
          key={id}
          icon={lines.some(needsRecording) ? Mic : CircleCheck}
          title={name}
          subtitle={describeProgress(lines)}
          hasChevron
          onPress={() => onSelect(id)}
        />
      ));
    return rows.length > 0 ? <RowGroup title={title}>{rows}</RowGroup> : null;
  };

  return (
    <>
      <AppText tone="quiet">
        Choose a part to read, or hand the phone to a friend. Recordings give
        you your cues in Rehearse, Listen and Self-tape.
      </AppText>
      {renderParts('Your part', true)}
      {renderParts(
        role.characterIds.length > 0 ? 'Other parts' : 'Parts',
        false,
      )}
      <RecordingSettings script={content.script} />
    </>
  );
}

import union from 'lodash/union';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState, type ReactElement } from 'react';
import { useDevices } from '../../hooks/useServices';
import { formatCharacterNames } from '../../memory/lineText';
import type { LineBody } from '../../services/editing/lineChanges';
import {
  addCharacter,
  findCharacterByName,
} from '../../services/editing/structureChanges';
import { lineTextSchema, type ScriptContent } from '../../types/script';
import type { ScriptChange } from '../../types/scriptEdits';
import { Banner, Chip, ChipGroup, PromptSheet, Segments } from '../ui';
import { SpeakerField, type SpeakerChoice } from './SpeakerField';

const KINDS = [
  { value: 'dialogue', label: 'Spoken' },
  { value: 'action', label: 'Action' },
] as const;

interface LineFormSheetProps {
  title: string;
  content: ScriptContent;
  initialBody: LineBody;
  notice?: string;
  /** `characterChanges` creates the new character that `body` names, if there is one. */
  onSubmit(body: LineBody, characterChanges: ScriptChange[]): Promise<void>;
  onClose(): void;
}

export function LineFormSheet({
  title,
  content,
  initialBody,
  notice,
  onSubmit,
  onClose,
}: LineFormSheetProps): ReactElement {
  const { createId } = useDevices();
  const [kind, setKind] = useState(initialBody.kind);
  const [speakers, setSpeakers] = useState<SpeakerChoice>({
    characterIds: initialBody.characterIds,
    newCharacterName: null,
  });
  // Most edits change only the text, which must fit above the keyboard.
  const [isChoosingSpeaker, setIsChoosingSpeaker] = useState(
    initialBody.text === '',
  );
  const speakerLabel =
    formatCharacterNames(content, initialBody.characterIds) || 'Action';
  const newName = speakers.newCharacterName?.trim() ?? '';
  const isSpeakerMissing =
    kind === 'dialogue' && speakers.characterIds.length === 0 && newName === '';

  const submitLine = (text: string): Promise<void> => {
    if (kind === 'action' || newName === '') {
      return onSubmit(
        {
          kind,
          text,
          characterIds: kind === 'action' ? [] : speakers.characterIds,
        },
        [],
      );
    }
    const existingId = findCharacterByName(content, newName)?.id;
    const id = existingId ?? createId();
    return onSubmit(
      { kind, text, characterIds: union(speakers.characterIds, [id]) },
      existingId ? [] : [addCharacter(id, newName)],
    );
  };

  return (
    <PromptSheet
      title={title}
      label="Text"
      hint={
        kind === 'dialogue' ? 'Put directions in [square brackets].' : undefined
      }
      isMultiline
      initialValue={initialBody.text}
      schema={lineTextSchema.refine(
        () => !isSpeakerMissing,
        'Choose who says it.',
      )}
      onSubmit={submitLine}
      onClose={onClose}
    >
      {notice !== undefined && <Banner message={notice} />}
      {isChoosingSpeaker || isSpeakerMissing ? (
        <>
          <Segments
            label="Kind of line"
            options={KINDS}
            value={kind}
            onChange={setKind}
          />
          {kind === 'dialogue' && (
            <SpeakerField
              content={content}
              value={speakers}
              onChange={setSpeakers}
            />
          )}
        </>
      ) : (
        <ChipGroup>
          <Chip
            icon={UserPen}
            label={speakerLabel}
            accessibilityLabel={`Change the speaker, now ${speakerLabel}`}
            onPress={() => setIsChoosingSpeaker(true)}
          />
        </ChipGroup>
      )}
    </PromptSheet>
  );
}

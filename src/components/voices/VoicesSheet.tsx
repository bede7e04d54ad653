import uniq from 'lodash/uniq';
import { useState, type ReactElement } from 'react';
import type { CastVoices } from '../../hooks/voices/useCastVoices';
import type { VoiceChoice } from '../../types/voices';
import { AppText, Avatar, Row, RowGroup, Sheet } from '../ui';
import { CharacterVoiceSheet } from './CharacterVoiceSheet';
import { SYNTHETIC_VOICE_LABELS, VOICE_TYPE_LABELS } from './voiceText';

interface VoicesSheetProps {
  voices: CastVoices;
  /** Called after `onClose`. Without it, the sheet has no way to Record cues. */
  onRecordCues?(target: { sceneId?: string; characterId: string }): void;
  onClose(): void;
}

function describeChoice({ voiceType, syntheticVoiceId }: VoiceChoice): string {
  return voiceType === 'synthetic'
    ? `${VOICE_TYPE_LABELS.synthetic} · ${SYNTHETIC_VOICE_LABELS[syntheticVoiceId]}`
    : VOICE_TYPE_LABELS[voiceType];
}

/** Lists the characters that the app speaks. A single character opens directly. */
export function VoicesSheet({
  voices,
  onRecordCues,
  onClose,
}: VoicesSheetProps): ReactElement {
  const { content, casting, voicedSteps } = voices;
  const [openCharacterId, setOpenCharacterId] = useState<string>();
  const characters = uniq(
    voicedSteps.flatMap(({ line }) => line.characterIds.slice(0, 1)),
  ).flatMap(id => content.charactersById.get(id) ?? []);
  const hasOneCharacter = characters.length === 1;
  const character = hasOneCharacter
    ? characters[0]
    : characters.find(({ id }) => id === openCharacterId);

  if (character) {
    const openRecordCues = (): void => {
      onClose();
      onRecordCues?.({
        characterId: character.id,
        sceneId: voicedSteps.find(({ line }) =>
          line.characterIds.includes(character.id),
        )?.line.sceneId,
      });
    };
    return (
      <CharacterVoiceSheet
        voices={voices}
        character={character}
        onRecordCues={onRecordCues && openRecordCues}
        onClose={
          hasOneCharacter ? onClose : () => setOpenCharacterId(undefined)
        }
      />
    );
  }
  return (
    <Sheet title="Voices" isPadded={characters.length === 0} onClose={onClose}>
      {characters.length === 0 && (
        <AppText tone="quiet">
          Nobody else speaks here, so there is no voice to choose.
        </AppText>
      )}
      <RowGroup>
        {characters.map(({ id, name }) => (
          <Row
            key={id}
            title={name}
            subtitle={describeChoice(casting.getChoice(id))}
            leading={<Avatar name={name} />}
            hasChevron
            onPress={() => setOpenCharacterId(id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

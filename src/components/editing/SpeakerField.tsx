import xor from 'lodash/xor';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { listCast } from '../../services/scripts/roles';
import { SCRIPT_LIMITS, type ScriptContent } from '../../types/script';
import { AppText, Chip, ChipGroup, TextField } from '../ui';

const COLLAPSED_CHARACTER_COUNT = 5;

export interface SpeakerChoice {
  characterIds: string[];
  /** Null unless the user is adding a character. */
  newCharacterName: string | null;
}

interface SpeakerFieldProps {
  content: ScriptContent;
  value: SpeakerChoice;
  onChange(value: SpeakerChoice): void;
}

export function SpeakerField({
  content,
  value,
  onChange,
}: SpeakerFieldProps): ReactElement {
  const { characterIds, newCharacterName } = value;
  const [cast] = useState(() =>
    listCast(content).map(({ character }) => character),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const [isJoint, setIsJoint] = useState(characterIds.length > 1);
  const visibleCast = cast.filter(
    ({ id }, index) =>
      isExpanded ||
      index < COLLAPSED_CHARACTER_COUNT ||
      characterIds.includes(id),
  );
  return (
    <View>
      <AppText variant="captionBold" tone="quiet">
        Who says it
      </AppText>
      <ChipGroup>
        {visibleCast.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={characterIds.includes(id)}
            onPress={() =>
              onChange(
                isJoint
                  ? { ...value, characterIds: xor(characterIds, [id]) }
                  : { characterIds: [id], newCharacterName: null },
              )
            }
          />
        ))}
        {visibleCast.length < cast.length && (
          <Chip
            label={`${cast.length - visibleCast.length} more`}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {newCharacterName === null && (
          <Chip
            icon={Plus}
            label="Someone new"
            onPress={() =>
              onChange({
                characterIds: isJoint ? characterIds : [],
                newCharacterName: '',
              })
            }
          />
        )}
        <Chip
          icon={Users}
          label="Together"
          isSelected={isJoint}
          onPress={() => setIsJoint(!isJoint)}
        />
      </ChipGroup>
      {newCharacterName !== null && (
        <TextField
          autoFocus
          label="New character's name"
          autoCapitalize="words"
          maxLength={SCRIPT_LIMITS.characterNameLength}
          value={newCharacterName}
          onChangeText={name => onChange({ ...value, newCharacterName: name })}
        />
      )}
    </View>
  );
}

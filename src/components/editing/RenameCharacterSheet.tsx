import { useState, type ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import type { ScriptEditorBinding } from '../../hooks/editing/useScriptEditor';
import { renameCharacter } from '../../services/editing/structureChanges';
import { listCast } from '../../services/scripts/roles';
import {
  characterNameSchema,
  type Character,
  type ScriptContent,
} from '../../types/script';
import { Avatar, PromptSheet, Row, RowGroup, Sheet } from '../ui';

interface RenameCharacterSheetProps {
  content: ScriptContent;
  editor: ScriptEditorBinding;
  onClose(): void;
}

export function RenameCharacterSheet({
  content,
  editor,
  onClose,
}: RenameCharacterSheetProps): ReactElement {
  const [selected, setSelected] = useState<Character | null>(null);
  if (selected) {
    return (
      <PromptSheet
        title={`Rename ${selected.name}`}
        label="Name"
        hint="Give them another character's name to merge the two."
        initialValue={selected.name}
        schema={characterNameSchema}
        onSubmit={name =>
          editor.apply(
            'Character renamed',
            renameCharacter(content, selected, name),
          )
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Rename a character" isPadded={false} onClose={onClose}>
      <RowGroup>
        {listCast(content).map(({ character, lineCount }) => (
          <Row
            key={character.id}
            title={character.name}
            subtitle={formatCount(lineCount, 'line')}
            leading={<Avatar name={character.name} />}
            hasChevron
            onPress={() => setSelected(character)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

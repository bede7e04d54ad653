import GitMerge from 'lucide-react-native/icons/git-merge';
import Pencil from 'lucide-react-native/icons/pencil';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { applyMerge } from '../../hooks/importing/useMergeSuggestions';
import type { PreviewEditor } from '../../hooks/importing/usePreviewEditor';
import {
  removeCharacter,
  renameCharacter,
} from '../../importing/preview/corrections';
import { findCharacterName } from '../../importing/preview/importPreview';
import { characterNameSchema } from '../../types/script';
import { PromptSheet, Row, RowGroup, Sheet } from '../ui';
import { CharacterPickerSheet } from './CharacterPickerSheet';

interface CharacterSheetProps {
  editor: PreviewEditor;
  name: string;
  onClose(): void;
}

export function CharacterSheet({
  editor,
  name,
  onClose,
}: CharacterSheetProps): ReactElement {
  const [step, setStep] = useState<'menu' | 'rename' | 'merge'>('menu');
  const otherCharacters = editor.characters.filter(
    character => character.name !== name,
  );

  const submitName = (newName: string): void => {
    const targetName = findCharacterName(otherCharacters, newName);
    if (targetName) {
      applyMerge(editor, { sourceName: name, targetName });
    } else if (newName !== name) {
      editor.applyCorrection(
        renameCharacter(editor.preview, name, newName),
        `Renamed ${name} to ${newName}`,
      );
    }
    onClose();
  };
  const submitRemoval = (): void => {
    editor.applyCorrection(
      removeCharacter(editor.preview, name),
      `${name} is no longer a character`,
    );
    onClose();
  };

  switch (step) {
    case 'rename':
      return (
        <PromptSheet
          title={`Rename ${name}`}
          label="Name"
          initialValue={name}
          schema={characterNameSchema}
          inputProps={{
            selectTextOnFocus: true,
            autoCapitalize: 'words',
            autoCorrect: false,
          }}
          onSubmit={submitName}
          onClose={onClose}
        />
      );
    case 'merge':
      return (
        <CharacterPickerSheet
          title={`Merge ${name} into…`}
          characters={otherCharacters}
          onPick={submitName}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <Sheet title={name} isPadded={false} onClose={onClose}>
          <RowGroup>
            <Row
              icon={Pencil}
              title="Rename"
              onPress={() => setStep('rename')}
            />
            {otherCharacters.length > 0 && (
              <Row
                icon={GitMerge}
                title="Merge"
                subtitle="Give these lines to another character"
                onPress={() => setStep('merge')}
              />
            )}
            <Row
              icon={UserX}
              title="Not a character"
              subtitle="Keep these lines as action"
              onPress={submitRemoval}
            />
          </RowGroup>
        </Sheet>
      );
  }
}

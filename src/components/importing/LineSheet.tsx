import truncate from 'lodash/truncate';
import Check from 'lucide-react-native/icons/check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileSearch from 'lucide-react-native/icons/file-search';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TextQuote from 'lucide-react-native/icons/text-quote';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PreviewEditor } from '../../hooks/importing/usePreviewEditor';
import {
  assignSpeaker,
  confirmLine,
  convertToAction,
  convertToActionWithName,
  replaceLine,
} from '../../importing/preview/corrections';
import { findCharacterName } from '../../importing/preview/importPreview';
import type { LineRow } from '../../importing/preview/previewRows';
import { space } from '../../theme/tokens';
import type { ParsedLine } from '../../types/parsedScript';
import { characterNameSchema } from '../../types/script';
import { LineView } from '../script/LineView';
import { Button, PromptSheet, Row, RowGroup, Sheet } from '../ui';
import { CharacterPickerSheet } from './CharacterPickerSheet';

interface LineSheetProps {
  editor: PreviewEditor;
  row: LineRow;
  onShowPage?(pageNumber: number): void;
  onClose(): void;
}

export function LineSheet({
  editor,
  row,
  onShowPage,
  onClose,
}: LineSheetProps): ReactElement {
  const [step, setStep] = useState<'menu' | 'speaker' | 'newSpeaker'>('menu');
  const { line } = row;
  const { page } = line;
  const isDialogue = line.kind === 'dialogue';

  const submitLine = (corrected: ParsedLine, message: string): void => {
    editor.applyCorrection(
      replaceLine(editor.preview, row, corrected),
      message,
    );
    onClose();
  };
  const submitSpeaker = (enteredName: string): void => {
    const name =
      findCharacterName(editor.characters, enteredName) ?? enteredName;
    submitLine(assignSpeaker(line, name), `Line given to ${name}`);
  };

  switch (step) {
    case 'newSpeaker':
      return (
        <PromptSheet
          title="New character"
          label="Name"
          schema={characterNameSchema}
          inputProps={{ autoCapitalize: 'words', autoCorrect: false }}
          onSubmit={submitSpeaker}
          onClose={onClose}
        />
      );
    case 'speaker':
      return (
        <CharacterPickerSheet
          title="Who says this line?"
          characters={editor.characters}
          footer={
            <Button
              variant="secondary"
              icon={UserPlus}
              label="New character"
              onPress={() => setStep('newSpeaker')}
            />
          }
          onPick={submitSpeaker}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <Sheet title="Correct this line" isPadded={false} onClose={onClose}>
          <RowGroup>
            <View style={styles.line}>
              <LineView
                line={line}
                speakerName={line.speakers.join(' & ')}
                numberOfLines={3}
              />
            </View>
            {line.isDoubtful && (
              <Row
                icon={Check}
                title="It's right as it is"
                onPress={() => submitLine(confirmLine(line), 'Line checked')}
              />
            )}
            <Row
              icon={MessageSquare}
              title={isDialogue ? 'Change the speaker' : 'Turn into dialogue'}
              onPress={() => setStep('speaker')}
            />
            {isDialogue && (
              <Row
                icon={Clapperboard}
                title="Turn into action"
                onPress={() =>
                  submitLine(convertToAction(line), 'Turned into action')
                }
              />
            )}
            {isDialogue && (
              <Row
                icon={TextQuote}
                title="Turn into action with the name"
                subtitle={`“${truncate(convertToActionWithName(line).text, { length: 40, omission: '…' })}”`}
                onPress={() =>
                  submitLine(
                    convertToActionWithName(line),
                    'Turned into action',
                  )
                }
              />
            )}
            {onShowPage && page !== undefined && (
              <Row
                icon={FileSearch}
                title={`See page ${page} of the original`}
                onPress={() => {
                  onClose();
                  onShowPage(page);
                }}
              />
            )}
          </RowGroup>
        </Sheet>
      );
  }
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Screen, TextField } from '../components/ui';
import { usePastedText } from '../hooks/importing/usePastedText';
import { useToast } from '../hooks/useToast';
import type { ImportSource } from '../services/importing/readSource';

interface ImportPasteScreenProps {
  onBack(): void;
  onRead(source: ImportSource): void;
}

export function ImportPasteScreen({
  onBack,
  onRead,
}: ImportPasteScreenProps): ReactElement {
  const { isLoaded, text, setText } = usePastedText();
  const { showToast, dismissToast } = useToast();

  const clearText = (): void => {
    setText('');
    showToast('Text cleared', { label: 'Undo', onPress: () => setText(text) });
  };
  // A pending Undo would overwrite the new text.
  const changeText = (newText: string): void => {
    dismissToast();
    setText(newText);
  };

  return (
    <Screen
      title="Paste text"
      onBack={onBack}
      headerRight={
        text !== '' && (
          <Button variant="link" label="Clear" onPress={clearText} />
        )
      }
      footer={
        <Button
          label="Continue"
          isDisabled={text.trim() === ''}
          onPress={() => onRead({ kind: 'text', text })}
        />
      }
    >
      {isLoaded && (
        <TextField
          multiline
          autoFocus={text === ''}
          autoCorrect={false}
          label="Script text"
          hint="A scene, a whole play or a monologue, in any layout. It stays here until you add it."
          placeholder={
            'MARA: You kept the key.\nTHEO: You never asked for it back.'
          }
          value={text}
          onChangeText={changeText}
          style={styles.field}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { height: 280 },
});

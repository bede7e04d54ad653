import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useFilePicker } from '../../hooks/importing/useFilePicker';
import type { PreviewSource } from '../../hooks/importing/useSourceReading';
import type { ImportSource } from '../../services/importing/readSource';
import { getUserMessage } from '../../types/errors';
import { Button, StatusView } from '../ui';

const TITLES = {
  file: "Couldn't read this file",
  text: "Couldn't read this text",
  photos: "Couldn't read these photos",
  unfinished: "Couldn't reopen this import",
};

interface ReadingFailureProps {
  sourceKind: PreviewSource['kind'];
  error: unknown;
  onBack(): void;
  onPaste(): void;
  onRead(source: ImportSource): void;
}

export function ReadingFailure({
  sourceKind,
  error,
  onBack,
  onPaste,
  onRead,
}: ReadingFailureProps): ReactElement {
  const pickFile = useFilePicker(onRead);
  return (
    <StatusView
      icon={FileX}
      tone="danger"
      title={TITLES[sourceKind]}
      message={getUserMessage(error)}
    >
      {sourceKind === 'file' && (
        <>
          <Button label="Paste the text instead" onPress={onPaste} />
          <Button
            variant="secondary"
            label="Choose another file"
            onPress={pickFile}
          />
        </>
      )}
      {sourceKind === 'photos' && (
        <>
          <Button label="Back to the photos" onPress={onBack} />
          <Button
            variant="secondary"
            label="Paste the text instead"
            onPress={onPaste}
          />
        </>
      )}
      {sourceKind === 'unfinished' && <Button label="Back" onPress={onBack} />}
      {sourceKind === 'text' && (
        <Button label="Back to the text" onPress={onBack} />
      )}
    </StatusView>
  );
}

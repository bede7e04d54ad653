import List from 'lucide-react-native/icons/list';
import { useState, type ReactElement } from 'react';
import { useCueRecorder } from '../../hooks/recording/useCueRecorder';
import { useSession } from '../../hooks/useServices';
import { deleteRecordings } from '../../services/recording/recordings';
import type { RecordableLine } from '../../services/recording/recordingStatus';
import type { Character, ScriptContent } from '../../types/script';
import { ConfirmSheet, IconButton, Screen } from '../ui';
import { ReaderSheet } from './ReaderSheet';
import { RecorderLine } from './RecorderLine';
import { RecorderLinesSheet } from './RecorderLinesSheet';
import { RecorderNotice } from './RecorderNotice';
import { RecorderPanel } from './RecorderPanel';
import { RecorderProgress } from './RecorderProgress';

interface RecorderViewProps {
  content: ScriptContent;
  character: Character;
  /** Not empty. */
  items: readonly RecordableLine[];
  sceneId?: string;
  onBack(): void;
}

/** A whole screen, which records one character's lines. */
export function RecorderView({
  content,
  character,
  items,
  sceneId,
  onBack,
}: RecorderViewProps): ReactElement {
  const session = useSession();
  const { script } = content;
  const cueRecording = useCueRecorder(script, character, items, sceneId);
  const { recording } = cueRecording.item;
  const [sheet, setSheet] = useState<'lines' | 'reader' | 'delete' | null>(
    null,
  );
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen
      title={character.name}
      isScrollable={false}
      onBack={onBack}
      headerRight={
        <IconButton
          icon={List}
          label="All lines"
          isDisabled={cueRecording.phase !== 'idle'}
          onPress={() => setSheet('lines')}
        />
      }
      footer={
        <>
          <RecorderNotice cueRecording={cueRecording} onDone={onBack} />
          <RecorderPanel
            cueRecording={cueRecording}
            onDelete={() => setSheet('delete')}
          />
        </>
      }
    >
      <RecorderProgress
        content={content}
        cueRecording={cueRecording}
        onChooseReader={() => setSheet('reader')}
      />
      <RecorderLine content={content} cueRecording={cueRecording} />

      {sheet === 'lines' && (
        <RecorderLinesSheet
          content={content}
          cueRecording={cueRecording}
          onClose={closeSheet}
        />
      )}
      {sheet === 'reader' && (
        <ReaderSheet
          script={script}
          readerName={cueRecording.readerName}
          onSelect={cueRecording.setReaderName}
          onClose={closeSheet}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title="Delete this recording?"
          message="The line stays in the script, and you can record it again."
          confirmLabel="Delete recording"
          onConfirm={() =>
            recording && deleteRecordings(session, script.id, [recording])
          }
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

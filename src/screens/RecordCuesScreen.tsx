import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import type { ReactElement } from 'react';
import { RecorderView } from '../components/recording/RecorderView';
import { RecordingCast } from '../components/recording/RecordingCast';
import { ScriptGate, type OpenScript } from '../components/script/ScriptGate';
import { Button, LoadingView, Screen, StatusView } from '../components/ui';
import { useRecordableLines } from '../hooks/recording/useRecordableLines';

const TITLE = 'Record cues';

interface RecordCuesScreenProps {
  scriptId: string;
  sceneId?: string;
  /** Without it, the screen lists the parts to choose from. */
  characterId?: string;
  onSelectCharacter(characterId: string): void;
  onBack(): void;
}

function RecordCuesContent({
  content,
  role,
  sceneId,
  characterId,
  onSelectCharacter,
  onBack,
}: RecordCuesScreenProps & OpenScript): ReactElement {
  const { isLoaded, items } = useRecordableLines(content, characterId);
  const character = content.characters.find(({ id }) => id === characterId);
  const hasLines = items.length > 0;

  if (isLoaded && hasLines && character) {
    return (
      <RecorderView
        key={characterId}
        content={content}
        character={character}
        items={items}
        sceneId={sceneId}
        onBack={onBack}
      />
    );
  }
  return (
    <Screen title={TITLE} onBack={onBack}>
      {!isLoaded && <LoadingView label="Loading your recordings" />}
      {isLoaded && hasLines && (
        <RecordingCast
          content={content}
          role={role}
          items={items}
          onSelect={onSelectCharacter}
        />
      )}
      {isLoaded && !hasLines && (
        <StatusView
          icon={MessageSquareOff}
          title="Nothing to record"
          message="There are no spoken lines here yet. Add some in the script first."
        >
          <Button label="Back" onPress={onBack} />
        </StatusView>
      )}
    </Screen>
  );
}

export function RecordCuesScreen(props: RecordCuesScreenProps): ReactElement {
  return (
    <ScriptGate scriptId={props.scriptId} title={TITLE} onBack={props.onBack}>
      {script => <RecordCuesContent {...props} {...script} />}
    </ScriptGate>
  );
}

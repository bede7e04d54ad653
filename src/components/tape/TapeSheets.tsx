import type { ReactElement } from 'react';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import { MicrophoneSheet } from '../audio/MicrophoneSheet';
import { PaywallSheet } from '../billing/PaywallSheet';
import { ScenePickerSheet } from '../script/ScenePickerSheet';
import { PreparationSheet } from '../voices/PreparationSheet';
import { VoicesSheet } from '../voices/VoicesSheet';
import { CameraOptionsSheet } from './CameraOptionsSheet';
import { PrompterOptionsSheet } from './PrompterOptionsSheet';
import { ReaderOptionsSheet } from './ReaderOptionsSheet';

export type TapeSheetName =
  'camera' | 'prompter' | 'reader' | 'voices' | 'scenes' | 'paywall';

interface TapeSheetsProps {
  tape: SelfTape;
  name: TapeSheetName | null;
  onOpenSheet(name: TapeSheetName | null): void;
  onCheckSound(): void;
}

/** Every sheet of the camera screen. It is mounted only between takes. */
export function TapeSheets({
  tape,
  name,
  onOpenSheet,
  onCheckSound,
}: TapeSheetsProps): ReactElement {
  const { reader, preferences } = tape;
  const closeSheet = (): void => onOpenSheet(null);
  switch (name) {
    case 'camera':
      return (
        <CameraOptionsSheet
          preferences={preferences}
          onCheckSound={onCheckSound}
          onClose={closeSheet}
        />
      );
    case 'prompter':
      return <PrompterOptionsSheet tape={tape} onClose={closeSheet} />;
    case 'reader':
      return (
        <ReaderOptionsSheet
          tape={tape}
          onOpenVoices={() => onOpenSheet('voices')}
          onClose={closeSheet}
        />
      );
    case 'voices':
      return <VoicesSheet voices={reader.voices} onClose={closeSheet} />;
    case 'paywall':
      return <PaywallSheet reason="member-voices" onClose={closeSheet} />;
    case 'scenes':
      return (
        <ScenePickerSheet
          content={tape.content}
          role={tape.role}
          sceneId={tape.target.sceneId}
          onSelect={sceneId =>
            tape.onChangeTarget({ sceneId, lineId: undefined, isSlate: false })
          }
          onClose={closeSheet}
        />
      );
    case null:
      return (
        <>
          <PreparationSheet preparation={reader.preparation} />
          <MicrophoneSheet
            microphone={reader.run.microphone}
            needsWords
            fallbackLabel="Cue on my rehearsal timing"
            onFallback={() => preferences.update({ advanceMode: 'timed' })}
          />
        </>
      );
  }
}

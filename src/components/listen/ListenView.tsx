import AudioLines from 'lucide-react-native/icons/audio-lines';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  useListening,
  type ListeningOptions,
} from '../../hooks/listen/useListening';
import { RunProgress } from '../rehearsal/RunProgress';
import { Banner, Button, IconButton, Screen, StatusView } from '../ui';
import { PreparationSheet } from '../voices/PreparationSheet';
import { VoiceNotice } from '../voices/VoiceNotice';
import { VoicesSheet } from '../voices/VoicesSheet';
import { ListenLines } from './ListenLines';
import { ListenOptionsSheet } from './ListenOptionsSheet';
import { ListenPanel } from './ListenPanel';
import { MyLinesControl } from './MyLinesControl';

const ERROR_MESSAGES = {
  interrupted: 'Paused for a call or a change of audio. Play when ready.',
  failed:
    "Couldn't play this line. Play to try again, or check that a text-to-speech voice is installed.",
};

interface ListenViewProps extends ListeningOptions {
  title: string;
  /** Shown above the controls until playback starts. */
  suggestion?: ReactNode;
  /** Rows of the options sheet that choose what plays. */
  selectionRows?: ReactNode;
  onChooseScene?(): void;
  onRecordCues?: ComponentProps<typeof VoicesSheet>['onRecordCues'];
  onBack(): void;
}

/** A whole screen that plays one selection. */
export function ListenView({
  title,
  suggestion,
  selectionRows,
  onChooseScene,
  onRecordCues,
  onBack,
  ...options
}: ListenViewProps): ReactElement {
  const listening = useListening(options);
  const { content, player, voices, steps, stepIndex, phase, error } = listening;
  const [sheet, setSheet] = useState<'voices' | 'options' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const hasSteps = steps.length > 0;

  return (
    <Screen
      title={title}
      isScrollable={!hasSteps}
      onBack={onBack}
      headerRight={
        <>
          <IconButton
            icon={AudioLines}
            label="Voices"
            onPress={() => {
              player.pause();
              setSheet('voices');
            }}
          />
          <IconButton
            icon={SlidersHorizontal}
            label="Listen options"
            onPress={() => setSheet('options')}
          />
        </>
      }
      footer={
        hasSteps && (
          <>
            {phase === 'ready' && suggestion}
            {error ? (
              <Banner message={ERROR_MESSAGES[error]} />
            ) : (
              <VoiceNotice voices={voices} onOpenOffer={() => player.pause()} />
            )}
            {steps.some(step => step.isMine) && (
              <MyLinesControl listening={listening} />
            )}
            <ListenPanel listening={listening} />
          </>
        )
      }
    >
      {hasSteps ? (
        <>
          <RunProgress
            content={content}
            steps={steps}
            stepIndex={stepIndex}
            voices={voices}
            onChooseScene={onChooseScene}
          />
          <ListenLines listening={listening} />
        </>
      ) : (
        <StatusView
          icon={MessageSquareOff}
          title="Nothing to hear"
          message="There is no dialogue in this part of the script."
        >
          <Button
            label={onChooseScene ? 'Choose a scene' : 'Continue'}
            onPress={onChooseScene ?? (() => player.skipForward())}
          />
        </StatusView>
      )}

      {sheet === 'voices' && (
        <VoicesSheet
          voices={voices}
          onRecordCues={onRecordCues}
          onClose={closeSheet}
        />
      )}
      {sheet === 'options' && (
        <ListenOptionsSheet listening={listening} onClose={closeSheet}>
          {selectionRows}
        </ListenOptionsSheet>
      )}
      <PreparationSheet preparation={listening.preparation} />
    </Screen>
  );
}

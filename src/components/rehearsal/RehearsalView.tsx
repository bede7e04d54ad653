import AudioLines from 'lucide-react-native/icons/audio-lines';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import {
  useRehearsal,
  type RehearsalOptions,
} from '../../hooks/rehearsal/useRehearsal';
import { RunProgress } from '../practice/RunProgress';
import { Button, IconButton, LoadingView, Screen, StatusView } from '../ui';
import { VoiceNotice } from '../voices/VoiceNotice';
import { RunChips } from './RunChips';
import { RunLines } from './RunLines';
import { RunNotices } from './RunNotices';
import { RunPanel } from './RunPanel';
import { RunSheets, type RunSheetsProps, type SheetName } from './RunSheets';
import { RunSummary } from './RunSummary';

export interface RehearsalViewProps extends RehearsalOptions {
  title: string;
  onRecordCues?: RunSheetsProps['onRecordCues'];
  onBack(): void;
}

/** A whole screen. With `onFinish`, the caller owns the selection and what follows it. */
export function RehearsalView({
  title,
  onRecordCues,
  onBack,
  ...options
}: RehearsalViewProps): ReactElement {
  const rehearsal = useRehearsal(options);
  const { content, run, voices, preferences } = rehearsal;
  const { step, steps, stepIndex } = run;
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const canChangeSelection = !options.onFinish;
  const openSheet = (name: SheetName): void => {
    run.microphone.access.cancelRequest();
    run.runner.pause();
    setSheet(name);
  };

  // Rendering earlier would flash a line that the actor has chosen to hide.
  if (!preferences.isLoaded) {
    return (
      <Screen title={title} onBack={onBack}>
        <LoadingView label="Opening the script" />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      isScrollable={!step}
      onBack={onBack}
      headerRight={
        <>
          <IconButton
            icon={AudioLines}
            label="Voices"
            onPress={() => openSheet('voices')}
          />
          <IconButton
            icon={SlidersHorizontal}
            label="Rehearsal options"
            onPress={() => openSheet('options')}
          />
        </>
      }
      footer={
        <>
          <VoiceNotice voices={voices} onOpenOffer={() => run.runner.pause()} />
          {step && (
            <>
              <RunNotices rehearsal={rehearsal} />
              <RunChips rehearsal={rehearsal} step={step} />
              <RunPanel rehearsal={rehearsal} />
            </>
          )}
        </>
      }
    >
      {step && (
        <>
          <RunProgress
            content={content}
            steps={steps}
            stepIndex={stepIndex}
            voices={voices}
            onChooseScene={
              canChangeSelection && content.scenes.length > 1
                ? () => openSheet('scenes')
                : undefined
            }
          />
          <RunLines rehearsal={rehearsal} step={step} />
        </>
      )}
      {!step && steps.length > 0 && (
        <RunSummary rehearsal={rehearsal} onDone={onBack} />
      )}
      {steps.length === 0 && (
        <StatusView
          icon={MessageSquareOff}
          title="Nobody speaks here"
          message="There is no dialogue in this part of the script."
        >
          <Button
            label={canChangeSelection ? 'Choose a scene' : 'Continue'}
            onPress={options.onFinish ?? (() => openSheet('scenes'))}
          />
        </StatusView>
      )}
      <RunSheets
        rehearsal={rehearsal}
        sheet={sheet}
        canChangeSelection={canChangeSelection}
        onChangeSheet={setSheet}
        onRecordCues={onRecordCues}
      />
    </Screen>
  );
}

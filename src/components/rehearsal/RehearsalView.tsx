import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import {
  useRehearsal,
  type RehearsalOptions,
} from '../../hooks/rehearsal/useRehearsal';
import { ScenePickerSheet } from '../script/ScenePickerSheet';
import { Button, IconButton, LoadingView, Screen, StatusView } from '../ui';
import { LineRangeSheet } from './LineRangeSheet';
import { MicrophoneSheet } from './MicrophoneSheet';
import { OptionsSheet } from './options/OptionsSheet';
import { RunChips } from './RunChips';
import { RunLines } from './RunLines';
import { RunNotices } from './RunNotices';
import { RunPanel } from './RunPanel';
import { RunProgress } from './RunProgress';
import { RunSummary } from './RunSummary';

type SheetName = 'options' | 'scenes' | 'range';

interface RehearsalViewProps extends RehearsalOptions {
  title: string;
  onBack(): void;
}

/** A whole screen. With `onFinish`, the caller owns the selection and what follows it. */
export function RehearsalView({
  title,
  onBack,
  ...options
}: RehearsalViewProps): ReactElement {
  const rehearsal = useRehearsal(options);
  const { content, role, run, selection, preferences, changeSelection } =
    rehearsal;
  const { step } = run;
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const sheetProps = { content, role, onClose: () => setSheet(null) };
  const sceneId =
    'sceneId' in selection ? selection.sceneId : step?.line.sceneId;
  const canChangeSelection = !options.onFinish;
  const openSheet = (name: SheetName): void => {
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
        <IconButton
          icon={SlidersHorizontal}
          label="Rehearsal options"
          onPress={() => openSheet('options')}
        />
      }
      footer={
        step && (
          <>
            <RunNotices rehearsal={rehearsal} />
            <RunChips rehearsal={rehearsal} step={step} />
            <RunPanel rehearsal={rehearsal} />
          </>
        )
      }
    >
      {step && (
        <>
          <RunProgress
            rehearsal={rehearsal}
            step={step}
            onChooseScene={
              canChangeSelection && content.scenes.length > 1
                ? () => openSheet('scenes')
                : undefined
            }
          />
          <RunLines rehearsal={rehearsal} step={step} />
        </>
      )}
      {!step && run.steps.length > 0 && (
        <RunSummary rehearsal={rehearsal} onDone={onBack} />
      )}
      {run.steps.length === 0 && (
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

      {sheet === 'options' && (
        <OptionsSheet
          rehearsal={rehearsal}
          onChooseRange={
            canChangeSelection && sceneId ? () => setSheet('range') : undefined
          }
          onClose={sheetProps.onClose}
        />
      )}
      {sheet === 'scenes' && (
        <ScenePickerSheet
          {...sheetProps}
          sceneId={sceneId}
          onSelect={id => changeSelection({ sceneId: id })}
        />
      )}
      {sheet === 'range' && sceneId !== undefined && (
        <LineRangeSheet
          {...sheetProps}
          sceneId={sceneId}
          onSelect={changeSelection}
        />
      )}
      <MicrophoneSheet
        microphone={run.microphone}
        fallbackLabel="Tap to advance instead"
        onFallback={() => preferences.update({ advanceMode: 'tap' })}
      />
    </Screen>
  );
}

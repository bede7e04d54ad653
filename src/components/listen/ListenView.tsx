import AudioLines from 'lucide-react-native/icons/audio-lines';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ComponentProps, type ReactElement } from 'react';
import {
  useListening,
  type ListeningOptions,
} from '../../hooks/listen/useListening';
import type { ListenPosition } from '../../types/listen';
import { RunProgress } from '../practice/RunProgress';
import { ScenePickerSheet } from '../script/ScenePickerSheet';
import { Banner, Button, IconButton, Screen, StatusView } from '../ui';
import { PreparationSheet } from '../voices/PreparationSheet';
import { VoiceNotice } from '../voices/VoiceNotice';
import { VoicesSheet } from '../voices/VoicesSheet';
import { BookmarkChip } from './BookmarkChip';
import { ListenLines } from './ListenLines';
import { ListenOptionsSheet } from './ListenOptionsSheet';
import { ListenPanel } from './ListenPanel';
import { MyLinesControl } from './MyLinesControl';
import { SceneRangeRows } from './SceneRangeRows';

const ERROR_MESSAGES = {
  interrupted: 'Paused for a call or a change of audio. Play when ready.',
  failed:
    "Couldn't play this line. Play to try again, or check that a text-to-speech voice is installed.",
};

interface ListenViewProps extends ListeningOptions {
  title: string;
  savedPosition?: ListenPosition | null;
  onRecordCues?: ComponentProps<typeof VoicesSheet>['onRecordCues'];
  onBack(): void;
}

/** A whole screen. With `onFinish`, the caller owns the selection and what follows it. */
export function ListenView({
  title,
  savedPosition,
  onRecordCues,
  onBack,
  ...options
}: ListenViewProps): ReactElement {
  const listening = useListening(options);
  const { content, player, voices, steps, stepIndex, error } = listening;
  const [sheet, setSheet] = useState<'voices' | 'options' | 'scenes' | null>(
    null,
  );
  const closeSheet = (): void => setSheet(null);
  const hasSteps = steps.length > 0;
  const script = { content, role: options.role };
  const editableSelection =
    !options.onFinish && 'sceneId' in listening.selection
      ? listening.selection
      : undefined;
  const openScenePicker = editableSelection && (() => setSheet('scenes'));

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
            {savedPosition && (
              <BookmarkChip listening={listening} position={savedPosition} />
            )}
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
            onChooseScene={openScenePicker}
          />
          <ListenLines
            key={JSON.stringify(listening.selection)}
            listening={listening}
          />
        </>
      ) : (
        <StatusView
          icon={MessageSquareOff}
          title="Nothing to hear"
          message="There is no dialogue in this part of the script."
        >
          <Button
            label={openScenePicker ? 'Choose a scene' : 'Continue'}
            onPress={openScenePicker ?? (() => player.skipForward())}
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
          {editableSelection && (
            <SceneRangeRows
              {...script}
              selection={editableSelection}
              onChange={selection => listening.changePosition({ selection })}
            />
          )}
        </ListenOptionsSheet>
      )}
      {sheet === 'scenes' && (
        <ScenePickerSheet
          {...script}
          sceneId={steps[stepIndex]?.line.sceneId}
          onSelect={sceneId =>
            listening.changePosition({ selection: { sceneId } })
          }
          onClose={closeSheet}
        />
      )}
      <PreparationSheet preparation={listening.preparation} />
    </Screen>
  );
}

import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CueRecording } from '../../hooks/recording/useCueRecorder';
import { LevelMeter } from '../audio/LevelMeter';
import { ControlPanel, CueLamp, PanelButton, PanelMainButton } from '../ui';
import { describeStatus } from './statusLabels';

const LAMP_STATES = {
  missing: 'off',
  recorded: 'go',
  outdated: 'standby',
  unavailable: 'standby',
} as const;

interface RecorderPanelProps {
  cueRecording: CueRecording;
  onDelete(): void;
}

function RunningPanel({
  cueRecording: { recorder, phase },
}: Pick<RecorderPanelProps, 'cueRecording'>): ReactElement {
  return (
    <ControlPanel
      status={
        <>
          {phase === 'recording' ? (
            <CueLamp state="recording" label="Recording" />
          ) : (
            <CueLamp state="standby" label="Stand by" />
          )}
          <View style={styles.meter}>
            <LevelMeter level={recorder.level} />
          </View>
        </>
      }
    >
      <PanelButton
        icon={RotateCcw}
        label="Again"
        onPress={() => recorder.endLine('again')}
      />
      <PanelButton
        icon={SkipBack}
        label="Back"
        onPress={() => recorder.endLine('back')}
      />
      <PanelMainButton
        icon={Square}
        label="Stop recording"
        fill="dangerFill"
        onPress={() => recorder.endLine('stop')}
      />
      <PanelButton
        icon={SkipForward}
        label="Next"
        onPress={() => recorder.endLine('next')}
      />
      <PanelButton
        icon={X}
        label="Cancel"
        onPress={() => recorder.endLine('cancel')}
      />
    </ControlPanel>
  );
}

export function RecorderPanel({
  cueRecording,
  onDelete,
}: RecorderPanelProps): ReactElement {
  const { phase, item, index, items, playback, selectLine } = cueRecording;
  const { recording, status } = item;
  if (phase !== 'idle') {
    return <RunningPanel cueRecording={cueRecording} />;
  }
  return (
    <ControlPanel
      status={
        <CueLamp state={LAMP_STATES[status]} label={describeStatus(item)} />
      }
    >
      {playback.isPlaying ? (
        <PanelButton icon={Square} label="Stop" onPress={playback.stop} />
      ) : (
        <PanelButton
          icon={Play}
          label="Play"
          isDisabled={!recording || status === 'unavailable'}
          onPress={() => recording && playback.play(recording)}
        />
      )}
      <PanelButton
        icon={SkipBack}
        label="Back"
        isDisabled={index === 0}
        onPress={() => selectLine(index - 1)}
      />
      <PanelMainButton
        icon={Mic}
        label={recording ? 'Retake' : 'Record'}
        fill="dangerFill"
        onPress={cueRecording.startRecording}
      />
      <PanelButton
        icon={SkipForward}
        label="Next"
        isDisabled={index === items.length - 1}
        onPress={() => selectLine(index + 1)}
      />
      <PanelButton
        icon={Trash}
        label="Delete"
        isDisabled={!recording}
        onPress={() => {
          playback.stop();
          onDelete();
        }}
      />
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  meter: { width: '55%' },
});

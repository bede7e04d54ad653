import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ComponentProps, ReactElement } from 'react';
import type { Rehearsal } from '../../hooks/rehearsal/useRehearsal';
import {
  ControlPanel,
  CueLamp,
  PanelButton,
  PanelHint,
  PanelMainButton,
} from '../ui';

function describeLamp({
  run,
  preferences,
}: Rehearsal): ComponentProps<typeof CueLamp> {
  if (run.phase !== 'running') {
    return { state: 'off', label: run.phase === 'ready' ? 'Ready' : 'Paused' };
  }
  if (!run.step?.isMine) {
    return {
      state: 'standby',
      label: run.isLive ? 'Friend reads' : 'Stand by',
    };
  }
  const isListening = preferences.value.advanceMode === 'speech';
  return { state: 'go', label: isListening ? 'Go. Listening' : 'Go' };
}

function describeAdvanceMode({ run, preferences }: Rehearsal): string {
  switch (preferences.value.advanceMode) {
    case 'speech':
      return run.microphone.engine === 'levels'
        ? 'Advance on silence'
        : 'Advance on speech';
    case 'tap':
      return 'Tap the line to advance';
    case 'pause':
      return `Advance after ${preferences.value.pauseSeconds} s`;
  }
}

export function RunPanel({
  rehearsal,
}: {
  rehearsal: Rehearsal;
}): ReactElement {
  const { run, modes, preferences, updateModes } = rehearsal;
  const { hidesLines } = preferences.value;
  return (
    <ControlPanel
      status={
        <>
          <CueLamp {...describeLamp(rehearsal)} />
          <PanelHint>{describeAdvanceMode(rehearsal)}</PanelHint>
        </>
      }
    >
      <PanelButton
        icon={Repeat}
        label="Loop"
        isActive={modes.isLooping}
        onPress={() => updateModes({ isLooping: !modes.isLooping })}
      />
      <PanelButton
        icon={SkipBack}
        label="Back"
        onPress={() => run.runner.skipBack()}
      />
      {run.phase === 'running' ? (
        <PanelMainButton
          icon={Pause}
          label="Pause"
          onPress={() => run.runner.pause()}
        />
      ) : (
        <PanelMainButton
          icon={Play}
          label={run.phase === 'ready' ? 'Start' : 'Resume'}
          onPress={run.start}
        />
      )}
      <PanelButton
        icon={SkipForward}
        label="Skip"
        onPress={() => run.runner.skipForward()}
      />
      <PanelButton
        icon={hidesLines ? Eye : EyeOff}
        label={hidesLines ? 'Show' : 'Hide'}
        onPress={() => preferences.update({ hidesLines: !hidesLines })}
      />
    </ControlPanel>
  );
}

import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import { getRoutineMinutes } from '../../constants/routines';
import type { RoutinePlayback } from '../../hooks/training/useRoutinePlayer';
import {
  AppText,
  ControlPanel,
  CueLamp,
  PanelButton,
  PanelMainButton,
} from '../ui';

const LAMPS = {
  ready: { state: 'off', label: 'Ready' },
  running: { state: 'go', label: 'Go' },
  paused: { state: 'off', label: 'Paused' },
  finished: { state: 'off', label: 'Done' },
} as const;

export function RoutinePanel({
  playback,
}: {
  playback: RoutinePlayback;
}): ReactElement {
  const { routine, timer, phase, stepIndex, readsAloud } = playback;
  const stepCount = routine.steps.length;
  const isLastStep = stepIndex === stepCount - 1;
  const isIdle = phase === 'ready' || phase === 'finished';
  return (
    <ControlPanel
      status={
        <>
          <CueLamp {...LAMPS[phase]} />
          <AppText
            variant="captionBold"
            tone="quiet"
            maxFontSizeMultiplier={1.2}
          >
            {phase === 'ready'
              ? `${formatCount(stepCount, 'step')} · ${getRoutineMinutes(routine)} min`
              : `Step ${stepIndex + 1} of ${stepCount}`}
          </AppText>
        </>
      }
    >
      <PanelButton
        icon={readsAloud ? Volume2 : VolumeX}
        label="Aloud"
        isActive={readsAloud}
        onPress={playback.toggleReadAloud}
      />
      <PanelButton
        icon={SkipBack}
        label="Back"
        isDisabled={isIdle || stepIndex === 0}
        onPress={() => timer.goToStep(stepIndex - 1)}
      />
      {phase === 'running' ? (
        <PanelMainButton
          icon={Pause}
          label="Pause"
          onPress={() => timer.pause()}
        />
      ) : (
        <PanelMainButton
          icon={Play}
          label={phase === 'ready' ? 'Start' : 'Resume'}
          isDisabled={phase === 'finished'}
          onPress={() => timer.start()}
        />
      )}
      <PanelButton
        icon={isLastStep ? Check : SkipForward}
        label={isLastStep ? 'Finish' : 'Next'}
        isDisabled={isIdle}
        onPress={() => timer.goToStep(stepIndex + 1)}
      />
      <PanelButton
        icon={RotateCcw}
        label="Again"
        isDisabled={isIdle}
        onPress={() => timer.goToStep(stepIndex)}
      />
    </ControlPanel>
  );
}

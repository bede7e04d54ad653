import { useEffect, useState } from 'react';
import { RehearsalRunner } from '../../rehearsal/RehearsalRunner';
import { isLiveStep } from '../../rehearsal/runnerSteps';
import {
  DEFAULT_RUNNER_SETTINGS,
  type RunnerConfig,
  type RunnerSettings,
  type RunnerState,
} from '../../rehearsal/runnerTypes';
import type { Step } from '../../rehearsal/runningOrder';
import type { ScriptContent } from '../../types/script';
import { useAudioUsage } from '../audio/useAudioUsage';
import { useMicrophone, type Microphone } from '../audio/useMicrophone';
import { useNeutralVoice } from '../audio/useNeutralVoice';
import { useIsScreenFocused } from '../useIsScreenFocused';
import { useOnScreenHidden } from '../useOnScreenHidden';
import { useDevices } from '../useServices';
import { useWakeLock } from '../useWakeLock';

/** `steps` and `voice` must be memoized. */
interface RunnerOptions extends Pick<
  RunnerConfig,
  'steps' | 'voice' | 'onLineTimed' | 'onFinish'
> {
  content: ScriptContent;
  settings: Partial<RunnerSettings>;
  startLineId?: string;
}

export interface Run extends RunnerState {
  runner: RehearsalRunner;
  microphone: Microphone;
  /** Undefined once finished, or when there is nothing to say. */
  step: Step | undefined;
  /** A person speaks the current step: the actor or a friend. */
  isLive: boolean;
  /** Starts or resumes, after obtaining the microphone if the advance mode needs it. */
  start(): void;
}

/** Binds a RehearsalRunner to a screen, and pauses it when the screen is hidden. */
export function useRunner({
  content,
  settings,
  startLineId,
  ...options
}: RunnerOptions): Run {
  const { clock } = useDevices();
  const { language } = content.script;
  const microphone = useMicrophone(language);
  const config: RunnerConfig = {
    ...options,
    language,
    promptVoice: useNeutralVoice(content),
    settings: { ...DEFAULT_RUNNER_SETTINGS, ...settings },
  };
  const needsMicrophone = config.settings.advanceMode === 'speech';
  const [runner] = useState(
    () => new RehearsalRunner(clock, microphone.listener, config, startLineId),
  );

  // Not useStore: its synchronous render would run before the next cue's sound starts.
  const [state, setState] = useState(runner.state.getState);
  useEffect(() => runner.state.subscribe(next => setState(next)), [runner]);
  useEffect(() => runner.configure(config));
  useEffect(() => () => runner.reset(), [runner]);

  useOnScreenHidden(() => runner.pause());
  useAudioUsage(needsMicrophone ? 'recording' : 'playback');
  useWakeLock(useIsScreenFocused() && state.phase !== 'finished');

  return {
    ...state,
    runner,
    microphone,
    step: state.steps[state.stepIndex],
    isLive: isLiveStep({ ...state, voice: options.voice }, state.stepIndex),
    start() {
      if (needsMicrophone) {
        microphone.access.request(() => runner.play());
      } else {
        runner.play();
      }
    },
  };
}

import { useMemo, useState } from 'react';
import {
  buildRunningOrder,
  type Selection,
} from '../../rehearsal/runningOrder';
import {
  defineHolds,
  rehearsePreferencesDefinition,
} from '../../services/rehearsal/rehearsalValues';
import type { Holds, RehearsePreferences } from '../../types/rehearsal';
import type { Role, ScriptContent } from '../../types/script';
import { useLocalValue, type StoredValueBinding } from '../useLocalValue';
import { useCastVoices, type CastVoices } from '../voices/useCastVoices';
import { useRunner, type Run } from './useRunner';
import { useTimingRecorder } from './useTimingRecorder';

const SPEED_RUN_RATE = 1.6;

/** Choices that last until the screen closes. */
interface RunModes {
  isLooping: boolean;
  isCueToCue: boolean;
  isSpeedRun: boolean;
  isFriendReading: boolean;
}

export interface RehearsalOptions {
  content: ScriptContent;
  role: Role;
  initialSelection: Selection;
  startLineId?: string;
  onFinish?(): void;
}

export interface Rehearsal {
  content: ScriptContent;
  role: Role;
  run: Run;
  voices: CastVoices;
  selection: Selection;
  modes: RunModes;
  playbackRate: number;
  preferences: StoredValueBinding<RehearsePreferences>;
  holds: StoredValueBinding<Holds>;
  /** Stops the run and moves to the start of `selection`. */
  changeSelection(selection: Selection): void;
  updateModes(modes: Partial<RunModes>): void;
}

/** The state of the Rehearse screen: a run, with the actor's choices applied to it. */
export function useRehearsal({
  content,
  role,
  initialSelection,
  startLineId,
  onFinish,
}: RehearsalOptions): Rehearsal {
  const preferences = useLocalValue(rehearsePreferencesDefinition);
  const holds = useLocalValue(defineHolds(content.script.id));
  const recordTiming = useTimingRecorder(content.script.id);
  const [selection, setSelection] = useState(initialSelection);
  const [modes, setModes] = useState<RunModes>({
    isLooping: false,
    isCueToCue: false,
    isSpeedRun: false,
    isFriendReading: false,
  });
  const { isLooping, isCueToCue, isSpeedRun, isFriendReading } = modes;
  const { advanceMode, pauseSeconds, rate, pickupDelayMs } = preferences.value;
  const playbackRate = isSpeedRun ? SPEED_RUN_RATE : rate;

  const steps = useMemo(
    () =>
      buildRunningOrder(content, role.characterIds, selection, { isCueToCue }),
    [content, role.characterIds, selection, isCueToCue],
  );
  const voices = useCastVoices({ content, steps });
  const voice = useMemo(
    () =>
      isFriendReading ? { ...voices.voice, isLive: () => true } : voices.voice,
    [voices.voice, isFriendReading],
  );
  const run = useRunner({
    content,
    steps,
    voice,
    startLineId,
    settings: {
      advanceMode,
      pauseSeconds,
      isLooping,
      holds: holds.value,
      rate: playbackRate,
      pickupDelayMs: isSpeedRun ? 0 : pickupDelayMs,
    },
    onLineTimed: isSpeedRun ? undefined : recordTiming,
    onFinish,
  });

  return {
    content,
    role,
    run,
    voices,
    selection,
    modes,
    playbackRate,
    preferences,
    holds,
    changeSelection(nextSelection) {
      run.runner.reset();
      setSelection(nextSelection);
    },
    updateModes: fields => setModes(current => ({ ...current, ...fields })),
  };
}

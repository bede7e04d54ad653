import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { getRoutineMinutes } from '../../constants/routines';
import {
  setRoutineDone,
  trainingPreferences,
} from '../../services/training/routineLogs';
import {
  RoutineTimer,
  type RoutineTimerState,
} from '../../services/training/RoutineTimer';
import { getLocalDay } from '../../services/training/trainingDays';
import type { Routine } from '../../types/training';
import { useAudioUsage } from '../audio/useAudioUsage';
import { useAction, type Action } from '../useAction';
import { useLocalValue } from '../useLocalValue';
import { useOnScreenHidden } from '../useOnScreenHidden';
import { useSession } from '../useServices';
import { useWakeLock } from '../useWakeLock';

export interface RoutinePlayback extends RoutineTimerState {
  routine: Routine;
  timer: RoutineTimer;
  readsAloud: boolean;
  toggleReadAloud(): void;
  /** Logs the routine, then calls `onFinish`. Runs by itself after the last step. */
  completion: Action<void>;
}

/** Keeps `initialRoutine` for as long as it is mounted, although the daily set changes at midnight. */
export function useRoutinePlayer(
  initialRoutine: Routine,
  onFinish: () => void,
): RoutinePlayback {
  const session = useSession();
  const { clock, speaker } = session.devices;
  const [{ routine, timer, openedAt }] = useState(() => ({
    routine: initialRoutine,
    timer: new RoutineTimer(initialRoutine.steps, clock),
    openedAt: clock.now(),
  }));
  const state = useStore(timer.state);
  const preferences = useLocalValue(trainingPreferences);
  const { readsAloud } = preferences.value;
  const isRunning = state.phase === 'running';
  const stepText = routine.steps[state.stepIndex]?.text ?? '';

  useWakeLock(isRunning);
  useAudioUsage('playback');
  useOnScreenHidden(() => timer.pause());
  useEffect(() => () => timer.pause(), [timer]);

  useEffect(() => {
    if (!isRunning || !readsAloud) {
      return undefined;
    }
    const playback = speaker.speak(
      { text: stepText, language: 'en', voiceIndex: 0 },
      { rate: 1, volume: 1 },
    );
    return () => playback.stop();
  }, [speaker, stepText, isRunning, readsAloud]);

  const completion = useAction(async () => {
    // A routine that runs past midnight counts for the day on which it began.
    const startedAt = Math.max(
      openedAt,
      clock.now() - getRoutineMinutes(routine) * millisecondsInMinute,
    );
    await setRoutineDone(session, routine, getLocalDay(startedAt), true);
    onFinish();
  });
  const completeRoutine = useEffectEvent(() => completion.run());
  useEffect(() => {
    if (state.phase === 'finished') {
      completeRoutine();
    }
  }, [state.phase]);

  return {
    ...state,
    routine,
    timer,
    readsAloud,
    toggleReadAloud: () => preferences.update({ readsAloud: !readsAloud }),
    completion,
  };
}

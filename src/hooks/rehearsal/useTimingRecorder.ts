import throttle from 'lodash/throttle';
import { useEffect, useMemo } from 'react';
import type { Step } from '../../rehearsal/runningOrder';
import { defineLineTimings } from '../../services/rehearsal/rehearsalValues';
import type { LineTimings } from '../../types/rehearsal';
import { useLocalValue } from '../useLocalValue';
import { useOnScreenHidden } from '../useOnScreenHidden';

const SAVE_INTERVAL_MS = 30000;

/** Stores how long each line took. Writes are batched, so that none delays a cue. */
export function useTimingRecorder(
  scriptId: string,
): (step: Step, durationMs: number) => void {
  const { update } = useLocalValue(defineLineTimings(scriptId));
  const { timings, saveTimings } = useMemo(() => {
    const batch: LineTimings = {};
    return {
      timings: batch,
      saveTimings: throttle(() => update(batch), SAVE_INTERVAL_MS, {
        leading: false,
      }),
    };
  }, [update]);

  useOnScreenHidden(saveTimings.flush);
  useEffect(() => saveTimings.flush, [saveTimings]);

  return ({ line }, durationMs) => {
    timings[line.id] = { durationMs, textLength: line.text.length };
    saveTimings();
  };
}

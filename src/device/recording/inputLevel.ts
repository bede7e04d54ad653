import type { InputLevel } from '../recordingDevices';
import { computeLevelDb } from '../speech/levels';

/** `samples` are between -1 and 1. */
export function measureInputLevel(samples: Float32Array): InputLevel {
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  return {
    rmsDb: computeLevelDb(samples),
    peakDb: computeLevelDb(Float32Array.of(peak)),
  };
}

export const SILENT_LEVEL = measureInputLevel(new Float32Array(1));

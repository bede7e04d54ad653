const MIN_LEVEL_DB = -100;

/** The RMS level in dBFS of samples between -1 and 1. */
export function computeLevelDb(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return energy === 0
    ? MIN_LEVEL_DB
    : Math.max(MIN_LEVEL_DB, 10 * Math.log10(energy / samples.length));
}

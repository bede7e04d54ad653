const READING_INTERVAL_MS = 50;

/** `[levelDb, timeMs]` readings for `durationsMs`, which alternate between silence and voice. */
export function buildReadings(
  durationsMs: number[],
  { roomDb = -65, voiceDb = -20 } = {},
) {
  return durationsMs
    .flatMap((durationMs, index) =>
      Array(durationMs / READING_INTERVAL_MS).fill(
        index % 2 === 0 ? roomDb : voiceDb,
      ),
    )
    .map(
      (levelDb, index) => [levelDb, (index + 1) * READING_INTERVAL_MS] as const,
    );
}

import { tokenizeWords } from '../memory/words';
import type { LineTimings } from '../types/rehearsal';
import type { Line } from '../types/script';

const WORD_DURATION_MS = 60000 / 150;
const WRITTEN_PAUSE_MS = 1000;
const WRITTEN_PAUSE_PATTERN =
  /\[[^\]]*\b(?:paus[ae]|beat|silence)[^\]]*\]|…|\.{3}/gi;

/** How long a line takes at 150 words a minute, plus its written pauses. */
export function estimateDurationMs(text: string, language: string): number {
  const pauseCount = text.match(WRITTEN_PAUSE_PATTERN)?.length ?? 0;
  return (
    tokenizeWords(text, language).length * WORD_DURATION_MS +
    pauseCount * WRITTEN_PAUSE_MS
  );
}

/** How long the actor took when last rehearsing the line; undefined once it is rewritten. */
export function findRehearsedDurationMs(
  timings: LineTimings,
  line: Line,
): number | undefined {
  const timing = timings[line.id];
  return timing?.textLength === line.text.length
    ? timing.durationMs
    : undefined;
}

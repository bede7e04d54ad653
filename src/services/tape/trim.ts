import type { Trim } from '../../types/take';

const MIN_TRIMMED_DURATION_MS = 500;

/** Moves `edge` as near to `timeMs` as the take's ends and the other edge allow. */
export function moveTrimEdge(
  { trimStartMs, trimEndMs }: Trim,
  edge: keyof Trim,
  timeMs: number,
  durationMs: number,
): Trim {
  'worklet';
  if (edge === 'trimStartMs') {
    const startMs = Math.min(timeMs, trimEndMs - MIN_TRIMMED_DURATION_MS);
    return { trimStartMs: Math.round(Math.max(0, startMs)), trimEndMs };
  }
  const endMs = Math.max(timeMs, trimStartMs + MIN_TRIMMED_DURATION_MS);
  return { trimStartMs, trimEndMs: Math.round(Math.min(durationMs, endMs)) };
}

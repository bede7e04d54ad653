import { applyResult } from '../../src/memory/lineResults';
import { toDate } from '../../src/memory/calendarDays';
import { loadPart } from '../../src/services/learning/loadPart';
import { saveLearnStep } from '../../src/services/learning/saveProgress';

export const FIRST_DAY = 20000;
export const FINGERPRINT = { textHash: 'text', cueHash: 'cue' };

/** Each result is a test score or a kind of Learn answer. */
export function applyResults(
  results,
  { previous = null, day = FIRST_DAY, fingerprint = FINGERPRINT } = {},
) {
  return results.reduce(
    (progress, result) =>
      applyResult(
        progress,
        typeof result === 'number'
          ? { kind: 'tested', score: result }
          : { kind: result },
        fingerprint,
        toDate(day).getTime(),
      ),
    previous,
  );
}

export async function saveLearnAnswer(session, scriptId, lineId, kind) {
  const part = await loadPart(session, scriptId);
  const line = part.content.linesById.get(lineId);
  await saveLearnStep(session, part, { answer: { line, result: { kind } } });
}

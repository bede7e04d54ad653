import { applyResult } from '../../src/memory/lineResults';
import { toDate } from '../../src/memory/calendarDays';
import {
  defineLineProgress,
  defineSummaries,
} from '../../src/services/learning/progressCollections';
import { saveLearnStep } from '../../src/services/learning/saveProgress';
import { defineRoles } from '../../src/services/scripts/scriptCollections';
import { loadScriptContent } from '../../src/services/scripts/scriptContent';
import { progressSummarySchema } from '../../src/types/progress';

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

/** Reads from the phone's copy what usePart gives a screen. */
export async function loadPart(session, scriptId) {
  const { store, userId } = session;
  const roles = await store.loadCollection(defineRoles(userId));
  const summaries = await store.loadCollection(defineSummaries(userId));
  const progress = await store.loadCollection(
    defineLineProgress(userId, scriptId),
  );
  return {
    content: await loadScriptContent(session, scriptId),
    role: roles.recordsById.get(scriptId),
    summary:
      summaries.recordsById.get(scriptId) ??
      progressSummarySchema.parse({ id: scriptId }),
    progressByLineId: progress.recordsById,
  };
}

export async function saveLearnAnswer(session, scriptId, lineId, kind) {
  const part = await loadPart(session, scriptId);
  const line = part.content.linesById.get(lineId);
  await saveLearnStep(session, part, { answer: { line, result: { kind } } });
}

import { progressSummarySchema } from '../../types/progress';
import { defineRoles } from '../scripts/scriptCollections';
import { loadScriptContent } from '../scripts/scriptContent';
import type { Session } from '../session/Session';
import type { Part } from './part';
import { defineLineProgress, defineSummaries } from './progressCollections';

/** Reads the phone's copy; null if the script or the role is not on the phone. */
export async function loadPart(
  session: Session,
  scriptId: string,
): Promise<Part | null> {
  const { store, userId } = session;
  const [content, roles, summaries, progress] = await Promise.all([
    loadScriptContent(session, scriptId),
    store.loadCollection(defineRoles(userId)),
    store.loadCollection(defineSummaries(userId)),
    store.loadCollection(defineLineProgress(userId, scriptId)),
  ]);
  const role = roles.recordsById.get(scriptId);
  const summary =
    summaries.recordsById.get(scriptId) ??
    progressSummarySchema.parse({ id: scriptId });
  return content && role
    ? { content, role, summary, progressByLineId: progress.recordsById }
    : null;
}

import {
  WINDOW_RADIUS,
  analyzeLineCallable,
  type AnalysisRequest,
} from '../../types/analysis';
import type { Line, ScriptContent } from '../../types/script';
import { TransientError } from '../../types/errors';
import type { Session } from '../session/Session';
import {
  createPatch,
  createWriteOperation,
  type Operation,
} from '../sync/operations';
import { defineAnalyses, defineDiscardedReadings } from './analysisCollections';

/** True while the script's upload, or an edit to it, is still in the outbox. */
export function hasUnsentScriptChanges(
  operations: readonly Operation[],
  scriptId: string,
): boolean {
  return operations.some(
    ({ refusal, patches }) =>
      refusal === null &&
      patches.some(({ path, id }) =>
        `${path}/${id}/`.startsWith(`scripts/${scriptId}/`),
      ),
  );
}

const SCRIPT_SYNC_TIMEOUT_MS = 60000;

function waitForScriptSync(
  { outbox, devices }: Session,
  scriptId: string,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = devices.clock.schedule(() => {
      unsubscribe();
      reject(
        new TransientError(
          `scriptId ${scriptId} is unsent after ${SCRIPT_SYNC_TIMEOUT_MS} ms`,
        ),
      );
    }, SCRIPT_SYNC_TIMEOUT_MS);
    const resolveIfSynced = (): void => {
      if (!hasUnsentScriptChanges(outbox.operations.getState(), scriptId)) {
        cancelTimeout();
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = outbox.operations.subscribe(resolveIfSynced);
    resolveIfSynced();
  });
}

export function createAnalysisRequest(
  { script, linesBySceneId }: ScriptContent,
  line: Line,
): AnalysisRequest {
  const lineIds = (linesBySceneId.get(line.sceneId) ?? []).map(({ id }) => id);
  const index = lineIds.indexOf(line.id);
  return {
    scriptId: script.id,
    lineId: line.id,
    neighborLineIds: lineIds
      .slice(Math.max(0, index - WINDOW_RADIUS), index + WINDOW_RADIUS + 1)
      .filter(id => id !== line.id),
  };
}

/** Analyses the line once the server has it, and resolves when the result is on the phone. */
export async function runAnalysis(
  session: Session,
  request: AnalysisRequest,
): Promise<void> {
  const { scriptId, lineId } = request;
  await waitForScriptSync(session, scriptId);
  await session.backend.call(analyzeLineCallable, request);
  await session.store.refreshDocuments([
    createPatch(defineAnalyses(session.userId, scriptId), lineId, {}),
  ]);
}

export function saveDiscardedReadings(
  { userId, outbox }: Session,
  scriptId: string,
  lineId: string,
  actions: string[],
): Promise<void> {
  return outbox.enqueue(
    createWriteOperation('Save the readings you discarded', [
      createPatch(defineDiscardedReadings(userId, scriptId), lineId, {
        actions,
      }),
    ]),
  );
}

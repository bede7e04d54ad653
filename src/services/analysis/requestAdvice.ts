import { writeAdviceCallable } from '../../types/advice';
import type { Attempt } from '../../types/attempt';
import type { Session } from '../session/Session';
import {
  createCallOperation,
  createPatch,
  type Operation,
} from '../sync/operations';
import { defineAdvice } from './analysisCollections';

/** Returns the user message of a refused request for this attempt's advice. */
export function findAdviceRefusal(
  operations: readonly Operation[],
  advicePath: string,
  attemptId: string,
): string | null {
  const refused = operations.find(
    ({ refusal, patches }) =>
      refusal !== null &&
      patches.some(({ path, id }) => path === advicePath && id === attemptId),
  );
  return refused?.refusal ?? null;
}

/**
 * Queues a request unless the advice is current, queued or refused. The outbox
 * sends it after the attempt's answers, so an offline test gets it on reconnect.
 */
export async function requestAdvice(
  { userId, store, outbox }: Session,
  scriptId: string,
  { id: attemptId, savedAt }: Pick<Attempt, 'id' | 'savedAt'>,
): Promise<void> {
  const definition = defineAdvice(userId, scriptId);
  const { recordsById } = await store.loadCollection(definition);
  const advisedSavedAt = recordsById.get(attemptId)?.attemptSavedAt ?? 0;
  const refusal = findAdviceRefusal(
    outbox.operations.getState(),
    definition.query.path,
    attemptId,
  );
  if (advisedSavedAt >= savedAt || refusal !== null) {
    return;
  }
  await outbox.enqueue(
    createCallOperation(
      'Get advice on your test',
      writeAdviceCallable,
      { scriptId, attemptId },
      [
        createPatch(definition, attemptId, {
          attemptSavedAt: savedAt,
          items: null,
        }),
      ],
    ),
  );
}

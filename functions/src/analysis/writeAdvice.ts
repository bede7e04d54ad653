import { getAdvicePath, writeAdviceCallable } from '../../../src/types/advice';
import {
  answerSchema,
  attemptSchema,
  getAnswersPath,
  getAttemptsPath,
} from '../../../src/types/attempt';
import { isProAt } from '../../../src/types/plans';
import { getAccessibleScript } from '../scripts/scriptAccess';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { addTimestamp, parseSnapshot } from '../shared/documents';
import { enforceRateLimit } from '../shared/rateLimit';
import { generateAdvice } from './advice/generateAdvice';

export function createWriteAdvice(context: CoreContext): Callable {
  const { firestore, now } = context;
  return createCallable(
    context,
    writeAdviceCallable,
    async ({ scriptId, attemptId }, account) => {
      const userId = account.id;
      if (!isProAt(account, now())) {
        throw createRefusal(
          writeAdviceCallable,
          'pro-required',
          `users/${userId} is not Pro`,
        );
      }
      await enforceRateLimit(context, userId, 'writeAdvice');
      const [scriptSnapshot, attemptSnapshot] = await Promise.all([
        firestore.doc(`scripts/${scriptId}`).get(),
        firestore
          .doc(`${getAttemptsPath(userId, scriptId)}/${attemptId}`)
          .get(),
      ]);
      const script = getAccessibleScript(scriptSnapshot, userId);
      const attempt = parseSnapshot(attemptSnapshot, attemptSchema);
      if (!script || !attempt?.isFinished) {
        throw createRefusal(
          writeAdviceCallable,
          'attempt-unavailable',
          `attemptId ${attemptId} is not a finished attempt on an accessible script`,
        );
      }
      const { docs } = await firestore
        .collection(getAnswersPath(userId, scriptId, attemptId))
        .get();
      const answers = docs.flatMap(
        snapshot => parseSnapshot(snapshot, answerSchema) ?? [],
      );
      await firestore
        .doc(`${getAdvicePath(userId, scriptId)}/${attemptId}`)
        .set(
          addTimestamp({
            attemptSavedAt: attempt.savedAt,
            items: generateAdvice(answers, script.language),
          }),
        );
      return {};
    },
  );
}

import { createWriteAdvice } from '../../functions/src/analysis/writeAdvice';
import { getAdvicePath } from '../../src/types/advice';
import { getAttemptsPath } from '../../src/types/attempt';
import { grantPro } from '../support/plans';
import { admin, invokeCallable, readServerDocument } from '../support/server';
import {
  createAccountDocument,
  createScriptDocument,
} from '../support/troupeServer';

async function createAttempt({ isFinished = true } = {}) {
  const userId = await createAccountDocument();
  const scriptId = await createScriptDocument(userId);
  const reference = admin.firestore.doc(
    `${getAttemptsPath(userId, scriptId)}/first`,
  );
  await reference.set({
    scope: { kind: 'script' },
    label: 'Whole script',
    lineCount: 1,
    answerCount: 1,
    heldCount: 0,
    score: 50,
    isFinished,
    createdAt: 1,
    savedAt: 2,
  });
  await reference.collection('answers').doc('l5').set({
    lineText: 'You always wanted a quiet holiday.',
    cueText: '',
    answerText: 'You always wanted',
    input: 'typed',
    score: 50,
    isOverruled: false,
    previousProgress: null,
    answeredAt: 2,
  });
  return {
    userId,
    writeAdvice: () =>
      invokeCallable(createWriteAdvice(admin), userId, {
        scriptId,
        attemptId: 'first',
      }),
    readAdvice: () =>
      readServerDocument(`${getAdvicePath(userId, scriptId)}/first`),
  };
}

test('Pro gets advice from the stored answers', async () => {
  const { userId, writeAdvice, readAdvice } = await createAttempt();
  await grantPro(userId);

  await writeAdvice();

  expect(await readAdvice()).toMatchObject({
    attemptSavedAt: 2,
    items: [{ kind: 'dropped-ending', lineIds: ['l5'] }],
  });
});

test('Free is refused', async () => {
  const { writeAdvice, readAdvice } = await createAttempt();

  await expect(writeAdvice()).rejects.toMatchObject({
    details: { refusal: 'pro-required' },
  });
  expect(await readAdvice()).toBeUndefined();
});

test('an unfinished attempt is refused', async () => {
  const { userId, writeAdvice } = await createAttempt({ isFinished: false });
  await grantPro(userId);

  await expect(writeAdvice()).rejects.toMatchObject({
    details: { refusal: 'attempt-unavailable' },
  });
});

import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { createAnalyzeLine } from '../../functions/src/analysis/analyzeLine';
import { readLineWindow } from '../../functions/src/analysis/readLineWindow';
import { runAnalysis } from '../../src/services/analysis/analyses';
import { defineAnalyses } from '../../src/services/analysis/analysisCollections';
import { createScript } from '../../src/services/scripts/createScript';
import { getAnalysesPath } from '../../src/types/analysis';
import { grantPro, setQuota } from '../support/plans';
import { SHORT_SCRIPT } from '../support/scripts';
import { admin, invokeCallable, readServerDocument } from '../support/server';
import { createTestUser, uploadTestScript } from '../support/sessions';
import {
  createAccountDocument,
  createScriptDocument,
} from '../support/troupeServer';

const callable = createAnalyzeLine(admin);

let templateRecords;

beforeAll(async () => {
  const scriptId = await uploadTestScript(await createTestUser());
  const snapshots = await Promise.all(
    ['characters', 'lines'].map(name =>
      admin.firestore.collection(`scripts/${scriptId}/${name}`).get(),
    ),
  );
  templateRecords = snapshots.flatMap(({ docs }) => docs);
});

async function copyTemplateScript(ownerId: string) {
  const scriptId = await createScriptDocument(ownerId);
  const batch = admin.firestore.batch();
  for (const record of templateRecords) {
    batch.set(
      admin.firestore.doc(
        `scripts/${scriptId}/${record.ref.parent.id}/${record.id}`,
      ),
      record.data(),
    );
  }
  await batch.commit();
  return scriptId;
}

async function createActor() {
  const userId = await createAccountDocument();
  const scriptId = await copyTemplateScript(userId);
  await admin.firestore
    .doc(`users/${userId}`)
    .update({ firstScriptId: scriptId });
  return {
    userId,
    scriptId,
    /** Resolves to "ok" or to the refusal. */
    analyzeLine: (lineId: string, targetScriptId = scriptId) =>
      invokeCallable(callable, userId, {
        scriptId: targetScriptId,
        neighborLineIds: [],
        lineId,
      }).then(
        () => 'ok',
        error => error.details?.refusal ?? error.message,
      ),
    updateLine: (lineId: string, fields: object) =>
      admin.firestore.doc(`scripts/${scriptId}/lines/${lineId}`).update(fields),
    readUsedCount: async () =>
      (await readServerDocument(`quotas/${userId}`)).freeAnalysesUsed,
  };
}

test('of three concurrent calls for the last analysis, exactly one succeeds', async () => {
  const actor = await createActor();
  await setQuota(actor.userId, { freeAnalysesUsed: 2 });

  const outcomes = await Promise.all(
    ['l2', 'l3', 'l4'].map(lineId => actor.analyzeLine(lineId)),
  );

  expect(countBy(outcomes)).toEqual({ ok: 1, 'analyses-used': 2 });
  expect(await actor.readUsedCount()).toBe(3);
  const stored = await admin.firestore
    .collection(getAnalysesPath(actor.userId, actor.scriptId))
    .get();
  expect(stored.size).toBe(1);
});

test('concurrent calls for one line are charged once', async () => {
  const actor = await createActor();

  const outcomes = await Promise.all(times(2, () => actor.analyzeLine('l3')));

  expect(outcomes).toEqual(['ok', 'ok']);
  expect(await actor.readUsedCount()).toBe(1);
});

test('a retry of the last allowed analysis succeeds', async () => {
  const actor = await createActor();
  await setQuota(actor.userId, { freeAnalysesUsed: 2 });
  await actor.analyzeLine('l3');

  expect(await actor.analyzeLine('l3')).toBe('ok');
});

test('a rewritten line is a new analysis', async () => {
  const actor = await createActor();
  await actor.analyzeLine('l3');
  await actor.updateLine('l3', { text: 'I sold them.' });

  await actor.analyzeLine('l3');

  expect(await actor.readUsedCount()).toBe(2);
});

test('a refused line costs nothing', async () => {
  const actor = await createActor();
  await actor.updateLine('l3', { isDeleted: true });

  expect(await actor.analyzeLine('l1')).toBe('not-spoken');
  expect(await actor.analyzeLine('l3')).toBe('line-unavailable');
  expect(await actor.analyzeLine('l99')).toBe('line-unavailable');
  expect(await actor.readUsedCount()).toBe(0);
});

test('a failure after the charge rolls the charge back', async () => {
  const { userId, scriptId, readUsedCount } = await createActor();
  // The first call dates the ledger; the second dates the analysis, after the charge.
  const now = jest
    .fn(() => {
      throw new Error('clock failure');
    })
    .mockImplementationOnce(Date.now);

  await expect(
    invokeCallable(createAnalyzeLine({ ...admin, now }), userId, {
      scriptId,
      lineId: 'l3',
      neighborLineIds: [],
    }),
  ).rejects.toThrow('clock failure');
  expect(await readUsedCount()).toBe(0);
});

test('Free is refused on a second script', async () => {
  const actor = await createActor();
  const secondScriptId = await copyTemplateScript(actor.userId);

  expect(await actor.analyzeLine('l3', secondScriptId)).toBe(
    'not-first-script',
  );
});

test('Pro analyses any script, up to 25 in a period', async () => {
  const actor = await createActor();
  const secondScriptId = await copyTemplateScript(actor.userId);
  await grantPro(actor.userId);
  await setQuota(actor.userId, { analysesUsed: 24 });

  expect(await actor.analyzeLine('l2', secondScriptId)).toBe('ok');
  expect(await actor.analyzeLine('l3', secondScriptId)).toBe('analyses-used');
});

test("another user's script is unavailable", async () => {
  const [owner, stranger] = await Promise.all([createActor(), createActor()]);
  await grantPro(stranger.userId);

  expect(await stranger.analyzeLine('l3', owner.scriptId)).toBe(
    'line-unavailable',
  );
});

test('the window skips cut lines, and stays inside the scene', async () => {
  const { scriptId, updateLine } = await createActor();
  await updateLine('l4', { isDeleted: true });

  const { before, after } = await readLineWindow(
    admin.firestore.doc(`scripts/${scriptId}`),
    await readServerDocument(`scripts/${scriptId}/lines/l5`),
    ['l6', 'l2', 'l4', 'l1', 'l3', 'l99'],
  );

  expect(before.map(({ speakers }) => speakers)).toEqual([
    ['Ben'],
    ['Ana'],
    [],
  ]);
  expect(after).toEqual([]);
});

test('runAnalysis waits for a script that is still uploading', async () => {
  const session = await createTestUser();
  const scriptId = await createScript(session, SHORT_SCRIPT, ['Ben']);

  await runAnalysis(session, {
    scriptId,
    lineId: 'l3',
    neighborLineIds: ['l2'],
  });

  const { records } = await session.store.loadCollection(
    defineAnalyses(session.userId, scriptId),
  );
  expect(records).toMatchObject([{ id: 'l3' }]);
});

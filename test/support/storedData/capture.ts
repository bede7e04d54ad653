// Writes a sample of the current stored format to the path in argv[2]; see docs/data.md.
import { writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildTroupe } from '../../../dev/headless/buildTroupe';
import {
  openHeadlessSession,
  waitForEmptyOutbox,
} from '../../../dev/headless/headlessSession';
import {
  createMemoryDevices,
  createMemoryStorage,
} from '../../../dev/headless/memoryDevices';
import { createMemoryMediaDevices } from '../../../dev/headless/memoryMedia';
import { postPhoto } from '../../../dev/headless/postPhoto';
import { PROJECT_ID } from '../../../dev/ports';
import { ROUTINES } from '../../../src/constants/routines';
import * as analyses from '../../../src/services/analysis/analyses';
import { requestAdvice } from '../../../src/services/analysis/requestAdvice';
import {
  buyProduct,
  queueRedemption,
} from '../../../src/services/billing/purchases';
import { changeLine } from '../../../src/services/editing/lineChanges';
import { followUser } from '../../../src/services/feed/follows';
import * as safety from '../../../src/services/feed/safety';
import { saveAnswer } from '../../../src/services/learning/attempts';
import { learningModule } from '../../../src/services/learning/learningModule';
import { loadPart } from '../../../src/services/learning/loadPart';
import { refreshTotals } from '../../../src/services/learning/refreshTotals';
import { mediaModule } from '../../../src/services/media/mediaModule';
import { saveNote } from '../../../src/services/notes/notes';
import { setRecordingsShared } from '../../../src/services/recording/recordings';
import { createScript } from '../../../src/services/scripts/createScript';
import { editScript } from '../../../src/services/scripts/editScript';
import { displaySettingsDefinition } from '../../../src/services/settings/displaySettings';
import { JsonStorage } from '../../../src/services/storage/JsonStorage';
import { StoredValue } from '../../../src/services/storage/StoredValue';
import {
  beginTake,
  savePendingTake,
} from '../../../src/services/tape/pendingTake';
import { setRoutineDone } from '../../../src/services/training/routineLogs';
import { getLocalDay } from '../../../src/services/training/trainingDays';
import { createCastingOperation } from '../../../src/services/troupes/castingPublisher';
import { postComment } from '../../../src/services/troupes/comments';
import { markThreadsRead } from '../../../src/services/troupes/commentThreads';
import { dismissNotices } from '../../../src/services/troupes/conflictNotices';
import { troupesModule } from '../../../src/services/troupes/troupesModule';
import { saveCharacterVoice } from '../../../src/services/voices/characterVoices';
import { startCallCallable } from '../../../src/types/call';
import { synthesizeCueCallable } from '../../../src/types/voices';
import { FakeBilling } from '../billing/FakeBilling';
import { dumpProject, filterDump } from '../emulatorDump';
import { createLogin } from '../logins';
import { saveTestRecording } from '../recordings';
import { SHORT_SCRIPT } from '../scripts';
import { TAKE_DETAILS, createTextUri } from '../takes';
import { listCollections, listLocalValues } from './definitions';

function createAccount(displayName, values = new Map()) {
  return openHeadlessSession(createLogin(displayName), {
    isNewAccount: true,
    extraModules: [mediaModule, troupesModule, learningModule],
    devices: {
      ...createMemoryMediaDevices(),
      storage: createMemoryStorage(values),
      videoCamera: {
        fileExtension: 'mov',
        listCachedRecordings: async () => [createTextUri('video')],
        clearCachedRecordings: async () => {},
      },
      videoEditor: { findDurationMs: async () => 10000 },
    },
  });
}

async function saveSoloWork(session, { scriptId }, part, line) {
  await buyProduct(
    session,
    new FakeBilling(createMemoryDevices()),
    'pro_yearly',
  );
  const attempt = {
    id: 'attempt',
    scope: { kind: 'script' },
    label: 'Whole part',
    createdAt: Date.now(),
    lineCount: 1,
    isFinished: true,
  };
  await saveAnswer(session, part, attempt, line, {
    answerText: 'Did you buy them?',
    input: 'typed',
  });
  await refreshTotals(session, await loadPart(session, scriptId));
  await requestAdvice(session, scriptId, { ...attempt, savedAt: Date.now() });
  await analyses.runAnalysis(
    session,
    analyses.createAnalysisRequest(part.content, line),
  );
  await analyses.saveDiscardedReadings(session, scriptId, line.id, ['accuse']);
  await saveNote(session, part.content, line, { note: 'She already knows.' });
  await saveCharacterVoice(
    session,
    scriptId,
    { id: 'c2', name: 'Ben' },
    { voiceType: 'synthetic' },
  );
  await session.backend.call(synthesizeCueCallable, {
    scriptId,
    text: 'No.',
    language: 'en',
    voiceId: 'lowMale',
  });
  await setRoutineDone(session, ROUTINES[0], getLocalDay(Date.now()), true);
  await saveTestRecording(session, scriptId);
  await beginTake(session, { ...TAKE_DETAILS, scriptId });
  await savePendingTake(session);
}

async function saveSharedWork(
  session,
  partner,
  strangerId,
  { scriptId, troupeId },
) {
  await setRecordingsShared(session, scriptId, true);
  await postComment(partner, { troupeId, scriptId, lineId: 'l2' }, 'Slower.');
  await markThreadsRead(session, [
    { id: `${scriptId}_l2`, unreadComments: [{ publishedAt: Date.now() }] },
  ]);
  await dismissNotices(session, [{ id: 'revision' }]);
  await session.backend.call(startCallCallable, { troupeId, peerId: 'peer' });
  await followUser(session, partner.userId, 'Ben');
  await followUser(partner, session.userId, 'Ana');
  await postPhoto(session, new Uint8Array([1]), {
    aspectRatio: 1,
    caption: 'Opening night',
    visibility: 'public',
  });
  const target = { kind: 'profile', profileId: strangerId };
  await safety.sendReport(session, target, 'spam');
  await safety.setHidden(session, [safety.createHide(target)], true);
  await safety.setBlocked(session, strangerId, true);
}

async function captureStoredData(outputPath) {
  const values = new Map();
  const [session, partner, stranger] = await Promise.all([
    createAccount('Ana', values),
    createAccount('Ben'),
    createAccount('Cal'),
  ]);
  const { userId, devices, store, outbox } = session;
  const scriptId = await createScript(session, SHORT_SCRIPT, ['Ana']);
  const sharedScriptId = await createScript(partner, SHORT_SCRIPT, ['Ben']);
  await Promise.all([session, partner].map(waitForEmptyOutbox));
  const { troupeId } = await buildTroupe(session, [partner], { scriptId });
  await buildTroupe(partner, [session], { scriptId: sharedScriptId });
  const ids = { userId, partnerId: partner.userId, scriptId, troupeId };
  const part = await loadPart(session, scriptId);
  const line = part.content.linesById.get('l2');
  const editLine = (editor, text) =>
    editScript(editor, part.content.script, text, [changeLine(line, { text })]);

  await saveSoloWork(session, ids, part, line);
  await editLine(session, 'Have you got the tickets?');
  await saveSharedWork(session, partner, stranger.userId, ids);
  await editLine(partner, 'Where are the tickets?');
  await Promise.all([session, partner].map(waitForEmptyOutbox));
  for (const definition of listCollections(ids)) {
    const collection = store.getCollection(definition);
    collection.retain();
    while (!collection.state.getState().hasSynced) {
      await sleep(20);
    }
  }
  for (const [definition, fields] of listLocalValues(ids)) {
    await session.localValues.getValue(definition).update(fields);
  }
  await new StoredValue(
    new JsonStorage(devices.storage, 'cuelight/device/'),
    displaySettingsDefinition,
  ).update({ theme: 'dark' });

  outbox.stop();
  await createScript(session, SHORT_SCRIPT, ['Ben']);
  await editLine(session, 'The tickets, Ben.');
  await postComment(session, { troupeId, scriptId, lineId: 'l2' }, 'Agreed.');
  await outbox.enqueue(createCastingOperation(userId, scriptId, ['c1']));
  await saveTestRecording(session, scriptId);
  await queueRedemption(session);
  await beginTake(session, { ...TAKE_DETAILS, scriptId });

  const firestore = filterDump(await dumpProject(PROJECT_ID), [
    ...Object.values(ids),
    sharedScriptId,
  ]);
  writeFileSync(
    outputPath,
    `${JSON.stringify({ ids, phone: Object.fromEntries(values), firestore }, null, 1)}\n`,
  );
}

void captureStoredData(process.argv[2]).then(() => process.exit(0));

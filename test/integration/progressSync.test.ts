import { waitForEmptyOutbox } from '../../dev/headless/headlessSession';
import { learningModule } from '../../src/services/learning/learningModule';
import { loadPart } from '../../src/services/learning/loadPart';
import { defineLineProgress } from '../../src/services/learning/progressCollections';
import { refreshTotals } from '../../src/services/learning/refreshTotals';
import { defineRoles } from '../../src/services/scripts/scriptCollections';
import { saveLearnAnswer } from '../support/learning';
import {
  createTestUser,
  openTestSession,
  uploadTestScript,
  waitForAssertion,
} from '../support/sessions';

/** Resolves once the script and the role have downloaded. */
async function openSecondDevice({ login, userId }, scriptId) {
  const session = await openTestSession(login);
  const releaseRoles = session.store
    .getCollection(defineRoles(userId))
    .retain();
  await waitForAssertion(async () =>
    expect(await loadPart(session, scriptId)).not.toBeNull(),
  );
  releaseRoles();
  return session;
}

test('progress merges line by line, and a stale result loses to a newer one', async () => {
  const phone = await createTestUser();
  const scriptId = await uploadTestScript(phone);
  const tablet = await openSecondDevice(phone, scriptId);

  tablet.devices.connectivity.setOnline(false);
  await saveLearnAnswer(tablet, scriptId, 'l2', 'again');
  await saveLearnAnswer(tablet, scriptId, 'l4', 'recalled');
  await saveLearnAnswer(phone, scriptId, 'l7', 'recalled');
  await waitForEmptyOutbox(phone);
  await saveLearnAnswer(phone, scriptId, 'l2', 'recalled');
  await waitForEmptyOutbox(phone);
  tablet.devices.connectivity.setOnline(true);
  await waitForEmptyOutbox(tablet);

  expect(
    await phone.backend.read(defineLineProgress(phone.userId, scriptId).query),
  ).toMatchObject([
    { id: 'l2', isMemorized: true },
    { id: 'l4', isMemorized: true },
    { id: 'l7', isMemorized: true },
  ]);
});

test('a second device downloads progress without opening the script', async () => {
  const phone = await createTestUser();
  const scriptId = await uploadTestScript(phone);
  await saveLearnAnswer(phone, scriptId, 'l2', 'recalled');
  await refreshTotals(phone, await loadPart(phone, scriptId));

  const tablet = await openTestSession(phone.login);
  const stopDownloads = learningModule.start(tablet);

  await waitForAssertion(async () => {
    const { records } = await tablet.store.loadCollection(
      defineLineProgress(tablet.userId, scriptId),
    );
    expect(records).toMatchObject([{ id: 'l2', isMemorized: true }]);
  });
  stopDownloads();
});

test("Library's totals cover the results of both devices without opening the script", async () => {
  const phone = await createTestUser();
  const scriptId = await uploadTestScript(phone);
  const tablet = await openSecondDevice(phone, scriptId);
  await saveLearnAnswer(tablet, scriptId, 'l7', 'recalled');
  await saveLearnAnswer(phone, scriptId, 'l2', 'recalled');
  await saveLearnAnswer(phone, scriptId, 'l4', 'recalled');
  await refreshTotals(phone, await loadPart(phone, scriptId));

  const stopDownloads = learningModule.start(tablet);

  await waitForAssertion(async () => {
    const { summary } = await loadPart(tablet, scriptId);
    expect(summary.totals?.memorizedPercent).toBe(100);
  });
  await waitForEmptyOutbox(phone);
  await waitForEmptyOutbox(tablet);
  stopDownloads();
});

test('totals that a crash left unsaved are stored at the next start', async () => {
  const phone = await createTestUser();
  const scriptId = await uploadTestScript(phone);
  await saveLearnAnswer(phone, scriptId, 'l2', 'recalled');

  const stopDownloads = learningModule.start(phone);

  await waitForAssertion(async () => {
    const { summary } = await loadPart(phone, scriptId);
    expect(summary.totals?.memorizedPercent).toBe(25);
  });
  await waitForEmptyOutbox(phone);
  stopDownloads();
});

import { randomUUID } from 'node:crypto';
import { waitForEmptyOutbox } from '../../dev/headless/headlessSession';
import { createMemoryStorage } from '../../dev/headless/memoryDevices';
import { createMemoryMediaDevices } from '../../dev/headless/memoryMedia';
import { PROJECT_ID } from '../../dev/ports';
import { billingModule } from '../../src/services/billing/billingModule';
import { mediaModule } from '../../src/services/media/mediaModule';
import { troupesModule } from '../../src/services/troupes/troupesModule';
import { restoreDump } from '../support/emulatorDump';
import { createLogin } from '../support/logins';
import { admin, readServerDocument } from '../support/server';
import { openTestSession } from '../support/sessions';
import sample from '../unit/storage/fixtures/storedDataV1.json';

/** Changes the ids, so that the test can run again on the same emulators. */
function copySample() {
  const suffix = randomUUID().slice(-12);
  return JSON.stringify(sample)
    .replace(/(?<=-[\da-f]{4}-)[\da-f]{12}/g, suffix)
    .replaceAll(sample.ids.userId, `ana${suffix}`)
    .replaceAll(sample.ids.partnerId, `ben${suffix}`);
}

test("today's server accepts every pending operation of the version 1 sample", async () => {
  const text = copySample();
  const { ids, phone, firestore } = JSON.parse(text);
  const login = createLogin();
  await admin.auth.createUser({ ...login, uid: ids.userId });
  await restoreDump(PROJECT_ID, firestore);
  const media = createMemoryMediaDevices();
  for (const key of text.match(/\w+\/recordings\/[\w.-]+\.m4a/g)) {
    await media.openFileStore(ids.userId).writeBytes(key, new Uint8Array([1]));
  }

  await waitForEmptyOutbox(
    await openTestSession(login, {
      devices: {
        ...media,
        storage: createMemoryStorage(new Map(Object.entries(phone))),
      },
      extraModules: [mediaModule, troupesModule, billingModule],
    }),
  );

  expect(
    await readServerDocument(`scripts/${ids.scriptId}/lines/l2`),
  ).toMatchObject({ text: 'The tickets, Ben.' });
});

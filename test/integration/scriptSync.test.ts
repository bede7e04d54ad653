import { waitForEmptyOutbox } from '../../dev/headless/headlessSession';
import {
  createManualConnectivity,
  createMemoryStorage,
} from '../../dev/headless/memoryDevices';
import { createScript } from '../../src/services/scripts/createScript';
import {
  deleteScript,
  renameScript,
} from '../../src/services/scripts/editScript';
import { defineScriptContent } from '../../src/services/scripts/scriptCollections';
import { loadScriptContent } from '../../src/services/scripts/scriptContent';
import { SHORT_SCRIPT, generateScript } from '../support/scripts';
import { readServerDocument } from '../support/server';
import {
  createTestUser,
  openTestSession,
  uploadTestScript,
  waitForAssertion,
} from '../support/sessions';

async function readLineTexts(session, scriptId) {
  return (await loadScriptContent(session, scriptId))?.lines.map(
    line => line.text,
  );
}

test('a second device downloads a script without opening it', async () => {
  const firstDevice = await createTestUser();
  const scriptId = await uploadTestScript(firstDevice);
  const expected = SHORT_SCRIPT.scenes.flatMap(scene =>
    scene.lines.map(line => line.text),
  );

  const secondDevice = await openTestSession(firstDevice.login);

  await waitForAssertion(async () =>
    expect(await readLineTexts(secondDevice, scriptId)).toEqual(expected),
  );
});

test("a deletion erases the second device's stored lines", async () => {
  const firstDevice = await createTestUser();
  const scriptId = await uploadTestScript(firstDevice);
  const storedValues = new Map();
  await openTestSession(firstDevice.login, {
    devices: { storage: createMemoryStorage(storedValues) },
  });
  await waitForAssertion(() =>
    expect([...storedValues.values()].join()).toContain('tickets'),
  );

  await deleteScript(
    firstDevice,
    (await loadScriptContent(firstDevice, scriptId)).script,
  );

  await waitForAssertion(() =>
    expect([...storedValues.values()].join()).not.toContain('tickets'),
  );
});

test('an import and a rename made offline are sent after a restart', async () => {
  const storage = createMemoryStorage();
  const connectivity = createManualConnectivity();
  const firstRun = await createTestUser({ devices: { storage, connectivity } });
  connectivity.setOnline(false);
  const scriptId = await createScript(firstRun, SHORT_SCRIPT, []);
  await renameScript(
    firstRun,
    (await loadScriptContent(firstRun, scriptId)).script,
    'The Late Ferry',
  );
  firstRun.close();

  await waitForEmptyOutbox(
    await openTestSession(firstRun.login, { devices: { storage } }),
  );

  expect(await readServerDocument(`scripts/${scriptId}`)).toMatchObject({
    title: 'The Late Ferry',
    isUploaded: true,
  });
});

test('reopening an unchanged script downloads no document', async () => {
  const session = await createTestUser();
  const scriptId = await uploadTestScript(session, generateScript(200));
  const downloadCounts = [];
  const listen = session.backend.listen.bind(session.backend);
  session.backend.listen = (query, onSnapshot, onError) =>
    listen(
      query,
      snapshot => {
        downloadCounts.push(snapshot.changed.length);
        onSnapshot(snapshot);
      },
      onError,
    );

  Object.values(defineScriptContent(scriptId)).forEach(definition =>
    session.store.getCollection(definition).retain(),
  );

  await waitForAssertion(() => expect(downloadCounts).toEqual([0, 0, 0]));
});

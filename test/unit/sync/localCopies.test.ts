import { mediaModule } from '../../../src/services/media/mediaModule';
import { getFileStore } from '../../../src/services/media/mediaStores';
import { defineRecordings } from '../../../src/services/recording/recordingCollections';
import { deleteScript } from '../../../src/services/scripts/editScript';
import { defineScriptContent } from '../../../src/services/scripts/scriptCollections';
import { TransientError } from '../../../src/types/errors';
import { saveTestRecording } from '../../support/recordings';
import { startSyncPhone } from './syncPhone';

const IMPORTED_TEXT = 'Did you bring the tickets?';

let phone;

beforeEach(async () => {
  phone = await startSyncPhone();
});

function replaceStoredText(text, replacement) {
  phone.values.forEach((value, key) =>
    phone.values.set(key, value.replace(text, replacement)),
  );
}

test('a stored line that fails its schema is downloaded again', async () => {
  const scriptId = await phone.importScript();
  replaceStoredText(`"${IMPORTED_TEXT}"`, '7');
  await phone.restart();

  phone.session.store
    .getCollection(defineScriptContent(scriptId).lines)
    .retain();
  await phone.advanceSeconds(0);

  expect(await phone.readLocalLine(scriptId)).toBe(IMPORTED_TEXT);
});

test('a stored script that fails its schema is downloaded again', async () => {
  const scriptId = await phone.importScript();
  replaceStoredText('"The Ferry"', '7');

  await phone.restart();

  expect(await phone.readLocalLine(scriptId)).toBe(IMPORTED_TEXT);
});

test('a stored recording that fails its schema keeps its audio', async () => {
  const scriptId = await phone.importScript();
  phone.session.store.getCollection(defineRecordings(scriptId, 'ana')).retain();
  await saveTestRecording(phone.session, scriptId);
  await phone.advanceSeconds(0);
  replaceStoredText('"durationMs":2000', '"durationMs":null');

  await phone.restart([mediaModule]);

  expect(await getFileStore(phone.session).listFiles('')).toHaveLength(1);
});

test('a row that the database cannot read does not hide the other operations', async () => {
  jest
    .spyOn(phone.backend, 'write')
    .mockRejectedValue(new TransientError('offline'));
  const scriptId = await phone.importScript();
  const { storage } = phone.devices;
  const { getMany } = storage;
  storage.getMany = keys =>
    keys.some(key => key.endsWith('outbox/2'))
      ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
      : getMany(keys);

  await phone.restart();

  expect(await phone.readLocalLine(scriptId)).toBe(IMPORTED_TEXT);
});

test('a script imported and deleted offline leaves no content on the phone', async () => {
  const writeSpy = jest
    .spyOn(phone.backend, 'write')
    .mockRejectedValue(new TransientError('offline'));
  const scriptId = await phone.importScript();
  await deleteScript(phone.session, { id: scriptId, title: 'The Ferry' });

  writeSpy.mockRestore();
  await phone.advanceSeconds(1);
  await phone.restart();

  expect(
    [...phone.values.keys()].filter(key => key.includes(scriptId)),
  ).toEqual([]);
});

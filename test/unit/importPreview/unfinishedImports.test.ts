import { createMemoryMediaDevices } from '../../../dev/headless/memoryMedia';
import { createMemoryDevices } from '../../../dev/headless/memoryDevices';
import { createPreview } from '../../../src/importing/preview/importPreview';
import {
  getPreviewKey,
  listImportFiles,
} from '../../../src/services/importing/importFiles';
import {
  discardPagePhotos,
  loadPagePhotos,
  savePagePhotos,
  storePhoto,
} from '../../../src/services/importing/pagePhotos';
import {
  discardUnfinishedImport,
  loadUnfinishedImport,
  releaseImportedPhotos,
  saveUnfinishedImport,
} from '../../../src/services/importing/unfinishedImports';
import { getFileStore } from '../../../src/services/media/mediaStores';
import { openSession } from '../../../src/services/session/openSession';
import { SHORT_SCRIPT } from '../../support/scripts';

const PREVIEW = createPreview(SHORT_SCRIPT);
let devices;
let session;

async function restartSession() {
  session?.close();
  session = await openSession({
    userId: 'owner',
    devices,
    backend: null,
    modules: [],
  });
}

function createTemporaryUri(text) {
  return URL.createObjectURL(new Blob([text]));
}

function readTexts(uris) {
  return Promise.all(uris.map(async uri => (await fetch(uri)).text()));
}

function saveImport(originalUris, preview = PREVIEW) {
  return saveUnfinishedImport(
    session,
    { id: 'first' },
    { preview, originalUris },
  );
}

async function addPhotos(texts) {
  const photos = await Promise.all(
    texts.map(text => storePhoto(session, createTemporaryUri(text))),
  );
  await savePagePhotos(session, photos);
  return photos.map(({ uri }) => uri);
}

beforeEach(async () => {
  devices = { ...createMemoryDevices(), ...createMemoryMediaDevices() };
  await restartSession();
});

test('the last of several overlapping saves survives a restart', async () => {
  const corrected = {
    ...PREVIEW,
    roleNames: ['Ben'],
    excludedSceneIndexes: [1],
  };
  await Promise.all([
    saveImport([createTemporaryUri('pdf')]),
    saveImport([], corrected),
  ]);
  await restartSession();

  expect((await loadUnfinishedImport(session, 'first')).preview).toEqual(
    corrected,
  );
});

test('the original outlives its temporary file', async () => {
  const uri = createTemporaryUri('pdf');
  await saveImport([uri]);
  URL.revokeObjectURL(uri);

  const { originalUris } = await loadUnfinishedImport(session, 'first');
  expect(await readTexts(originalUris)).toEqual(['pdf']);
});

test('photos survive a restart in their order', async () => {
  await addPhotos(['one', 'two']);
  await restartSession();

  const photos = await loadPagePhotos(session);
  expect(await readTexts(photos.map(({ uri }) => uri))).toEqual(['one', 'two']);
});

test('discarding during a save leaves no file', async () => {
  await Promise.all([
    saveImport([createTemporaryUri('pdf')]),
    discardUnfinishedImport(session, 'first'),
  ]);

  expect(await listImportFiles(session)).toEqual([]);
});

test('discarding a preview keeps its photos on the Photos screen', async () => {
  await saveImport(await addPhotos(['one']));
  await discardUnfinishedImport(session, 'first');

  expect(await loadPagePhotos(session)).toHaveLength(1);
});

test('discarding the photos keeps the originals of an unfinished import', async () => {
  await saveImport(await addPhotos(['one']));
  await discardPagePhotos(session);

  const { originalUris } = await loadUnfinishedImport(session, 'first');
  expect(await readTexts(originalUris)).toEqual(['one']);
});

test('a finished photo import leaves no file', async () => {
  await saveImport(await addPhotos(['one']));
  await releaseImportedPhotos(session, 'first');
  await discardUnfinishedImport(session, 'first');

  expect(await listImportFiles(session)).toEqual([]);
});

test('a corrupt preview file is refused with its cause', async () => {
  await saveImport([]);
  await getFileStore(session).writeText(
    getPreviewKey(session, 'first'),
    '{"pre',
  );

  await expect(loadUnfinishedImport(session, 'first')).rejects.toMatchObject({
    code: 'import-snapshot-corrupt',
  });
});

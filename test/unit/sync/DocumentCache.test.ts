import { createMemoryStorage } from '../../../dev/headless/memoryDevices';
import { JsonStorage } from '../../../src/services/storage/JsonStorage';
import { DocumentCache } from '../../../src/services/sync/DocumentCache';

const DOCUMENTS = Array.from({ length: 1000 }, (_, index) => ({
  id: `d${index}`,
  text: 'original',
  updatedAt: 10,
}));

async function loadCache(storage) {
  const cache = new DocumentCache(new JsonStorage(storage, ''));
  await cache.loaded;
  return cache;
}

async function createFilledCache(storage = createMemoryStorage()) {
  const cache = await loadCache(storage);
  await cache.applyChanges(DOCUMENTS, { cursor: 10 });
  return cache;
}

test('one changed document rewrites one page', async () => {
  const storage = createMemoryStorage();
  const cache = await createFilledCache(storage);
  const setMany = jest.spyOn(storage, 'setMany');

  await cache.applyChanges([{ id: 'd500', text: 'edited', updatedAt: 11 }]);

  expect(
    setMany.mock.calls.flatMap(([entries]) => entries.map(([key]) => key)),
  ).toEqual(['page-2', 'index']);
});

test('an older version never replaces a newer one', async () => {
  const cache = await createFilledCache();

  await cache.applyChanges([{ id: 'd0', text: 'stale', updatedAt: 9 }]);

  expect(cache.getDocument('d0').text).toBe('original');
});

test('a corrupt page resets the cursor and keeps the other pages', async () => {
  const storage = createMemoryStorage();
  await createFilledCache(storage);
  await storage.setMany([['page-1', 'not json']]);

  const cache = await loadCache(storage);

  expect(cache.cursor).toBeNull();
  expect(cache.listDocuments()).toHaveLength(800);
});

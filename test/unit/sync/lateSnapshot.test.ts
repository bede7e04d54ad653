import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createMemoryDevices } from '../../../dev/headless/memoryDevices';
import { defineProfileCollection } from '../../../src/services/account/accountRecords';
import { openSession } from '../../../src/services/session/openSession';

const PROFILE = {
  id: 'ana',
  displayName: 'Ana',
  searchName: 'ana',
  avatarKey: null,
  updatedAt: 1,
};

test.each([
  ['keeps a document that the listener never reported', [], 1],
  ['removes a document that the listener reported', [PROFILE], 0],
])('a "missing" snapshot %s', async (_, firstDocuments, expectedCount) => {
  const backend = { listen: jest.fn() };
  const { store } = await openSession({
    userId: 'ana',
    devices: createMemoryDevices(),
    backend,
    modules: [],
  });
  const definition = defineProfileCollection('ana');
  store.getCollection(definition).retain();
  await yieldToEventLoop();
  const [, onSnapshot] = backend.listen.mock.lastCall;
  onSnapshot({ changed: firstDocuments, getAll: () => firstDocuments });
  await (await store.loadCache(definition.key)).applyChanges([PROFILE]);

  onSnapshot({ changed: [], getAll: () => [] });

  expect((await store.loadCollection(definition)).records).toHaveLength(
    expectedCount,
  );
});

import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createMemoryStorage } from '../../../dev/headless/memoryDevices';
import { JsonStorage } from '../../../src/services/storage/JsonStorage';
import { Outbox } from '../../../src/services/sync/Outbox';
import { AppError, TransientError } from '../../../src/types/errors';

const stoppedClock = { now: () => 0, schedule: () => () => {} };

async function loadOutbox(storage = createMemoryStorage()) {
  const outbox = new Outbox(new JsonStorage(storage, ''), stoppedClock);
  await outbox.load();
  return outbox;
}

function createOperation(summary, queue?) {
  return { type: 'write', summary, payload: null, patches: [], queue };
}

function listSummaries(outbox) {
  return outbox.operations.getState().map(({ summary }) => summary);
}

async function sendAllExcept(outbox, failingSummary, error) {
  outbox.start(async ({ summary }) => {
    if (summary === failingSummary) {
      throw error;
    }
  });
  await yieldToEventLoop();
}

test('a refused operation is kept and does not block the next', async () => {
  const outbox = await loadOutbox();
  await outbox.enqueue(createOperation('first'), createOperation('second'));

  await sendAllExcept(
    outbox,
    'first',
    new AppError('not-owner', 'refused', 'Not yours.'),
  );

  expect(outbox.operations.getState()).toMatchObject([
    { summary: 'first', refusal: 'Not yours.' },
  ]);
});

test('a transient failure blocks only its own queue', async () => {
  const outbox = await loadOutbox();
  await outbox.enqueue(
    createOperation('upload 1', 'media'),
    createOperation('upload 2', 'media'),
    createOperation('edit'),
  );

  await sendAllExcept(outbox, 'upload 1', new TransientError('timeout'));

  expect(listSummaries(outbox)).toEqual(['upload 1', 'upload 2']);
});

test('a full disk rejects the operation with a user message', async () => {
  const outbox = await loadOutbox({
    ...createMemoryStorage(),
    setMany: () => Promise.reject(new Error('SQLITE_FULL')),
  });

  await expect(outbox.enqueue(createOperation('edit'))).rejects.toMatchObject({
    userMessage: expect.stringContaining('Free up some space'),
  });
  expect(listSummaries(outbox)).toEqual([]);
});

test('a corrupt entry is reported, and the others load', async () => {
  const storage = createMemoryStorage();
  await (
    await loadOutbox(storage)
  ).enqueue(createOperation('first'), createOperation('second'));
  await storage.setMany([['1', '{"formatVer']]);

  expect((await loadOutbox(storage)).operations.getState()).toMatchObject([
    { refusal: expect.stringContaining('damaged') },
    { summary: 'second', refusal: null },
  ]);
});

test('an operation removed in flight is not stored again by its refusal', async () => {
  const storage = createMemoryStorage();
  const outbox = await loadOutbox(storage);
  await outbox.enqueue(createOperation('upload'));

  outbox.start(async operation => {
    await outbox.remove(operation);
    throw new AppError('media-missing', 'refused', 'No file.');
  });
  await yieldToEventLoop();

  expect(listSummaries(await loadOutbox(storage))).toEqual([]);
});

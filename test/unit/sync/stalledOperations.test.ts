import { ensureAccount } from '../../../src/services/account/accountRecords';
import { runAnalysis } from '../../../src/services/analysis/analyses';
import { deleteScript } from '../../../src/services/scripts/editScript';
import { updateRole } from '../../../src/services/scripts/roles';
import { defineRoles } from '../../../src/services/scripts/scriptCollections';
import { STALL_RETRY_DELAY_MS } from '../../../src/services/sync/Outbox';
import {
  AppError,
  ServerError,
  TransientError,
} from '../../../src/types/errors';
import { generateScript } from '../../support/scripts';
import { startSyncPhone } from './syncPhone';

const IMPORTED_TEXT = 'Did you bring the tickets?';
const STALL_SECONDS = 10;
const RETRY_SECONDS = STALL_RETRY_DELAY_MS / 1000;

let phone;

beforeEach(async () => {
  phone = await startSyncPhone();
});

describe('an edit on which the server keeps failing', () => {
  let scriptId;
  let callSpy;

  beforeEach(async () => {
    scriptId = await phone.importScript();
    const call = phone.backend.call.bind(phone.backend);
    callSpy = jest
      .spyOn(phone.backend, 'call')
      .mockImplementation((definition, request) =>
        request.changes?.[0].fields.text === 'First'
          ? Promise.reject(new ServerError('INTERNAL'))
          : call(definition, request),
      );
    await phone.editLine(scriptId, 'First');
    await phone.editLine(scriptId, 'Second');
    await phone.advanceSeconds(STALL_SECONDS);
  });

  test('does not block another script', async () => {
    expect(await phone.readServerLine(await phone.importScript())).toBe(
      IMPORTED_TEXT,
    );
  });

  test('is reported, and holds back the later edit', () => {
    expect(phone.listOperations()).toMatchObject([
      { summary: 'First', stallReason: expect.stringContaining('problem') },
      { summary: 'Second', refusal: null },
    ]);
  });

  test('is sent in order when the server recovers', async () => {
    callSpy.mockRestore();
    await phone.advanceSeconds(RETRY_SECONDS);

    expect(phone.listOperations()).toEqual([]);
    expect(await phone.readServerLine(scriptId)).toBe('Second');
  });

  test('releases the later edit when it is discarded', async () => {
    await phone.session.outbox.remove(phone.listOperations()[0]);
    await phone.advanceSeconds(0);

    expect(await phone.readServerLine(scriptId)).toBe('Second');
  });

  test('does not block the deletion of its script', async () => {
    await deleteScript(phone.session, { id: scriptId, title: 'The Ferry' });
    await phone.advanceSeconds(0);

    expect(await phone.backend.read({ path: 'scripts' })).toMatchObject([
      { isDeleted: true },
    ]);
  });

  test('makes an analysis time out', async () => {
    const outcome = runAnalysis(phone.session, {
      scriptId,
      lineId: 'l2',
    }).catch(error => error);
    await phone.advanceSeconds(60);

    expect(await outcome).toBeInstanceOf(TransientError);
  });
});

describe('a script whose upload is refused', () => {
  let scriptId;
  let writeSpy;

  beforeEach(async () => {
    writeSpy = jest
      .spyOn(phone.backend, 'write')
      .mockRejectedValue(
        new AppError('permission-denied', 'denied', 'No access.'),
      );
    scriptId = await phone.importScript();
    await phone.advanceSeconds(STALL_SECONDS);
    await phone.editLine(scriptId, 'Edited');
  });

  test('stays on the phone with its edits', async () => {
    await phone.restart();

    expect(await phone.readLocalLine(scriptId)).toBe('Edited');
  });

  test('is uploaded with its edits on "Try again"', async () => {
    writeSpy.mockRestore();
    await phone.session.outbox.resubmit(phone.listOperations()[0]);
    await phone.advanceSeconds(0);

    expect(await phone.readServerLine(scriptId)).toBe('Edited');
  });
});

describe('an operation of an unknown type', () => {
  beforeEach(async () => {
    await phone.session.outbox.enqueue({
      type: 'future',
      summary: 'Future',
      payload: null,
      patches: [],
    });
    await phone.advanceSeconds(STALL_SECONDS);
  });

  test('asks for an update, and blocks nothing else', async () => {
    await phone.importScript();

    expect(phone.listOperations()).toMatchObject([
      { stallReason: expect.stringContaining('Update the app') },
    ]);
  });

  test('is sent by a release that knows the type', async () => {
    const future = jest.fn(async () => {});

    await phone.restart([{ operationHandlers: { future } }]);

    expect(future).toHaveBeenCalledTimes(1);
  });
});

test('no write is sent ahead of a stalled account creation', async () => {
  jest
    .spyOn(phone.backend, 'call')
    .mockRejectedValue(new ServerError('INTERNAL'));
  await ensureAccount(phone.session, 'Ana');
  const scriptId = await phone.importScript();

  await phone.advanceSeconds(STALL_SECONDS);

  expect(await phone.readServerLine(scriptId)).toBeUndefined();
});

test('a resumed upload writes no line twice', async () => {
  jest
    .spyOn(phone.backend, 'call')
    .mockRejectedValueOnce(new TransientError('timeout'));
  const writeSpy = jest.spyOn(phone.backend, 'write');

  await phone.importScript(generateScript(400));
  await phone.advanceSeconds(1);

  const writes = writeSpy.mock.calls.flat(2);
  expect(phone.listOperations()).toEqual([]);
  expect(writes.filter(({ path }) => path.endsWith('/lines'))).toHaveLength(
    400,
  );
});

test('reading 190 scenes offline queues one write', async () => {
  const script = { id: await phone.importScript(), title: 'The Ferry' };
  jest
    .spyOn(phone.backend, 'write')
    .mockRejectedValue(new TransientError('offline'));

  for (let index = 1; index <= 190; index++) {
    await updateRole(phone.session, script, { lastSceneId: `s${index}` });
  }
  await phone.restart();

  expect(phone.listOperations()).toMatchObject([
    { patches: [{ fields: { lastSceneId: 's190' } }] },
  ]);
});

test("a snapshot resets a listener's backoff", async () => {
  const listenSpy = jest
    .spyOn(phone.backend, 'listen')
    .mockReturnValue(() => {});
  phone.session.store.getCollection(defineRoles('ana')).retain();
  await phone.advanceSeconds(0);

  for (let failureCount = 0; failureCount < 8; failureCount++) {
    const [, onSnapshot, onError] = listenSpy.mock.lastCall;
    onSnapshot({ changed: [], getAll: () => [] });
    onError(new TransientError('stream closed'));
    await phone.advanceSeconds(1);
  }

  expect(listenSpy).toHaveBeenCalledTimes(9);
});

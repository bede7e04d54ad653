import times from 'lodash/times';
import { followUser } from '../../../src/services/feed/follows';
import { setBlocked } from '../../../src/services/feed/safety';
import { editScript } from '../../../src/services/scripts/editScript';
import { STALL_RETRY_DELAY_MS } from '../../../src/services/sync/Outbox';
import { AppError } from '../../../src/types/errors';
import { SCRIPT_LIMITS } from '../../../src/types/script';
import { startSyncPhone } from './syncPhone';

const DENIAL = new AppError('permission-denied', 'denied', 'No access.');

let phone, writeSpy, callSpy;

function denyFollows() {
  const write = phone.backend.write.bind(phone.backend);
  writeSpy = jest
    .spyOn(phone.backend, 'write')
    .mockImplementation(writes =>
      writes[0].path === 'follows' ? Promise.reject(DENIAL) : write(writes),
    );
}

beforeEach(async () => {
  phone = await startSyncPhone();
  callSpy = jest.spyOn(phone.backend, 'call').mockResolvedValue({});
  denyFollows();
});

describe('a burst of follows past the rate limit', () => {
  beforeEach(async () => {
    callSpy.mockRejectedValue(new AppError('rate-limited', 'limited', 'Wait.'));
    await Promise.all(
      times(20, index => followUser(phone.session, `user${index}`, 'Ben')),
    );
  });

  test('does not delay a block', async () => {
    await setBlocked(phone.session, 'cal', true);
    await phone.advanceSeconds(0);

    expect(await phone.backend.read({ path: 'blocks' })).toHaveLength(1);
  });

  test('is sent in full after the window', async () => {
    await phone.advanceSeconds(0);
    writeSpy.mockRestore();
    await phone.advanceSeconds(STALL_RETRY_DELAY_MS / 1000);

    expect(await phone.backend.read({ path: 'follows' })).toHaveLength(20);
  });
});

test('a follow that is denied just before its window ends is sent', async () => {
  callSpy.mockImplementation(async () => writeSpy.mockRestore());
  await followUser(phone.session, 'ben', 'Ben');
  await phone.advanceSeconds(0);

  expect(await phone.backend.read({ path: 'follows' })).toHaveLength(1);
});

test('a follow that is denied within the limit is refused', async () => {
  await followUser(phone.session, 'ben', 'Ben');
  await phone.advanceSeconds(0);

  expect(phone.listOperations()).toMatchObject([{ refusal: 'No access.' }]);
});

test("three copies of an edit of the longest lines fit in Firestore's 10 MiB commit", async () => {
  const text = '語'.repeat(SCRIPT_LIMITS.lineTextLength);
  await editScript(
    phone.session,
    { id: 'play', ownerId: 'ana' },
    'New draft',
    times(100, index => ({
      target: 'lines',
      id: `l${index}`,
      baseVersion: 1,
      fields: { text },
    })),
  );
  await phone.advanceSeconds(0);

  const [, request] = callSpy.mock.calls[0];
  expect(3 * Buffer.byteLength(JSON.stringify(request))).toBeLessThan(
    10 * 2 ** 20,
  );
});

import { createMemoryDevices } from '../../../dev/headless/memoryDevices';
import { SessionManager } from '../../../src/services/session/SessionManager';
import { JsonStorage } from '../../../src/services/storage/JsonStorage';

function waitForSettledState({ state }) {
  return new Promise(resolve =>
    state.subscribe(
      current => current.status !== 'loading' && resolve(current),
    ),
  );
}

test('a session that failed to open opens on a retry', async () => {
  const devices = createMemoryDevices();
  const deviceStorage = new JsonStorage(devices.storage, 'device/');
  await deviceStorage.write('lastUserId', 'ana');
  jest
    .spyOn(devices.storage, 'listKeys')
    .mockRejectedValueOnce(new Error('I/O error'));
  const sessions = new SessionManager({
    auth: { subscribe: jest.fn() },
    devices,
    deviceStorage,
    modules: [],
    createBackend: () => ({}),
  });
  expect(await waitForSettledState(sessions)).toMatchObject({
    status: 'failed',
  });

  sessions.retryFailedTransition();

  expect(await waitForSettledState(sessions)).toMatchObject({
    status: 'signedIn',
  });
});

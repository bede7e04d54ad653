import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { createEmulatorClient } from '../../dev/emulators';
import { createMemoryDevices } from '../../dev/headless/memoryDevices';
import { createMemoryMediaDevices } from '../../dev/headless/memoryMedia';
import { checkAccountDeletion } from '../../src/services/account/checkAccountDeletion';
import { createServices } from '../../src/services/createServices';
import {
  getAccountStorage,
  listStoredUserIds,
} from '../../src/services/session/openSession';
import { deleteAccountCallable } from '../../src/types/accountData';
import { admin } from '../support/server';
import { createTestUser, waitForAssertion } from '../support/sessions';

const firebase = createEmulatorClient(inMemoryPersistence, randomUUID());
afterAll(() => deleteApp(firebase.auth.app));

test('a phone that reconnects after a deletion erases only that account', async () => {
  const [keptUser, deletedUser] = await Promise.all([
    createTestUser(),
    createTestUser(),
  ]);
  const devices = createMemoryDevices(createMemoryMediaDevices());
  for (const { userId } of [keptUser, deletedUser]) {
    await getAccountStorage(devices, userId).write('local/draft', 'unsent');
  }
  devices.connectivity.setOnline(false);
  createServices(firebase, devices);
  await deletedUser.backend.call(deleteAccountCallable, {
    keepsSharedScripts: true,
  });

  devices.connectivity.setOnline(true);

  await waitForAssertion(async () =>
    expect(await listStoredUserIds(devices)).toEqual([keptUser.userId]),
  );
});

test('a disabled login with a changed password is not reported as deleted', async () => {
  const { userId } = await createTestUser();
  await admin.auth.updateUser(userId, {
    password: 'another password',
    disabled: true,
  });
  expect(await checkAccountDeletion(firebase.functions, userId)).toBe(false);
});

test('an account that the project never had is not reported as deleted', async () => {
  expect(await checkAccountDeletion(firebase.functions, 'unknown')).toBe(false);
});

import { setTimeout as sleep } from 'node:timers/promises';
import {
  openHeadlessSession,
  waitForEmptyOutbox,
  type HeadlessOptions,
  type HeadlessSession,
  type Login,
} from '../../dev/headless/headlessSession';
import { createScript } from '../../src/services/scripts/createScript';
import { createLogin } from './logins';
import { SHORT_SCRIPT } from './scripts';

const openSessions: HeadlessSession[] = [];

afterAll(() => Promise.all(openSessions.map(session => session.dispose())));

/** Signs in on a new simulated phone. */
export async function openTestSession(login: Login, options?: HeadlessOptions) {
  const session = await openHeadlessSession(login, options);
  openSessions.push(session);
  return Object.assign(session, { login });
}

export function createTestUser(
  options: HeadlessOptions & { displayName?: string } = {},
) {
  return openTestSession(createLogin(options.displayName), {
    ...options,
    isNewAccount: true,
  });
}

export async function uploadTestScript(
  session: HeadlessSession,
  script = SHORT_SCRIPT,
  roleNames = ['Ana'],
) {
  const scriptId = await createScript(session, script, roleNames);
  await waitForEmptyOutbox(session);
  return scriptId;
}

/** Repeats `assertion` until it passes, and rethrows its failure after `timeoutMs`. */
export async function waitForAssertion(
  assertion: () => unknown,
  timeoutMs = 30000,
) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(50);
    }
  }
}

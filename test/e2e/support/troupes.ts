import type { Page } from '@playwright/test';
import { buildTroupe } from '../../../dev/headless/buildTroupe';
import {
  openHeadlessSession,
  type Login,
} from '../../../dev/headless/headlessSession';
import { SHORT_SCRIPT } from '../../support/scripts';
import {
  addScript,
  getButton,
  openDestination,
  startAsNewUser,
  waitForSync,
} from './app';

export const TROUPE_NAME = 'Tuesday Players';

/**
 * Signs up one user a page, keyed by display name, and puts them in one troupe.
 * The first owns it and shares `script`, in which they play Ana. Every page ends on Library.
 */
export async function startAsTroupe(
  pagesByName: Record<string, Page>,
  script = SHORT_SCRIPT,
) {
  const users: (Login & { userId: string })[] = await Promise.all(
    Object.entries(pagesByName).map(([name, page]) =>
      startAsNewUser(page, name),
    ),
  );
  const pages = Object.values(pagesByName);
  const scriptId = await addScript(pages[0], script, ['Ana']);
  await Promise.all(pages.map(waitForSync));

  const sessions = await Promise.all(
    users.map(user => openHeadlessSession(user)),
  );
  const troupe = await buildTroupe(sessions[0], sessions.slice(1), {
    name: TROUPE_NAME,
    scriptId,
  });
  await Promise.all(sessions.map(session => session.dispose()));
  return { ...troupe, scriptId, users };
}

export async function openTroupe(page: Page) {
  await openDestination(page, 'Troupes');
  await getButton(page, new RegExp(`^${TROUPE_NAME},`)).click();
}

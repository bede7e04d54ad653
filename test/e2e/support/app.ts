import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ParsedScript } from '../../../src/types/parsedScript';
import { createLogin } from '../../support/logins';
import { SHORT_SCRIPT } from '../../support/scripts';

export { expect };

const LISTENER_REMOVAL_TIMEOUT_MS = 3000;

/** Keeps later tests fast. A page that is offline or signed out rejects, which is harmless. */
export function removeFirestoreListeners(context: BrowserContext) {
  const removals = context
    .pages()
    .map(page =>
      page.evaluate(() => window.cuelight.removeFirestoreListeners()),
    );
  return Promise.race([
    Promise.allSettled(removals),
    sleep(LISTENER_REMOVAL_TIMEOUT_MS),
  ]);
}

/** Fails a test on any uncaught page error. `openDevice` opens a page with its own storage. */
export const test = base.extend<{
  pageErrors: Error[];
  openDevice: () => Promise<Page>;
}>({
  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', webError => errors.push(webError.error()));
      await provide(errors);
      expect(errors).toEqual([]);
      await removeFirestoreListeners(context);
    },
    { auto: true },
  ],
  openDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      context.on('weberror', webError => pageErrors.push(webError.error()));
      contexts.push(context);
      return context.newPage();
    });
    for (const context of contexts) {
      context.removeAllListeners('weberror');
      await removeFirestoreListeners(context);
      await context.close();
    }
  },
});

export async function openApp(page: Page) {
  await page.goto('/?optimized');
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Matches only the visible screen: earlier screens of the stack stay in the DOM. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Creates an account, declines the starter scene, and ends on the empty Library. */
export async function startAsNewUser(page: Page, displayName?: string) {
  const login = createLogin(displayName);
  await openApp(page);
  await page.evaluate(
    user =>
      window.cuelight.services.auth.signUp(
        user.displayName,
        user.email,
        user.password,
      ),
    login,
  );
  await getButton(page, "I'll bring my own script").click();
  return {
    ...login,
    userId: await page.evaluate(() => window.cuelight.getSession().userId),
  };
}

export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await page.getByRole('radio', { name: 'I have an account' }).click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

/** Adds a script without the Import screen, and returns its id. */
export function addScript(
  page: Page,
  script: ParsedScript,
  roleNames: string[] = [],
) {
  return page.evaluate(
    input => window.cuelight.addScript(input.script, input.roleNames),
    { script, roleNames },
  );
}

export async function openScript(page: Page, title: string) {
  await page.getByRole('button', { name: `${title},` }).click();
}

/** Signs up, adds `script` and opens it. Returns the login and the script's id. */
export async function openNewScript(
  page: Page,
  script = SHORT_SCRIPT,
  roleName = 'Ben',
) {
  const login = await startAsNewUser(page);
  const scriptId = await addScript(page, script, [roleName]);
  await openScript(page, script.title);
  return { ...login, scriptId };
}

export async function openDestination(page: Page, title: string) {
  await getButton(page, 'Open menu').click();
  await getButton(page, new RegExp(`^${title}(,|$)`)).click();
}

export async function waitForSync(page: Page) {
  await expect
    .poll(
      () =>
        page.evaluate(() =>
          window.cuelight
            .getSession()
            .outbox.operations.getState()
            .map(({ summary, refusal }) => ({ summary, refusal })),
        ),
      {
        timeout: 90000,
        intervals: [100],
      },
    )
    .toEqual([]);
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch, so its scroll views take no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map(node => node.html) }));
  expect(seriousViolations).toEqual([]);
}

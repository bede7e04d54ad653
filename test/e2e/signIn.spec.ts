import { HOST, PROJECT_ID, ports } from '../../dev/ports';
import { createLogin } from '../support/logins';
import { SHORT_SCRIPT } from '../support/scripts';
import {
  addScript,
  expect,
  expectAccessible,
  getButton,
  getText,
  openApp,
  openDestination,
  signIn,
  startAsNewUser,
  test,
  waitForSync,
} from './support/app';

async function submitSignUp(
  page,
  { displayName, email, password } = createLogin(),
) {
  await page.getByLabel('Your name').fill(displayName);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Create account').click();
}

async function openSignOutSheet(page) {
  await openDestination(page, 'Settings');
  await getButton(page, 'Sign out').click();
}

async function signOut(page) {
  await openSignOutSheet(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
}

test('a new user accepts the starter scene and finds it in the Library', async ({
  page,
}) => {
  await openApp(page);
  await submitSignUp(page);

  await getButton(page, 'Add the starter scene').click();

  await expect(
    getButton(page, /^Lost Property, Robin · 8 lines/),
  ).toBeVisible();
});

test('each invalid field shows its own error', async ({ page }) => {
  await openApp(page);

  await submitSignUp(page, {
    displayName: ' ',
    email: 'ana',
    password: 'short',
  });

  await expect(page.getByRole('alert')).toHaveText([
    /your name/,
    /email address/,
    /8 characters/,
  ]);
  await expectAccessible(page);
});

test('an unreachable server gives the sign-in message', async ({
  page,
  context,
}) => {
  await openApp(page);
  await getButton(page, 'Create account').waitFor();
  await context.setOffline(true);

  await signIn(page, createLogin());

  await expect(page.getByRole('alert')).toHaveText("Can't sign in, try again");
});

test('an Apple credential creates an account', async ({ page }) => {
  await openApp(page);

  await getButton(page, 'Continue with Apple').click();

  await expect(getButton(page, 'Add the starter scene')).toBeVisible();
});

test('a password reset sends a link', async ({ page, request }) => {
  const { email } = await startAsNewUser(page);
  await signOut(page);

  await page.getByRole('radio', { name: 'I have an account' }).click();
  await getButton(page, 'Forgot your password?').click();
  await page.getByLabel("Your account's email").fill(email);
  await getButton(page, 'Send reset link').click();
  await getText(page, 'a reset link is on its way').waitFor();

  const response = await request.get(
    `http://${HOST}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('signing out with unsent work warns', async ({ page, context }) => {
  await startAsNewUser(page);
  await context.setOffline(true);
  await addScript(page, SHORT_SCRIPT);

  await openSignOutSheet(page);

  await expect(getText(page, 'not backed up yet')).toBeVisible();
});

test('a second account on the same device sees no script of the first', async ({
  page,
}) => {
  await startAsNewUser(page);
  await addScript(page, SHORT_SCRIPT);
  await waitForSync(page);
  await signOut(page);

  await submitSignUp(page);
  await getButton(page, "I'll bring my own script").click();

  await expect(getText(page, 'Import your first script')).toBeVisible();
});

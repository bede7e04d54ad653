import { ports } from '../../dev/ports';
import { SHORT_SCRIPT } from '../support/scripts';
import {
  addScript,
  expect,
  expectAccessible,
  getButton,
  getText,
  openApp,
  openScript,
  signIn,
  startAsNewUser,
  test,
  waitForSync,
} from './support/app';

let login;

test.beforeEach(async ({ page }) => {
  login = await startAsNewUser(page);
  await addScript(page, SHORT_SCRIPT, ['Ana']);
  await openScript(page, 'The Ferry');
});

test('a restart without the server opens the last scene', async ({
  page,
  context,
}) => {
  await getButton(page, 'Next scene').click();
  await getText(page, 'The captain believed').waitFor();
  await waitForSync(page);
  await context.route(
    url => url.port !== String(ports.preview),
    route => route.abort(),
  );

  await page.reload();
  await openScript(page, 'The Ferry');

  await expect(getText(page, 'The captain believed')).toBeVisible();
});

test('a second device gets the script and the role', async ({
  page,
  openDevice,
}) => {
  await waitForSync(page);
  const secondPage = await openDevice();

  await openApp(secondPage);
  await signIn(secondPage, login);
  await openScript(secondPage, 'The Ferry');

  await expect(getText(secondPage, 'Did you bring the tickets?')).toBeVisible();
  await expect(getText(secondPage, 'Playing Ana')).toBeVisible();
});

test('search opens the scene of the chosen line', async ({ page }) => {
  await getButton(page, 'Find a line').click();
  await page.getByLabel('Search the script').fill('UNCLE');

  await page.getByRole('dialog').getByText('He is my uncle').click();

  await expect(getButton(page, 'Choose a scene, now On deck')).toBeVisible();
  await expectAccessible(page);
});

test('a renamed script shows its new title in the Library', async ({
  page,
}) => {
  await getButton(page, 'Script options').click();
  await getButton(page, 'Rename script').click();
  await page.getByLabel('Title').fill('The Late Ferry');
  await getButton(page, 'Save').click();

  await getButton(page, 'Go back').click();

  await expect(getButton(page, /^The Late Ferry, Ana/)).toBeVisible();
  await expectAccessible(page);
});

test('deleting the only script empties the Library', async ({ page }) => {
  await getButton(page, 'Script options').click();
  await getButton(page, 'Delete script').click();

  await getButton(page, 'Delete').click();

  await expect(getText(page, 'Import your first script')).toBeVisible();
});

import { createCoreContext } from '../../functions/src/shared/createCoreContext';
import { SHORT_SCRIPT } from '../support/scripts';
import {
  addScript,
  expect,
  expectAccessible,
  getButton,
  getText,
  openScript,
  startAsNewUser,
  test,
  waitForSync,
} from './support/app';

let scriptId;

test.beforeEach(async ({ page }) => {
  await startAsNewUser(page);
  scriptId = await addScript(page, SHORT_SCRIPT, ['Ana']);
  await openScript(page, 'The Ferry');
  await getText(page, 'Did you bring the tickets?').waitFor();
  await waitForSync(page);
});

async function editFirstSpeech(page, text) {
  await getText(page, 'Did you bring the tickets?').click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Text', { exact: true }).fill(text);
  await getButton(page, 'Save').click();
}

async function readServerText() {
  return (
    await createCoreContext()
      .firestore.doc(`scripts/${scriptId}/lines/l2`)
      .get()
  ).get('text');
}

test('acceptance 11: an offline edit is saved locally and syncs on reconnect', async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await editFirstSpeech(page, 'Did you bring the passports?');

  await expect(getButton(page, /Did you bring the passports\?/)).toBeVisible();
  expect(await readServerText()).toBe('Did you bring the tickets?');
  await context.setOffline(false);
  await expect.poll(readServerText).toBe('Did you bring the passports?');
});

test('a full disk shows an error and keeps the typed text', async ({
  page,
}) => {
  await page.evaluate(() => {
    window.cuelight.services.devices.storage.setMany = () =>
      Promise.reject(new Error('QuotaExceededError'));
  });

  await editFirstSpeech(page, 'Did you bring the passports?');

  await expect(page.getByRole('alert')).toContainText('Free up some space');
  await expect(page.getByLabel('Text', { exact: true })).toHaveValue(
    'Did you bring the passports?',
  );
  await expectAccessible(page);
});

test('Undo restores a cut line', async ({ page }) => {
  await getText(page, 'quiet holiday').click();
  await getButton(page, 'Cut this line').click();
  await expect(getText(page, 'quiet holiday')).toBeHidden();

  await getButton(page, 'Undo').click();

  await expect(getText(page, 'quiet holiday')).toBeVisible();
});

test('a note stays under its scene after its line is cut', async ({ page }) => {
  await getText(page, 'quiet holiday').click();
  await getButton(page, 'Note').click();
  await page.getByLabel('Your note').fill('Throw it away.');
  await getButton(page, 'Save').click();
  await page.getByRole('img', { name: 'Has a note' }).click();
  await getButton(page, 'Cut this line').click();

  await getButton(page, 'Script options').click();
  await getButton(page, 'My notes').click();

  await expect(
    page.getByRole('heading', { name: 'On the quay' }),
  ).toBeVisible();
  await expect(getText(page, 'Throw it away.')).toBeVisible();
  await expectAccessible(page);
});

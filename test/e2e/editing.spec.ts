import { createCoreContext } from '../../functions/src/shared/createCoreContext';
import { SHORT_SCRIPT } from '../support/scripts';
import {
  addScript,
  expect,
  expectAccessible,
  getButton,
  getText,
  openDestination,
  openScript,
  startAsNewUser,
  test,
  waitForSync,
} from './support/app';

/** SHORT_SCRIPT with Ana's first line reworded and Ben's second line cut. */
const SECOND_DRAFT = [
  'SCENE 1',
  '[Dawn. Two suitcases.]',
  'ANA: Did you bring the passports?',
  'BEN: I thought you had them in your coat.',
  'ANA: [Searching.] Then we are swimming to the island.',
  'SCENE 2',
  'BEN: The captain believed every word.',
  'ANA: He is my uncle, and he never listens.',
].join('\n\n');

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

async function addNote(page, lineText, noteText) {
  await getText(page, lineText).click();
  await getButton(page, 'Note').click();
  await page.getByLabel('Your note').fill(noteText);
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
  await addNote(page, 'quiet holiday', 'Throw it away.');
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

test('a new draft keeps a note and sends a changed line back for review', async ({
  page,
}) => {
  await getButton(page, 'Learn').click();
  await page.getByRole('radio', { name: 'Full hide' }).click();
  await getButton(page, 'Got it').click();
  await getText(page, 'Line 2 of 2').waitFor();
  await getButton(page, 'Go back').click();
  await getText(page, '25% memorized').waitFor();
  await addNote(page, 'bring the tickets', 'She knows already.');

  await getButton(page, 'Script options').click();
  await getButton(page, 'Import a new draft').click();
  await getButton(page, /^Paste text/).click();
  await page.getByLabel('Script text').fill(SECOND_DRAFT);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Compare with my script').click();
  await expect(getText(page, '1 changed · 1 cut')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Use the new draft').click();

  await expect(getText(page, /^0% memorized/)).toBeVisible();
  await getButton(page, /bring the passports/).click();
  await expect(getText(page, 'She knows already.')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Go back').click();
  await expect(page.getByTestId('up-next')).toContainText('1 line to review');

  await openDestination(page, 'Notes');
  await expect(getButton(page, 'The Ferry, 1 note')).toBeVisible();
  await expectAccessible(page);
});

test('a scene whose lines are all cut accepts a new line', async ({ page }) => {
  await getButton(page, /^Read on/).click();
  for (const text of ['The captain believed', 'He is my uncle']) {
    await getText(page, text).click();
    await getButton(page, 'Cut this line').click();
  }

  await getButton(page, 'Add a line').click();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await page.getByLabel('Text', { exact: true }).fill('Land at last.');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /Land at last/)).toBeVisible();
});

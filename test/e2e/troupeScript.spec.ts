import {
  expect,
  expectAccessible,
  getButton,
  getText,
  openDestination,
  openScript,
  test,
  waitForSync,
} from './support/app';
import { openTroupe, startAsTroupe } from './support/troupes';

const FIRST_SPEECH = 'Did you bring the tickets?';

let olga, masha;

test.beforeEach(async ({ page, openDevice }) => {
  [olga, masha] = [page, await openDevice()];
  await startAsTroupe({ Olga: olga, Masha: masha });
});

async function openLineAction(page, actionName) {
  await openScript(page, 'The Ferry');
  await getText(page, FIRST_SPEECH).click();
  await getButton(page, actionName).click();
}

async function saveLineText(page, text) {
  await page.getByLabel('Text', { exact: true }).fill(text);
  await getButton(page, 'Save').click();
}

test('acceptance 9: a comment reaches the other member live and in Feedback', async () => {
  await Promise.all([olga, masha].map(page => openLineAction(page, 'Comment')));

  await olga.getByLabel('Your comment').fill('Ask it as if you know.');
  await getButton(olga, 'Send').click();

  // bench/troupes.bench.ts measures the delay.
  await expect(getText(masha, 'Ask it as if you know.')).toBeVisible();
  await expectAccessible(masha);
  await getButton(masha, 'Close').click();
  await getButton(masha, 'Go back').click();
  await openDestination(masha, 'Feedback');
  await expect(getText(masha, 'Ask it as if you know.')).toBeVisible();
  await expect(getText(masha, '1 new')).toBeHidden();
});

test('Feedback marks a comment unread until it opens the line', async () => {
  await openScript(olga, 'The Ferry');
  await getButton(olga, 'Next scene').click();
  await getText(olga, 'The captain believed every word.').click();
  await getButton(olga, 'Comment').click();
  await olga.getByLabel('Your comment').fill('Prouder.');
  await getButton(olga, 'Send').click();

  await openDestination(masha, 'Feedback');
  await expect(getText(masha, /^1 new$/)).toBeVisible();
  await expectAccessible(masha);
  await getButton(masha, 'Go to line').click();

  await expect(
    getText(masha, 'He is my uncle, and he never listens.'),
  ).toBeVisible();
  await expect(masha.getByLabel('1 comment', { exact: true })).toBeVisible();
});

test('the member whose edit was replaced is told after being offline, and restores it', async () => {
  await Promise.all([olga, masha].map(page => openLineAction(page, 'Edit')));
  await olga.getByLabel('Text', { exact: true }).fill('Did you bring the map?');
  await saveLineText(masha, 'Did you bring the passports?');
  await expect(
    getText(olga, /Someone has just changed this line/),
  ).toBeVisible();
  await waitForSync(masha);
  await masha.context().setOffline(true);
  await getButton(olga, 'Save').click();
  await expect(getText(olga, 'Did you bring the map?')).toBeVisible();
  await waitForSync(olga);

  await masha.context().setOffline(false);
  await expect(getText(masha, 'Line updated by Olga')).toBeVisible();
  await getButton(masha, 'Compare').click();
  await expect(masha.getByRole('dialog')).toContainText(
    'Did you bring the map?',
  );
  await expectAccessible(masha);
  await getButton(masha, 'Restore my version').click();

  await expect(getText(olga, 'Did you bring the passports?')).toBeVisible();
  await masha.reload();
  await openScript(masha, 'The Ferry');
  await expect(getText(masha, 'Did you bring the passports?')).toBeVisible();
  await expect(getText(masha, 'Line updated by Olga')).toBeHidden();
});

test('the cast board shows a doubled part to the other members', async () => {
  for (const page of [olga, masha]) {
    await openTroupe(page);
    await getButton(page, 'Cast of The Ferry').click();
  }
  await expect(
    getButton(masha, 'Ana, Olga, 0 of 3 cues recorded'),
  ).toBeVisible();

  await getButton(masha, 'Choose my role').click();
  await masha.getByRole('checkbox', { name: 'Ana' }).click();
  await masha.getByRole('checkbox', { name: 'Ben' }).click();
  await getButton(masha, 'Done').click();

  await expect(
    getButton(olga, 'Ben, Masha, Doubled with Ana, 0 of 3 cues recorded'),
  ).toBeVisible();
  await expectAccessible(olga);
});

test('the cast board opens the recorder on the chosen part and scene', async () => {
  await openTroupe(masha);
  await getButton(masha, 'Cast of The Ferry').click();
  await getButton(masha, /^Ben, Not cast yet/).click();
  await getButton(masha, /^On deck/).click();

  await expect(getButton(masha, 'Record')).toBeVisible();
  await expect(masha.getByRole('heading', { name: 'Ben' })).toBeVisible();
  await expect(getText(masha, 'Line 3 of 3')).toBeVisible();
});

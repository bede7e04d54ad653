import type { Page } from '@playwright/test';
import { buildScript } from '../support/scripts';
import {
  addScript,
  expect,
  expectAccessible,
  getButton,
  getText,
  openScript,
  startAsNewUser,
  test,
} from './support/app';
import {
  getCharacterRow,
  openImport,
  startFileImport,
  startTextImport,
} from './support/importing';

const SCENE_TEXT = [
  'Mara: You kept the key.',
  'Theo: You never asked for it back.',
  'Mara: I am asking now.',
  'Theo: Then I have lost it.',
  'Mara: It is in your hand.',
].join('\n');

async function renameCharacter(page: Page, oldName: string, newName: string) {
  await getButton(page, `Edit ${oldName}`).click();
  await getButton(page, 'Rename').click();
  await page.getByLabel('Name', { exact: true }).fill(newName);
  await getButton(page, 'Save').click();
}

test.beforeEach(({ page }) => startAsNewUser(page));

test('acceptance 2: pasted text previews both characters with line counts, and confirming adds the script', async ({
  page,
}) => {
  await startTextImport(page, SCENE_TEXT);

  await expect(getCharacterRow(page, 'Mara')).toContainText('3 lines');
  await expect(getCharacterRow(page, 'Theo')).toContainText('2 lines');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await expectAccessible(page);

  await getButton(page, 'Edit the title').click();
  await page.getByLabel('Title', { exact: true }).fill('The Key');
  await getButton(page, 'Save').click();
  await getCharacterRow(page, 'Mara').click();
  await getButton(page, 'Add to Library').click();
  await expect(getText(page, 'You kept the key.')).toBeVisible();

  await getButton(page, 'Go back').click();
  await expect(getButton(page, /^The Key,/)).toContainText('Mara · 3 lines');
});

test('a merge can be undone', async ({ page }) => {
  await startTextImport(page, SCENE_TEXT);
  await getButton(page, 'Edit Theo').click();
  await getButton(page, /^Merge,/).click();
  await getButton(page, 'Mara, 3 lines').click();
  await expect(getCharacterRow(page, 'Mara')).toContainText('5 lines');

  await getButton(page, 'Undo the last correction').click();

  await expect(getCharacterRow(page, 'Theo')).toContainText('2 lines');
});

test('a line becomes action, then the speech of another character', async ({
  page,
}) => {
  await startTextImport(page, SCENE_TEXT);
  await page.getByRole('radio', { name: 'Lines' }).click();
  await getButton(page, /I am asking now/).click();
  await expectAccessible(page);
  await getButton(page, 'Turn into action').click();
  await getButton(page, 'I am asking now.').click();
  await getButton(page, 'Turn into dialogue').click();
  await getButton(page, 'Theo, 2 lines').click();

  await expect(getButton(page, /^Theo I am asking now/i)).toBeVisible();
});

test('leaving a corrected preview asks first', async ({ page }) => {
  await startTextImport(page, SCENE_TEXT);
  await renameCharacter(page, 'Theo', 'Theodore');

  await getButton(page, 'Go back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getCharacterRow(page, 'Theodore')).toBeVisible();

  await getButton(page, 'Go back').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('textbox', { name: 'Script text' })).toHaveValue(
    SCENE_TEXT,
  );
});

test('pasted text survives a restart', async ({ page }) => {
  await startTextImport(page, SCENE_TEXT);
  await expect(getCharacterRow(page, 'Mara')).toBeVisible();

  await page.reload();
  await openImport(page);
  await expectAccessible(page);
  await getButton(
    page,
    'Paste text, Continue with the text you pasted',
  ).click();

  await expect(page.getByLabel('Script text')).toHaveValue(SCENE_TEXT);
  await expectAccessible(page);
});

test('an unreadable file shows the cause and the paste fallback', async ({
  page,
}) => {
  await startFileImport(page, {
    name: 'sides.txt',
    mimeType: 'text/plain',
    buffer: Buffer.alloc(0),
  });

  await expect(getText(page, "Couldn't read this file")).toBeVisible();
  await expect(getText(page, "It's empty")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Paste the text instead').click();
  await expect(page.getByLabel('Script text')).toBeVisible();
});

test('a corrected new draft is compared with the script, and asks for no role', async ({
  page,
}) => {
  const oldRows = SCENE_TEXT.replace('your hand', 'your pocket').split('\n');
  await addScript(page, buildScript('The Key', { 'Scene 1': oldRows }), [
    'Mara',
  ]);
  await openScript(page, 'The Key');
  await getButton(page, 'Script options').click();
  await getButton(page, /^Import a new draft/).click();
  await getButton(page, /^Paste text/).click();
  await page
    .getByLabel('Script text')
    .fill(SCENE_TEXT.replaceAll('Theo', 'Ted'));
  await getButton(page, 'Continue').click();
  await renameCharacter(page, 'Ted', 'Theo');
  await expect(page.getByRole('checkbox')).toHaveCount(0);

  await getButton(page, 'Compare with my script').click();
  await getButton(page, 'Use the new draft').click();

  await expect(getButton(page, /It is in your hand/)).toBeVisible();
});

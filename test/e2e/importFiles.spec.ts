import { createLogin } from '../support/logins';
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  openApp,
  startAsNewUser,
  test,
} from './support/app';
import {
  chooseFiles,
  createPagePhoto,
  createScannedPdf,
  createScriptPdf,
  getCharacterRow,
  openImport,
  startFileImport,
} from './support/importing';

test('a PDF is checked against its original and cut to one page', async ({
  page,
}) => {
  await startAsNewUser(page);
  await startFileImport(page, await createScriptPdf(page));
  await expect(getCharacterRow(page, 'Nora')).toContainText('5 lines');
  await page.getByRole('radio', { name: 'Original' }).click();
  await expect(
    page.getByRole('img', { name: 'Page 1' }).locator('canvas'),
  ).toBeVisible();

  await getButton(page, 'Keep only some scenes or pages').click();
  await page.getByLabel('From page').fill('2');
  await expectAccessible(page);
  await getButton(page, 'Keep 1 scene, 4 lines').click();
  await getButton(page, 'Add to Library').click();

  await expect(getText(page, 'That is a seal.')).toBeVisible();
});

test('a PDF with no text layer is read by OCR', async ({ page }) => {
  await startAsNewUser(page);
  await startFileImport(page, await createScannedPdf(page));

  await expect(getCharacterRow(page, 'Nora')).toContainText('3 lines', {
    timeout: 90000,
  });
});

test('photos are read in the order the user arranges, and their preview survives a restart', async ({
  page,
}) => {
  await startAsNewUser(page);
  const firstPhoto = await createPagePhoto(page, 1);
  const secondPhoto = await createPagePhoto(page, 2);
  await openImport(page);
  await getButton(page, /^Photograph pages/).click();
  await chooseFiles(page, 'Choose photos', [
    secondPhoto,
    secondPhoto,
    secondPhoto,
  ]);
  await getButton(page, 'Remove page 3').click();
  await chooseFiles(page, 'Retake page 2', [firstPhoto]);
  await expectAccessible(page);
  await getButton(page, 'Move page 2 earlier').click();
  await getButton(page, 'Read 2 pages').click();

  await expect(getCharacterRow(page, 'Nora')).toContainText('5 lines', {
    timeout: 90000,
  });
  await getButton(page, 'Edit the title').click();
  await page.getByLabel('Title', { exact: true }).fill('The Seal');
  await getButton(page, 'Save').click();
  // Library, which is covered, lists the new title once it is stored.
  await page
    .getByLabel('Finish your import, The Seal')
    .waitFor({ state: 'attached' });

  await page.reload();
  await getButton(page, /^Finish your import/).click();
  await page.getByRole('radio', { name: 'Original' }).click();
  await getButton(page, 'Next page').click();
  await expect(page.getByRole('img', { name: 'Page 2' }).first()).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Add to Library').click();

  await expect(page.getByRole('heading', { name: 'The Seal' })).toBeVisible();
  await expect(getText(page, 'Then who has my suitcase?')).toBeVisible();
});

test('photos past the limit are refused with the reason', async ({ page }) => {
  await startAsNewUser(page);
  const photo = await createPagePhoto(page, 1);
  await openImport(page);
  await getButton(page, /^Photograph pages/).click();
  await chooseFiles(page, 'Choose photos', Array(11).fill(photo));

  await expect(getText(page, 'Added 10 of 11 photos')).toBeVisible();
  await expect(getButton(page, 'Read 10 pages')).toBeVisible();
});

test('a file opened while signed out is previewed after sign-in', async ({
  page,
}) => {
  await openApp(page);
  await page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(
      new File(
        ['Mara: Stay.\nTheo: Why?\nMara: It is raining.\nTheo: So it is.'],
        'Rain.txt',
      ),
    );
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  });
  await page.evaluate(
    ({ displayName, email, password }) =>
      window.cuelight.services.auth.signUp(displayName, email, password),
    createLogin(),
  );

  await getButton(page, 'Add to Library').click();
  await expect(getText(page, 'It is raining.')).toBeVisible();
});

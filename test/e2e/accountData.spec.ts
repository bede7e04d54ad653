import { readFileSync } from 'node:fs';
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
import { startAsTroupe } from './support/troupes';

async function submitDeletion(page, password) {
  await openDestination(page, 'Account');
  await getButton(page, /^Delete account/).click();
  await expectAccessible(page);
  await getButton(page, 'Delete my account').click();
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Delete for good').click();
}

test('a wrong password deletes nothing', async ({ page }) => {
  await startAsNewUser(page);

  await submitDeletion(page, 'not the password');

  await expect(page.getByRole('alert')).toContainText("don't match");
});

test('deleting an account wipes the phone and leaves the shared script with the troupe', async ({
  page,
  openDevice,
}) => {
  const memberPage = await openDevice();
  const { users } = await startAsTroupe({ Olga: page, Masha: memberPage });

  await submitDeletion(page, users[0].password);

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() =>
        window.cuelight.services.devices.storage.listKeys('cuelight/accounts/'),
      ),
    )
    .toEqual([]);
  await openScript(memberPage, 'The Ferry');
  await expect(async () => {
    await memberPage.keyboard.press('Escape');
    await getButton(memberPage, 'Script options').click();
    await expect(getButton(memberPage, 'Delete script')).toBeVisible({
      timeout: 2000,
    });
  }).toPass();
  await expect(getText(memberPage, 'Did you bring the tickets?')).toBeVisible();
});

test('the data export contains the email and the lines of a script', async ({
  page,
}) => {
  const { email } = await startAsNewUser(page);
  const scriptId = await addScript(page, SHORT_SCRIPT, ['Ana']);
  await waitForSync(page);
  await getButton(page, 'Open menu').click();
  await expectAccessible(page);
  await getButton(page, 'Settings').click();
  for (const title of ['Privacy', 'About and licences']) {
    await getButton(page, title).click();
    await expectAccessible(page);
    await getButton(page, 'Go back').click();
  }
  await expectAccessible(page);
  await getButton(page, 'Export my data').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export').click(),
  ]);

  expect(JSON.parse(readFileSync(await download.path(), 'utf8'))).toMatchObject(
    {
      email,
      documents: {
        [`scripts/${scriptId}/lines/l2`]: {
          text: 'Did you bring the tickets?',
        },
      },
    },
  );
});

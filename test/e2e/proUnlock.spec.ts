import {
  expect,
  expectAccessible,
  getButton,
  getText,
  openDestination,
  startAsNewUser,
  test,
} from './support/app';
import { getPaywall } from './support/paywall';

test('acceptance 12: buying Pro gives 25 analyses and 900 seconds of voice', async ({
  page,
}) => {
  await startAsNewUser(page);
  await openDestination(page, 'Account');
  await expect(getText(page, '3 of 3 left')).toBeVisible();

  await getButton(page, 'Go Pro').click();
  await page.getByRole('radio', { name: 'Pro yearly' }).click();
  await expectAccessible(page);
  await getButton(page, 'Go Pro for $59.99 a year').click();

  await expect(getPaywall(page, 'upgrade')).toBeHidden();
  await expect(getText(page, '25 of 25 left')).toBeVisible();
  await expect(getText(page, '15:00 of 15:00 left')).toBeVisible();
  await expectAccessible(page);
});

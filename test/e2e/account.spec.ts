import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  getText,
  openDestination,
  startAsNewUser,
  test,
  waitForSync,
} from './support/app';
import { getPaywall } from './support/paywall';

function setPurchaseOutcome(page: Page, outcome: string) {
  return page.evaluate(value => {
    window.cuelight.services.devices.billing.outcome = value;
  }, outcome);
}

test.beforeEach(async ({ page }) => {
  await startAsNewUser(page);
  await openDestination(page, 'Account');
});

test('the paywall explains each attempt that grants nothing, and closes on a late approval', async ({
  page,
}) => {
  await getButton(page, 'Go Pro').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Restore purchases' })
    .click();
  await expect(getText(page, 'No purchase to restore')).toBeVisible();
  for (const [outcome, expectedText] of [
    ['cancelled', 'You were not charged'],
    ['failed', "The store couldn't complete that"],
    ['pending', 'waiting for approval'],
  ]) {
    await setPurchaseOutcome(page, outcome);
    await getButton(page, 'Go Pro for $7.99 a month').click();
    await expect(getText(page, expectedText)).toBeVisible();
  }

  await page.evaluate(() =>
    window.cuelight.services.devices.billing.approvePendingPurchases(),
  );

  await expect(getPaywall(page, 'upgrade')).toBeHidden();
  await expect(getText(page, '25 of 25 left')).toBeVisible();
});

test('a purchase interrupted before the grant is finished at the next start', async ({
  page,
}) => {
  const countEntitlements = () =>
    page.evaluate(
      async () =>
        (await window.cuelight.services.devices.billing.entitlements()).length,
    );
  await waitForSync(page);
  await setPurchaseOutcome(page, 'interrupted');
  await getButton(page, /^Buy minutes/).click();
  await getButton(page, 'Buy 15 minutes for $1.99').click();
  await expect.poll(countEntitlements).toBe(1);

  await page.reload();
  await openDestination(page, 'Account');

  await expect(getText(page, /^15:00 left/)).toBeVisible();
  await expect.poll(countEntitlements).toBe(0);
});

test('a build without a store adapter says that buying is unavailable', async ({
  page,
}) => {
  await getButton(page, 'Go back').click();
  await page.evaluate(() => {
    window.cuelight.services.devices.billing = null;
  });
  await openDestination(page, 'Account');

  await expect(getText(page, '3 of 3 left')).toBeVisible();
  await expect(getText(page, "isn't available in this version")).toBeVisible();
  await expect(getButton(page, 'Go Pro')).toBeHidden();
});

test('the name can be changed', async ({ page }) => {
  await getButton(page, /^Test Actor, .+@cuelight.test/).click();
  await page.getByLabel('Name', { exact: true }).fill('Zoë Test');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await waitForSync(page);

  await expect(getButton(page, /^Zoë Test,/)).toBeVisible();
});

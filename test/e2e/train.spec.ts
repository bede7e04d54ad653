import { findRoutine } from '../../src/constants/routines';
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  openDestination,
  startAsNewUser,
  test,
  waitForSync,
} from './support/app';
import { getSpokenTexts, installSpeechProbe } from './support/speech';

// The evening of 8 January in this time zone is already 9 January in UTC.
test.use({ timezoneId: 'America/Los_Angeles' });

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-08T20:00:00-08:00') });
  await installSpeechProbe(page);
  await startAsNewUser(page);
  await waitForSync(page);
  await openDestination(page, 'Train');
});

test('a routine played offline is read aloud, ticked, and synchronized later', async ({
  page,
  context,
}) => {
  const { steps } = findRoutine('first-sounds');
  await expect(getText(page, 'Start a streak')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(true);

  await getButton(page, 'Start “First sounds”').click();
  await expectAccessible(page);
  await getButton(page, 'Start').click();
  for (const { text, seconds } of steps) {
    await expect(getText(page, text)).toBeVisible();
    await page.clock.fastForward(seconds * 1000);
  }

  await expect(getText(page, '1-day streak')).toBeVisible();
  expect(await getSpokenTexts(page)).toEqual(steps.map(({ text }) => text));
  await context.setOffline(false);
  await waitForSync(page);
  await expect(
    page.getByRole('img', { name: /Thursday 0, Friday 3$/ }),
  ).toBeVisible();
});

test('local midnight brings a new set and keeps the streak', async ({
  page,
}) => {
  await page
    .getByRole('checkbox', { name: 'Joint by joint done today' })
    .click();
  await expect(getText(page, 'Today · 1 of 4 done')).toBeVisible();

  await page.clock.fastForward('04:00:00');

  await expect(getButton(page, 'Start “Breath for the thought”')).toBeVisible();
  await expect(getText(page, 'Today · 0 of 4 done')).toBeVisible();
  await expect(getText(page, '1-day streak')).toBeVisible();
});

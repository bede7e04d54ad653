import { buildScript } from '../support/scripts';
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  openNewScript,
  test,
  waitForSync,
} from './support/app';
import { getCurrentLine } from './support/rehearse';

const DAY_MS = 24 * 60 * 60 * 1000;
const SPEECH_SCRIPT = buildScript('The Keeper', {
  'The lamp room': [
    'Ben: Good evening.',
    'Ana: Why did you stay?',
    'Ben: I came here for one winter and no longer. The boat was late that spring, and later the next. By then I knew every stair by its sound, and the gulls had stopped complaining about me.',
  ],
});

test('counts a line as memorized only when fully hidden and not peeked at, offline', async ({
  page,
  context,
}) => {
  await openNewScript(page);
  await context.setOffline(true);
  await getButton(page, 'Learn').click();
  await expect(getText(page, 'Did you bring the tickets?')).toBeVisible();
  await expect(page.getByTestId('hidden-word')).toHaveCount(3);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Full hide' }).click();
  await getButton(page, 'Got it').click();
  await expect(getText(page, 'Line 2 of 2')).toBeVisible();
  await page.getByTestId('hidden-word').first().click();
  await expect(getCurrentLine(page)).toHaveAccessibleName(/^You blank/);
  await getButton(page, 'Got it').click();

  await expect(getText(page, '1 of 2 lines memorized')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getText(page, '42% memorized')).toBeVisible();
  await context.setOffline(false);
  await waitForSync(page);
});

test('resumes at the same sentence and method after a restart', async ({
  page,
}) => {
  await openNewScript(page, SPEECH_SCRIPT);
  await getButton(page, 'Learn').click();
  await page.getByRole('radio', { name: 'First letters' }).click();
  await getButton(page, 'Got it').click();
  await expect(getText(page, 'Part 1 of 3')).toBeVisible();
  await getButton(page, 'Got it').click();
  await expect(getText(page, 'Part 2 of 3')).toBeVisible();
  await waitForSync(page);

  await page.reload();
  await getButton(page, 'Resume').click();

  await expect(getText(page, 'Part 2 of 3')).toBeVisible();
  await expect(getText(page, 'Why did you stay?')).toBeVisible();
  await expect(
    page.getByRole('radio', { name: 'First letters' }),
  ).toBeChecked();
});

test('Library follows the off-book plan from day to day', async ({ page }) => {
  await openNewScript(page);
  await getButton(page, 'Go back').click();
  await getButton(page, 'Set a date, open the plan').click();
  await expect(
    getButton(page, 'On the quay, 2 lines, 0% memorized'),
  ).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Set an off-book date').click();
  await expect(getButton(page, 'Next month')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'In 1 week').click();
  await getButton(page, 'Go back').click();

  const card = page.getByTestId('up-next');
  await expect(card).toContainText('On track');
  await expect(card).toContainText(
    '1 new line · about 1 min · off book in 7 days',
  );

  await waitForSync(page);
  await page.clock.setSystemTime(Date.now() + 5 * DAY_MS);
  await page.reload();
  await expect(card).toContainText('Behind');
  await expect(card).toContainText(
    '3 new lines · about 2 min · off book in 2 days',
  );
});

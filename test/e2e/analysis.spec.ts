import { grantPro } from '../support/plans';
import { SHORT_SCRIPT } from '../support/scripts';
import {
  addScript,
  expect,
  expectAccessible,
  getButton,
  getText,
  openNewScript,
  openScript,
  startAsNewUser,
  test,
  waitForSync,
} from './support/app';
import { importScriptPdf } from './support/importing';
import { takeTypedTest } from './support/learning';
import { getPaywall } from './support/paywall';

const FIRST_LINE = 'I thought you had them in your coat.';
const SECOND_LINE = 'You always wanted a quiet holiday.';

async function openAnalysis(page, lineText) {
  await getText(page, lineText).first().click();
  await getButton(page, 'Analyse').click();
}

async function runAnalysis(page, lineText) {
  await openAnalysis(page, lineText);
  await getButton(page, 'Analyse this line').click();
  await expect(page.getByTestId('analysis-question')).toBeVisible();
}

async function closeSheet(page) {
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Close')).toBeHidden();
}

test('acceptance 1: Free gets three analyses, on the first script only', async ({
  page,
}) => {
  await startAsNewUser(page);
  await importScriptPdf(page);

  for (const [lineText, remainingText] of [
    ['You told me the boat left at six.', '2 analyses left'],
    ['It did. I was not on it.', '1 analysis left'],
    ['Then who has my suitcase?', '0 analyses left'],
  ]) {
    await runAnalysis(page, lineText);
    await expect(getText(page, remainingText)).toBeVisible();
    await closeSheet(page);
  }
  await openAnalysis(page, 'Get your coat.');
  await expect(getPaywall(page, 'analyses-used')).toBeVisible();
  await closeSheet(page);

  await getButton(page, 'Go back').click();
  await addScript(page, SHORT_SCRIPT, ['Ben']);
  await openScript(page, SHORT_SCRIPT.title);
  await openAnalysis(page, FIRST_LINE);
  await expect(getPaywall(page, 'not-first-script')).toBeVisible();
});

test('offline, a stored analysis keeps its answers and a new one is unavailable', async ({
  page,
  context,
}) => {
  await openNewScript(page);
  await runAnalysis(page, FIRST_LINE);
  await expect(page.getByTestId('analysis-question')).toContainText('Ana');
  await expectAccessible(page);
  await context.setOffline(true);

  await page.getByLabel('Your answer').fill('To shift the blame');
  await page.getByRole('radio', { name: 'Stakes' }).click();
  await page.getByLabel('Your answer').fill('The last ferry');
  await closeSheet(page);

  await openAnalysis(page, FIRST_LINE);
  await expect(page.getByLabel('Your answer')).toHaveValue(
    'To shift the blame',
  );
  await page.getByRole('radio', { name: 'Stakes' }).click();
  await expect(page.getByLabel('Your answer')).toHaveValue('The last ferry');
  await closeSheet(page);

  await openAnalysis(page, SECOND_LINE);
  await expect(getText(page, 'Go online to analyse a new line')).toBeVisible();
  await expect(getButton(page, 'Analyse this line')).toBeDisabled();
  await expectAccessible(page);
});

test('a discarded reading can be restored, and the chosen one shows in Learn and Rehearse', async ({
  page,
}) => {
  await openNewScript(page);
  await runAnalysis(page, FIRST_LINE);
  const readings = page.getByRole('checkbox', { name: /^I / });

  await getButton(page, /^Discard/)
    .first()
    .click();
  await expect(readings).toHaveCount(2);
  await getButton(page, 'Bring back 1 reading').click();
  await expect(readings).toHaveCount(3);

  await readings.first().click();
  await expect(readings.first()).toBeChecked();
  const [action] = (await readings.first().getAttribute('aria-label')).split(
    ',',
  );
  await getButton(page, 'Save to my notes').click();

  await getButton(page, 'Learn').click();
  await expect(getText(page, `Play it: ${action}`)).toBeVisible();
  await getButton(page, 'Go back').click();
  await getButton(page, 'Rehearse').click();
  await getButton(page, /^Skip/).click();
  await expect(getText(page, `Play it: ${action}`)).toBeVisible();
});

test('a Pro test taken offline gets advice on reconnect, and the advice opens a drill', async ({
  page,
  context,
}) => {
  const { userId } = await openNewScript(page);
  await waitForSync(page);
  await grantPro(userId);
  await openAnalysis(page, FIRST_LINE);
  await expect(getText(page, '25 analyses left')).toBeVisible();
  await closeSheet(page);
  await context.setOffline(true);

  await takeTypedTest(page, [FIRST_LINE, 'You always wanted']);
  await expect(getText(page, 'Your advice will be here')).toBeVisible();
  await context.setOffline(false);

  const item = getButton(
    page,
    /^You dropped the end of a line.*“a quiet holiday”/,
  );
  await expect(item).toBeVisible();
  await expectAccessible(page);
  await item.click();
  await expect(getText(page, 'Line 1 of 1')).toBeVisible();
  await expect(getText(page, 'swimming to the island')).toBeVisible();
});

test('Free sees what advice would add, and the paywall', async ({ page }) => {
  await openNewScript(page);
  await takeTypedTest(page, [FIRST_LINE, 'You always wanted']);

  await getButton(page, /^See why your lines slip/).click();

  await expect(getPaywall(page, 'advice')).toBeVisible();
});

import { grantPro } from '../support/plans';
import { buildScript } from '../support/scripts';
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  openNewScript,
  test,
} from './support/app';
import { typeAnswer } from './support/learning';
import { getPaywall } from './support/paywall';
import { getSpokenTexts, installSpeechProbe, sayText } from './support/speech';

const LINE = 'I thought you had them in your coat.';
const SCRIPT = buildScript('Tickets', {
  'On the quay': ['Ana: Did you bring the tickets?', `Ben: ${LINE}`],
});

test('a guided session needs Pro, and leads through five steps to what improved', async ({
  page,
}) => {
  await installSpeechProbe(page);
  const { userId } = await openNewScript(page, SCRIPT);
  await getButton(page, 'Script options').click();
  await getButton(page, /^Guided session/).click();
  await page.getByRole('radio', { name: '5 minutes' }).click();
  await expectAccessible(page);
  await getButton(page, 'Unlock with Pro').click();
  await expect(getPaywall(page, 'guided-session')).toBeVisible();
  await getButton(page, 'Close').click();
  await grantPro(userId);
  await getButton(page, 'Start the session').click();

  await getButton(page, 'Start').click();
  while (await getButton(page, 'Next').isVisible()) {
    await getButton(page, 'Next').click();
  }
  await getButton(page, 'Finish').click();

  await getButton(page, 'Next: Listen').click();
  await getButton(page, 'Play').click();
  await getButton(page, 'Next: Hide').click();
  expect(await getSpokenTexts(page)).toContain(LINE);

  await getButton(page, 'Got it').click();
  await getButton(page, 'Continue').click();

  await getButton(page, 'Next: Rehearse').click();
  await getButton(page, 'Start').click();
  await sayText(page, LINE);

  await getButton(page, 'Next: Test').click();
  await getButton(page, 'Type instead').click();
  await typeAnswer(page, LINE);

  await expect(getText(page, 'Now memorized · scored 100')).toBeVisible();
  await expect(getText(page, '100% memorized, up from 0%')).toBeVisible();
  await expectAccessible(page);
});

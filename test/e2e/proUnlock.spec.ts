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
} from './support/app';
import { getPaywall } from './support/paywall';
import { installSpeechProbe } from './support/speech';
import { collectPlaybacks } from './support/voices';

test('acceptance 12: buying Pro gives 25 analyses, 900 seconds of voice and "Listen, then repeat"', async ({
  page,
}) => {
  await installSpeechProbe(page);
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

  await getButton(page, 'Go back').click();
  await addScript(page, SHORT_SCRIPT, ['Ben']);
  await openScript(page, SHORT_SCRIPT.title);
  await getButton(page, 'Listen').click();
  await page.getByRole('radio', { name: 'Listen, then repeat' }).click();
  await getButton(page, 'Play').click();

  expect((await collectPlaybacks(page)).slice(-2)).toMatchObject([
    { text: 'You always wanted a quiet holiday.' },
    { durationMs: 6 * 400 },
  ]);
});

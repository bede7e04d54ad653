import {
  expect,
  expectAccessible,
  getButton,
  getText,
  openNewScript,
  openScript,
  test,
  waitForSync,
} from './support/app';
import { startTypedTest, typeAnswer } from './support/learning';
import { getCurrentLine } from './support/rehearse';
import {
  getSpokenTexts,
  installSpeechProbe,
  sayText,
  settlePlayback,
} from './support/speech';

const FIRST_LINE = 'I thought you had them in your coat.';
const SECOND_LINE = 'You always wanted a quiet holiday.';
// Outlasts the time in which the cue engine takes unscripted words for the cue's echo.
const WRONG_LINE =
  'Well I never did like the sea very much and nor did my poor old mother';

async function takeSpokenTest(page, spokenTexts) {
  await installSpeechProbe(page, { playback: 'manual' });
  await openNewScript(page);
  await getButton(page, 'Test').click();
  await getButton(page, 'Start the test').click();
  await expect(getText(page, 'Stand by')).toBeVisible();
  await expectAccessible(page);
  for (const spokenText of spokenTexts) {
    await settlePlayback(page);
    await sayText(page, spokenText);
  }
  await getText(page, /lines held/).waitFor();
}

test('acceptance 3: a line said wrong scores under 70 and becomes a weak line', async ({
  page,
}) => {
  await takeSpokenTest(page, [FIRST_LINE, WRONG_LINE]);

  expect(await getSpokenTexts(page)).toEqual([
    'Did you bring the tickets?',
    'Then we are swimming to the island.',
  ]);
  await expect(getText(page, 'Where you stumbled')).toBeVisible();
  await expect(page.getByTestId('answer')).toContainText('holiday');
  await expect(
    page.getByRole('note', { name: /^Score [1-6]?\d$/ }),
  ).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Go back').click();
  await expect(getText(page, /^weak$/i)).toHaveCount(1);
  await getButton(page, 'Learn').click();
  await page.getByRole('checkbox', { name: 'Weak lines only · 1' }).click();
  await expect(getText(page, 'Line 1 of 1')).toBeVisible();
  await getButton(page, 'Show line').click();
  await expect(getCurrentLine(page)).toHaveAccessibleName(SECOND_LINE);
  await waitForSync(page);
});

test('"I said it right" overrules the recognizer', async ({ page }) => {
  await takeSpokenTest(page, [WRONG_LINE, SECOND_LINE]);
  await getButton(page, 'I said it right').click();

  await expect(page.getByTestId('test-score')).toHaveText('100');
  await getButton(page, 'Done').click();
  await expect(getText(page, '73% memorized')).toBeVisible();
  await expect(getText(page, /^weak$/i)).toHaveCount(0);
  await waitForSync(page);
});

test('a typed test survives a restart, finishes offline and leads to a drill', async ({
  page,
  context,
}) => {
  await openNewScript(page);
  await startTypedTest(page);
  await expectAccessible(page);
  await typeAnswer(page, 'they are in my bag');

  await page.reload();
  await openScript(page, 'The Ferry');
  await context.setOffline(true);
  await getButton(page, 'Test').click();
  await getButton(page, 'Continue that test').click();
  await typeAnswer(page, 'you always wanted a long holiday');

  await expect(getText(page, '1 of 2 lines held')).toBeVisible();
  await expect(
    page.getByRole('note', { name: '“quiet”, not “long”' }),
  ).toBeVisible();
  await getButton(page, 'Drill this line').click();
  await getButton(page, 'Show line').click();
  await expect(getCurrentLine(page)).toHaveAccessibleName(FIRST_LINE);
});

test('offers typing when the microphone is denied', async ({ page }) => {
  await installSpeechProbe(page, { isPermissionGranted: false });
  await openNewScript(page);
  await getButton(page, 'Test').click();
  await getButton(page, 'Start the test').click();
  await getButton(page, 'Type my lines instead').click();
  await expect(page.getByRole('textbox', { name: 'Your line' })).toBeVisible();
});

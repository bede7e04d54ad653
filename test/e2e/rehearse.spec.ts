import {
  expect,
  expectAccessible,
  getButton,
  getText,
  test,
} from './support/app';
import {
  changeOptions,
  getCurrentLine,
  openRehearse,
} from './support/rehearse';
import {
  endRecognitionSession,
  getPlaybacks,
  getSpokenTexts,
  installSpeechProbe,
  isListening,
  sayText,
  settlePlayback,
  waitUntilListening,
} from './support/speech';

const FIRST_CUE = 'Did you bring the tickets?';
const FIRST_LINE = 'I thought you had them in your coat.';
const SECOND_CUE = 'Then we are swimming to the island.';
const SECOND_LINE = 'You always wanted a quiet holiday.';

test('runs a scene hands-free and offers the next one', async ({ page }) => {
  await installSpeechProbe(page, { playback: 'manual' });
  await openRehearse(page);
  await page.getByRole('checkbox', { name: 'Hold for my pauses' }).click();
  await getButton(page, 'Start').click();
  await expect(getText(page, 'Stand by')).toBeVisible();
  await expectAccessible(page);
  expect(await isListening(page)).toBe(false);
  await settlePlayback(page);

  await sayText(page, 'I thought you had');
  const card = page.getByTestId('current-line');
  await expect(card.getByText('thought')).toHaveCSS(
    'color',
    'rgb(48, 209, 88)',
  );
  await expect(card.getByText('coat')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await endRecognitionSession(page, 'completed');
  await sayText(page, 'them in your coat');
  await settlePlayback(page);
  await sayText(page, SECOND_LINE);

  await expect(getText(page, 'End of scene')).toBeVisible();
  await expectAccessible(page);
  expect(await getSpokenTexts(page)).toEqual([FIRST_CUE, SECOND_CUE]);
  await getButton(page, 'Next scene').click();
  await expect(getCurrentLine(page)).toHaveAccessibleName(
    'The captain believed every word.',
  );
});

test('offers tap without a microphone, and is audible without browser voices', async ({
  page,
}) => {
  await installSpeechProbe(page, { input: 'microphone', playback: 'real' });
  await openRehearse(page);
  await getButton(page, 'Start').click();
  await getButton(page, 'Cue on silence instead').click();
  await expect(getText(page, "Cuelight can't hear you")).toBeVisible();
  await getButton(page, 'Tap to advance instead').click();
  await getButton(page, 'Start').click();

  await expect(getCurrentLine(page)).toHaveAccessibleName(FIRST_LINE);
  await getCurrentLine(page).click();

  await expect(getCurrentLine(page)).toHaveAccessibleName(SECOND_LINE);
  expect(await getPlaybacks(page)).toMatchObject([
    { text: FIRST_CUE, result: 'finished' },
    { text: SECOND_CUE, result: 'finished' },
  ]);
});

test('hides my words without moving the line, and reveals them on request', async ({
  page,
}) => {
  await installSpeechProbe(page);
  await openRehearse(page);
  await getButton(page, 'Skip').click();
  const lastWord = page.getByTestId('current-line').getByText('coat');
  const visibleBox = await lastWord.boundingBox();

  await changeOptions(page, async () => {
    await page.getByRole('radio', { name: 'Full hide' }).click();
    await expectAccessible(page);
  });
  await expect(page.getByTestId('hidden-word')).toHaveCount(8);
  expect(await lastWord.boundingBox()).toEqual(visibleBox);

  await getButton(page, 'Start').click();
  await page.getByTestId('hidden-word').last().click();
  await getButton(page, 'Line, please').click();
  await expect(getCurrentLine(page)).toHaveAccessibleName(
    'I thought you had blank blank blank coat.',
  );
  expect(await getSpokenTexts(page)).toEqual(['I thought you had']);
});

test('offers to hold when I go back after being cut off', async ({ page }) => {
  await installSpeechProbe(page, { playback: 'manual' });
  await openRehearse(page);
  await getButton(page, 'Start').click();
  await settlePlayback(page);
  await sayText(page, 'I thought you had');
  await expect(getCurrentLine(page)).toHaveAccessibleName(/swimming/);

  await getButton(page, 'Back').click();
  await getButton(page, 'Hold on this line').click();

  await expect(
    page.getByRole('checkbox', { name: 'Holding this line' }),
  ).toBeChecked();
});

test('loops a chosen range', async ({ page }) => {
  await installSpeechProbe(page);
  await openRehearse(page);
  await getButton(page, 'Rehearsal options').click();
  await getButton(page, 'Lines to run, Whole scene').click();
  await page.getByRole('dialog').getByText('swimming').click();
  await page.getByRole('dialog').getByText(SECOND_LINE).click();
  await page.getByRole('switch', { name: 'Loop' }).click();

  await getButton(page, 'Start').click();
  await sayText(page, SECOND_LINE);

  await expect
    .poll(() => getSpokenTexts(page))
    .toEqual([SECOND_CUE, SECOND_CUE]);
});

test('pauses when the app goes to the background', async ({ page }) => {
  await installSpeechProbe(page);
  await openRehearse(page);
  await getButton(page, 'Start').click();
  await waitUntilListening(page);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(getButton(page, 'Resume')).toBeVisible();
  expect(await isListening(page)).toBe(false);
});

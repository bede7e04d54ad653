import type { Page } from '@playwright/test';
import { buildScript, SHORT_SCRIPT } from '../support/scripts';
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  openScript,
  test,
} from './support/app';
import { getPaywall } from './support/paywall';
import { installSpeechProbe, settlePlayback } from './support/speech';
import { startAsTroupe } from './support/troupes';
import {
  addRecordings,
  chooseVoice,
  classifyPlayback,
  collectPlaybacks,
  openListen,
} from './support/voices';

/** Hides the page and stops every timer, as locking an Android phone does. */
function lockScreen(page: Page) {
  return page.evaluate(() => {
    window.setTimeout = window.setInterval = () => 0;
    window.requestAnimationFrame = () => 0;
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

async function collectVoices(page: Page) {
  const voices = (await collectPlaybacks(page)).map(classifyPlayback);
  return voices.filter(voice => voice !== 'silence');
}

test('acceptance 5: a locked phone plays on, with a gap the length of each of my lines', async ({
  page,
}) => {
  await installSpeechProbe(page, { playback: 'real' });
  await openListen(
    page,
    buildScript('Tickets', {
      Quay: [
        'Ana: Tickets?',
        'Ben: You had them.',
        'Ana: No.',
        'Ben: [Pause.] Oh.',
      ],
    }),
  );
  await expectAccessible(page);

  await getButton(page, 'Play').click();
  await lockScreen(page);

  expect(await collectPlaybacks(page)).toMatchObject([
    { result: 'finished', text: 'Tickets?' },
    { result: 'finished', durationMs: 3 * 400 },
    { result: 'finished', text: 'No.' },
    { result: 'finished', durationMs: 1000 + 400 },
  ]);
});

test('on Free, "Listen, then repeat" opens the paywall and applies once Pro is bought', async ({
  page,
}) => {
  await installSpeechProbe(page);
  await openListen(page);
  const repeatOption = page.getByRole('radio', { name: 'Listen, then repeat' });
  await repeatOption.click();
  await expect(getPaywall(page, 'listen-repeat')).toBeVisible();

  await getButton(page, /^Go Pro for/).click();
  await expect(repeatOption).toBeChecked();
});

test('a monologue plays my recordings and prepared synthetic lines, offline too', async ({
  page,
  context,
}) => {
  await installSpeechProbe(page);
  const { user, scriptId } = await openListen(
    page,
    buildScript('Alone', {
      Night: ['Ben: I kept the tickets.', 'Ben: Both of them, all year.'],
    }),
  );
  await addRecordings(user, scriptId, ['l1']);
  await getButton(page, 'Voices').click();
  await expect(getText(page, '1 of 2 lines recorded')).toBeVisible();
  await getButton(page, 'Done').click();

  await getButton(page, 'Play').click();
  await expect(getText(page, '1 new line will use about 0:02')).toBeVisible();
  await getButton(page, 'Prepare and start').click();
  expect(await collectVoices(page)).toEqual(['recording', 'synthetic']);

  await context.setOffline(true);
  await expect(
    page.getByRole('alert').getByText('Offline').last(),
  ).toBeVisible();
  await getButton(page, 'Play').click();
  expect(await collectVoices(page)).toEqual(['recording', 'synthetic']);
});

test('declining the cost plays the neutral voice and spends nothing', async ({
  page,
}) => {
  await installSpeechProbe(page);
  await openListen(page);
  await chooseVoice(page, 'Deep male');

  await getButton(page, 'Play').click();
  await getButton(page, 'Use the neutral voice').click();

  expect(await collectVoices(page)).toEqual(['neutral', 'neutral']);
  await expect(getText(page, 'Synthetic voice 3:00 left')).toBeVisible();
});

test("a member's recording plays offline after its first download", async ({
  page,
  context,
  openDevice,
}) => {
  await installSpeechProbe(page);
  const { users, scriptId } = await startAsTroupe({
    Ana: page,
    Ben: await openDevice(),
  });
  await addRecordings(users[1], scriptId, ['l3']);
  await openScript(page, SHORT_SCRIPT.title);
  await getButton(page, 'Listen').click();
  await chooseVoice(page, "Ben's recording");
  await getButton(page, 'Play').click();
  await collectPlaybacks(page);

  await context.setOffline(true);
  await getButton(page, 'Play').click();

  expect(await collectVoices(page)).toEqual(['recording', 'neutral']);
});

test('a range of scenes resumes where it stopped', async ({ page }) => {
  await installSpeechProbe(page, { playback: 'manual' });
  await openListen(page);
  await getButton(page, 'Listen options').click();
  await getButton(page, /^Last scene/).click();
  await page.getByRole('radio', { name: 'On deck' }).click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Play').click();
  for (let index = 0; index < 4; index++) {
    await settlePlayback(page);
  }
  await expect(getText(page, 'Line 5 of 6')).toBeVisible();

  await getButton(page, 'Go back').click();
  await getButton(page, 'Listen').click();
  await getButton(page, 'Resume On deck').click();

  await expect(getText(page, 'Line 5 of 6')).toBeVisible();
});

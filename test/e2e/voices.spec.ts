import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { CLIP_TIMEOUT_MS } from '../../src/services/voices/createCastVoice';
import { createLogin } from '../support/logins';
import { buildScript } from '../support/scripts';
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  openApp,
  test,
} from './support/app';
import { getPaywall } from './support/paywall';
import { openRehearse } from './support/rehearse';
import {
  getPlaybacks,
  installSpeechProbe,
  sayText,
  waitUntilListening,
} from './support/speech';
import { chooseVoice, classifyPlayback } from './support/voices';

/** Keeps a slow machine from reaching the timeout at which a cue turns neutral. */
async function disableClipTimeout(page) {
  await page.evaluate(timeoutMs => {
    const { clock } = window.cuelight.services.devices;
    const { schedule } = clock;
    clock.schedule = (callback, delayMs) =>
      delayMs === timeoutMs ? () => {} : schedule(callback, delayMs);
  }, CLIP_TIMEOUT_MS);
}

test.beforeEach(({ page }) => installSpeechProbe(page));

test('acceptance 4: the free synthetic voice stops at 180 s, and the neutral voice continues', async ({
  page,
}) => {
  const speech = 'The ferry was late again and nobody told the captain. ';
  const cues = times(8, index => `Ana: Day ${index}. ${speech.repeat(10)}`);
  await openRehearse(
    page,
    buildScript('Log', { Sea: [...cues, 'Ben: Enough.'] }),
  );
  await disableClipTimeout(page);
  await chooseVoice(page, 'Warm female');
  await expect(getText(page, 'Synthetic voice 3:00 left')).toBeVisible();

  await getButton(page, 'Start').click();
  await waitUntilListening(page);

  const playbacks = await getPlaybacks(page);
  const clips = playbacks.filter(({ kind }) => kind === 'clip');
  expect(playbacks.map(classifyPlayback).join()).toMatch(
    /^(synthetic,)+(neutral,?)+$/,
  );
  expect(playbacks).toHaveLength(cues.length);
  expect(sumBy(clips.slice(0, -1), 'durationMs')).toBeLessThan(180000);
  expect(sumBy(clips, 'durationMs')).toBeGreaterThan(180000);
  await expect(getText(page, 'Synthetic voice 0:00 left')).toBeVisible();
  await getButton(page, 'Get minutes or Pro').click();
  await expect(getPaywall(page, 'voice-time')).toBeVisible();
});

test("the starter scene's partner is synthetic before the script is uploaded", async ({
  page,
}) => {
  await page.route('**/completeScriptUpload', route => route.abort());
  await openApp(page);
  await page.evaluate(
    ({ displayName, email, password }) =>
      window.cuelight.services.auth.signUp(displayName, email, password),
    createLogin(),
  );
  await disableClipTimeout(page);
  await getButton(page, 'Add the starter scene').click();
  await getButton(page, 'Start rehearsing').click();

  await getButton(page, 'Start').click();
  await waitUntilListening(page);

  expect((await getPlaybacks(page)).map(classifyPlayback)).toEqual([
    'synthetic',
  ]);
});

test('each voice has a preview', async ({ page }) => {
  await openRehearse(page);
  await getButton(page, 'Voices').click();
  const listPreviews = async () =>
    (await getPlaybacks(page)).map(classifyPlayback);

  await getButton(page, 'Preview Neutral voice').click();
  await getButton(page, 'Preview Deep male').click();

  await expect.poll(listPreviews).toEqual(['neutral', 'synthetic']);
  await expectAccessible(page);
});

test('the app stays quiet for a live friend', async ({ page }) => {
  await openRehearse(page);
  await chooseVoice(page, 'A friend, live');

  await getButton(page, 'Start').click();
  await sayText(page, 'Did you bring the tickets');

  await expect(getText(page, 'Line 2 of 4')).toBeVisible();
  expect(await getPlaybacks(page)).toEqual([]);
});

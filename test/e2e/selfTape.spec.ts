import { grantPro } from '../support/plans';
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  openScript,
  startAsNewUser,
  test,
} from './support/app';
import { importScriptPdf } from './support/importing';
import { getPaywall } from './support/paywall';
import {
  getPlaybacks,
  getSpokenTexts,
  installSpeechProbe,
  isListening,
  sayText,
} from './support/speech';
import {
  CAPTURE_PERMISSIONS,
  getTakeRow,
  openQuickCamera,
  setAppVisibility,
  startOnScript,
  waitForRecordedSeconds,
} from './support/tape';
import { castMemberVoice } from './support/memberVoice';

const CUES = [
  'Did you bring the tickets?',
  'Then we are swimming to the island.',
];

test('acceptance 7: a denied camera is explained, with a link to Settings', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['microphone']);
  await startOnScript(page);
  await getButton(page, 'Self-tape').click();
  await expect(getText(page, /^Cuelight needs the camera$/)).toBeVisible();
  await expect(getText(page, 'to film your takes')).toBeVisible();
  await expectAccessible(page);

  // The preview's stand-in for the system's Settings is an alert.
  const settings = page.waitForEvent('dialog').then(dialog => dialog.accept());
  await getButton(page, 'Open Settings').click();
  await settings;
  await context.grantPermissions(CAPTURE_PERMISSIONS);
  await setAppVisibility(page, 'visible');
  await expect(getButton(page, 'Go to camera')).toBeVisible();
});

test.describe('with permissions', () => {
  test.use({ permissions: CAPTURE_PERMISSIONS });

  test('an imported scene is being filmed within 4 taps', async ({ page }) => {
    await installSpeechProbe(page);
    await startAsNewUser(page);
    await importScriptPdf(page);
    const taps = await page.evaluateHandle(() => {
      const counter = { count: 0 };
      document.addEventListener('pointerdown', () => counter.count++, true);
      return counter;
    });

    await getButton(page, 'Self-tape').click();
    // Chromium's fake microphone beeps at full scale.
    await expect(getText(page, 'the sound is clipping')).toBeVisible();
    await expectAccessible(page);
    await getButton(page, 'Go to camera').click();
    await expect(getButton(page, 'Record')).toBeEnabled();
    await expectAccessible(page);
    await getButton(page, 'Record').click();
    await waitForRecordedSeconds(page, 0);

    expect((await taps.jsonValue()).count).toBeLessThanOrEqual(4);
  });

  test('the reader answers my line, and the prompter keeps up', async ({
    page,
  }) => {
    await installSpeechProbe(page);
    await startOnScript(page);
    await openQuickCamera(page);
    const lastLine = page
      .getByRole('region', { name: 'Teleprompter' })
      .getByText('a quiet holiday');
    await expect(lastLine).not.toBeInViewport();

    await getButton(page, 'Record').click();
    await sayText(page, 'I thought you had them in your coat');

    await expect(lastLine).toBeInViewport({ ratio: 0.99 });
    await expect
      .poll(() => getPlaybacks(page))
      .toMatchObject(CUES.map(text => ({ text, volume: 0.7 })));
  });

  test('without word recognition, the reader advances on timing', async ({
    page,
  }) => {
    await installSpeechProbe(page, { input: 'levels' });
    await startOnScript(page);
    await openQuickCamera(page);
    await getButton(page, 'Record').click();

    await expect.poll(() => getSpokenTexts(page)).toEqual(CUES);
    expect(await isListening(page)).toBe(false);
  });

  test('a take survives the app going to the background', async ({ page }) => {
    await installSpeechProbe(page);
    await startOnScript(page);
    await openQuickCamera(page);
    await getButton(page, 'Record').click();
    await waitForRecordedSeconds(page, 2);
    await setAppVisibility(page, 'hidden');
    await expect(getText(page, 'What you filmed is saved')).toBeVisible();

    await setAppVisibility(page, 'visible');
    await getButton(page, 'Takes').click();
    await expect(getTakeRow(page, 'Take 1')).toBeVisible();
    await expect(page.locator('video')).toHaveJSProperty('videoHeight', 720);
  });

  test("a member's voice reads in a take only on Pro", async ({ page }) => {
    await installSpeechProbe(page);
    const user = await startAsNewUser(page);
    await castMemberVoice(user);
    await openScript(page, 'The Ferry');
    await openQuickCamera(page);
    await getButton(page, 'See Pro').click();
    await expect(getPaywall(page, 'member-voices')).toBeVisible();
    await getButton(page, 'Close').click();

    await getButton(page, 'Record').click();
    await expect.poll(() => getPlaybacks(page)).toHaveLength(1);
    await expect(getButton(page, 'See Pro')).toBeHidden();
    await getButton(page, 'Stop').click();

    await expect(getButton(page, 'See Pro')).toBeVisible();
    await grantPro(user.userId);
    await expect(getButton(page, 'See Pro')).toBeHidden();
    await getButton(page, 'Record').click();
    await expect
      .poll(() => getPlaybacks(page))
      .toMatchObject([{ kind: 'speech' }, { kind: 'clip' }]);
  });
});

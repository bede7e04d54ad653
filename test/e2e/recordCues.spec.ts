import { resolve } from 'node:path';
import { buildScript } from '../support/scripts';
import {
  addScript,
  expect,
  expectAccessible,
  getButton,
  getText,
  openScript,
  startAsNewUser,
  test,
  waitForSync,
} from './support/app';
import { createLaunchOptions } from './support/launchOptions';
import { writeMicrophoneWav } from './support/microphoneWav';
import { measureEdgeSilence, openRecordCues } from './support/recording';

const WAV_PATH = resolve('.cache/record-cues-microphone.wav');
const SCRIPT = buildScript('The Ferry', {
  'On the quay': [
    'Ana: Did you bring the tickets?',
    'Ben: You had them.',
    'Ana: Then we swim.',
    'Ben: A quiet holiday.',
  ],
});

test.use({
  permissions: ['microphone'],
  launchOptions: createLaunchOptions([
    `--use-file-for-fake-audio-capture=${WAV_PATH}`,
  ]),
});

test.beforeAll(() => writeMicrophoneWav(WAV_PATH));

async function openBensLines(page) {
  await startAsNewUser(page);
  const scriptId = await addScript(page, SCRIPT, ['Ana']);
  await openScript(page, SCRIPT.title);
  await openRecordCues(page);
  await expectAccessible(page);
  await getButton(page, 'Ben, 0 of 2 recorded').click();
  return scriptId;
}

test('a friend records a part offline with one tap, and it uploads later', async ({
  page,
  context,
}) => {
  const scriptId = await openBensLines(page);
  await context.setOffline(true);
  await getButton(page, 'Read by you').click();
  await getButton(page, 'A friend beside me').click();
  await page.getByLabel("Friend's name").fill('Sam');
  await getButton(page, 'Save').click();

  await getButton(page, 'Record').click();
  await expect(page.getByRole('meter')).toBeVisible();
  await expect(getText(page, 'Every line is recorded.')).toBeVisible({
    timeout: 60000,
  });
  await expect(getText(page, 'Recorded by Sam')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Play').click();
  await expect(getButton(page, 'Stop')).toBeVisible();
  await expect(getButton(page, 'Play')).toBeVisible();

  // The microphone's file has 1 s of silence before the line, and 4 s after it.
  const clips = await measureEdgeSilence(page, scriptId);
  expect(clips).toHaveLength(2);
  for (const silenceMs of clips.flatMap(Object.values)) {
    expect(silenceMs).toBeGreaterThan(-200);
    expect(silenceMs).toBeLessThan(500);
  }

  const queuedFields = await page.evaluate(() =>
    window.cuelight
      .getSession()
      .outbox.operations.getState()
      .flatMap(({ patches }) => patches.map(({ fields }) => fields)),
  );
  expect(queuedFields).toContainEqual(
    expect.objectContaining({ characterId: 'c2', voiceType: 'own' }),
  );

  await context.setOffline(false);
  await waitForSync(page);
});

test('a recording is deleted after a confirmation', async ({ page }) => {
  await openBensLines(page);
  await getButton(page, 'Next').click();
  await getButton(page, 'Record').click();
  await expect(getText(page, '1 line still to record.')).toBeVisible({
    timeout: 60000,
  });

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete recording').click();

  await expect(getText(page, 'Not recorded')).toBeVisible();
});

test('a denied microphone is explained, with a link to Settings', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await openBensLines(page);

  await getButton(page, 'Record').click();

  await expect(getText(page, 'Cuelight needs the microphone')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

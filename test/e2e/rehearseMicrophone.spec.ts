import { resolve } from 'node:path';
import { expect, getButton, getText, test } from './support/app';
import { createLaunchOptions } from './support/launchOptions';
import { writeMicrophoneWav } from './support/microphoneWav';
import { openRehearse } from './support/rehearse';
import { getPlaybacks, installSpeechProbe } from './support/speech';

const WAV_PATH = resolve('.cache/rehearse-microphone.wav');

test.use({
  permissions: ['microphone'],
  launchOptions: createLaunchOptions([
    `--use-file-for-fake-audio-capture=${WAV_PATH}`,
  ]),
});

test.beforeAll(() => writeMicrophoneWav(WAV_PATH));

test("cues on silence from the real microphone's level alone", async ({
  page,
}) => {
  await installSpeechProbe(page, { input: 'microphone' });
  await openRehearse(page);

  await getButton(page, 'Start').click();
  await getButton(page, 'Cue on silence instead').click();

  await expect(getText(page, 'Advance on silence')).toBeVisible();
  await expect.poll(() => getPlaybacks(page)).toHaveLength(2);
  const [firstCue, secondCue] = await getPlaybacks(page);
  // Silence before the speech would have cued after 1.5 s.
  expect(secondCue.requestTime - firstCue.requestTime).toBeGreaterThan(3000);
});

import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { synthesizeWav } from '../../dev/server/synthesizeWav';
import { expect, getButton, getText, test } from './support/app';
import { createLaunchOptions } from './support/launchOptions';
import { openRehearse } from './support/rehearse';
import { getPlaybacks, installSpeechProbe } from './support/speech';

const WAV_PATH = resolve('.cache/rehearse-microphone.wav');
const WAV_HEADER_LENGTH = 44;
const BYTES_PER_SECOND = 32000;

test.use({
  permissions: ['microphone'],
  launchOptions: createLaunchOptions([
    `--use-file-for-fake-audio-capture=${WAV_PATH}`,
  ]),
});

// Chromium loops the file: 1 s of silence, a line of about 2 s, then 4 s of silence.
test.beforeAll(async () => {
  const speech = await synthesizeWav(
    'I thought you had them in your coat.',
    'rms',
    1,
  );
  const wav = Buffer.concat([
    speech.subarray(0, WAV_HEADER_LENGTH),
    Buffer.alloc(BYTES_PER_SECOND),
    speech.subarray(WAV_HEADER_LENGTH),
    Buffer.alloc(4 * BYTES_PER_SECOND),
  ]);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(wav.length - WAV_HEADER_LENGTH, WAV_HEADER_LENGTH - 4);
  await mkdir(dirname(WAV_PATH), { recursive: true });
  await writeFile(WAV_PATH, wav);
});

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

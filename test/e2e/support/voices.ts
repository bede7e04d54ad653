import type { Page } from '@playwright/test';
import {
  openHeadlessSession,
  waitForEmptyOutbox,
  type Login,
} from '../../../dev/headless/headlessSession';
import { createMemoryMediaDevices } from '../../../dev/headless/memoryMedia';
import { synthesizeWav } from '../../../functions/src/voices/flite';
import { mediaModule } from '../../../src/services/media/mediaModule';
import {
  saveRecording,
  setRecordingsShared,
} from '../../../src/services/recording/recordings';
import { SHORT_SCRIPT } from '../../support/scripts';
import {
  addScript,
  expect,
  getButton,
  getText,
  openScript,
  startAsNewUser,
  waitForSync,
} from './app';
import { getPlaybacks } from './speech';

const WAV_BYTES_PER_MS = 32;

/** For a scene with one partner. `voiceName` is the start of the option's label. */
export async function chooseVoice(page: Page, voiceName: string) {
  await getButton(page, 'Voices').click();
  const option = page.getByRole('radio', { name: voiceName });
  await option.click();
  await expect(option).toBeChecked();
  await getButton(page, 'Done').click();
}

/** Signs up, adds `script` with the role Ben, and opens Listen on its first scene. */
export async function openListen(page: Page, script = SHORT_SCRIPT) {
  const user = await startAsNewUser(page);
  const scriptId = await addScript(page, script, ['Ben']);
  await waitForSync(page);
  await openScript(page, script.title);
  await getButton(page, 'Listen').click();
  await getButton(page, 'Play').waitFor();
  return { user, scriptId };
}

/** Waits for Listen to finish. Returns what it played since the last call. */
export async function collectPlaybacks(page: Page) {
  await expect.poll(() => getPlaybacks(page)).not.toEqual([]);
  await expect(getText(page, 'Finished')).toBeVisible();
  const playbacks = await getPlaybacks(page);
  await page.evaluate(() => window.speechProbe.playbacks.splice(0));
  return playbacks;
}

/** Silence is the end of a long file, and only a recording has an end offset. */
export function classifyPlayback({ kind, startMs, endMs }) {
  if (kind === 'speech') {
    return 'neutral';
  }
  if (endMs !== undefined) {
    return 'recording';
  }
  return startMs === undefined ? 'synthetic' : 'silence';
}

/** Records each line on another phone of `login`, and shares it. */
export async function addRecordings(
  login: Login,
  scriptId: string,
  lineIds: string[],
) {
  const session = await openHeadlessSession(login, {
    devices: createMemoryMediaDevices(),
    extraModules: [mediaModule],
  });
  for (const documentId of lineIds) {
    const [line] = await session.backend.read({
      path: `scripts/${scriptId}/lines`,
      documentId,
    });
    const wav = new Blob([await synthesizeWav(line.text, 'slt', 1)]);
    await saveRecording(session, scriptId, {
      line,
      audio: { uri: URL.createObjectURL(wav), extension: 'wav' },
      startMs: 100,
      durationMs: Math.floor(wav.size / WAV_BYTES_PER_MS) - 200,
      readerName: null,
    });
  }
  await setRecordingsShared(session, scriptId, true);
  await waitForEmptyOutbox(session);
  await session.dispose();
}

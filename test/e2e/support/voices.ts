import type { Page } from '@playwright/test';
import { SHORT_SCRIPT } from '../../support/scripts';
import {
  addScript,
  expect,
  getButton,
  getText,
  openScript,
  startAsNewUser,
} from './app';
import { getPlaybacks } from './speech';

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
  const { userId } = await startAsNewUser(page);
  const scriptId = await addScript(page, script, ['Ben']);
  await openScript(page, script.title);
  await getButton(page, 'Listen').click();
  await getButton(page, 'Play').waitFor();
  return { userId, scriptId };
}

/** Waits for Listen to finish. Returns what it played since the last call. */
export async function collectPlaybacks(page: Page) {
  await page.waitForFunction(() => window.speechProbe.playbacks.length > 0);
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

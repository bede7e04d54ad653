import type { Download, Page } from '@playwright/test';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { readFile } from 'node:fs/promises';
import { SHORT_SCRIPT } from '../../support/scripts';
import {
  addScript,
  expect,
  getButton,
  getText,
  openScript,
  startAsNewUser,
} from './app';

export const CAPTURE_PERMISSIONS = ['camera', 'microphone'];

/** Signs up as Ana Lee, who plays Ben. Returns the script's id. */
export async function startOnScript(page: Page, script = SHORT_SCRIPT) {
  await startAsNewUser(page, 'Ana Lee');
  const scriptId = await addScript(page, script, ['Ben']);
  await openScript(page, script.title);
  return scriptId;
}

/** Starts on Script, and opens the camera at 720p with no countdown. */
export async function openQuickCamera(page: Page) {
  await getButton(page, 'Self-tape').click();
  await getButton(page, 'Go to camera').click();
  await chooseOptions(page, 'Camera', ['720p', 'Off']);
}

export async function chooseOptions(
  page: Page,
  sheetName: string,
  optionNames: string[],
) {
  await getButton(page, sheetName).click();
  for (const name of optionNames) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
  await getButton(page, 'Close').click();
}

export async function waitForRecordedSeconds(page: Page, seconds: number) {
  const timer = getText(page, /^(Take|Slate) \d+ · \d+:\d\d$/);
  await expect
    .poll(async () => Number((await timer.innerText()).slice(-2)), {
      intervals: [100],
    })
    .toBeGreaterThanOrEqual(seconds);
}

export async function recordTake(page: Page, seconds: number) {
  await getButton(page, 'Record').click();
  await waitForRecordedSeconds(page, seconds);
  await getButton(page, 'Stop').click();
  await expect(getButton(page, 'Record')).toBeVisible();
}

export function getTakeRow(page: Page, takeName: string) {
  return getButton(page, new RegExp(`^${takeName},`));
}

export async function keepTake(page: Page, takeName: string) {
  await page.getByRole('checkbox', { name: `Keep ${takeName}` }).click();
}

/** Returns the handle's new time. */
export async function dragTrimHandle(page: Page, name: string, deltaX: number) {
  const handle = page.getByRole('slider', { name });
  const previousValue = await handle.getAttribute('aria-valuenow');
  await handle.hover();
  const { x, y, width } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + 20, { steps: 5 });
  await page.mouse.up();
  await expect(handle).not.toHaveAttribute('aria-valuenow', previousValue);
  return Number(await handle.getAttribute('aria-valuenow'));
}

/** Reads the container in Node, and decodes its sound in the page. */
export async function inspectVideo(page: Page, download: Download) {
  const bytes = await readFile(await download.path());
  const input = new Input({
    source: new BufferSource(bytes),
    formats: ALL_FORMATS,
  });
  const track = await input.getPrimaryVideoTrack();
  const peakAmplitude = await page.evaluate(async base64 => {
    const response = await fetch(`data:video/mp4;base64,${base64}`);
    const audio = await new OfflineAudioContext(1, 1, 16000).decodeAudioData(
      await response.arrayBuffer(),
    );
    return audio.getChannelData(0).reduce((a, b) => Math.max(a, b), 0);
  }, bytes.toString('base64'));
  return {
    name: download.suggestedFilename(),
    format: (await input.getFormat()).name,
    durationMs: 1000 * (await input.computeDuration()),
    videoDurationMs: 1000 * (await track.computeDuration()),
    height: track.displayHeight,
    peakAmplitude,
  };
}

/** react-native-web derives AppState from the page's visibility. */
export function setAppVisibility(page: Page, state: 'visible' | 'hidden') {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

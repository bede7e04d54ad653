import type { Page } from '@playwright/test';
import type { SpeechProbeOptions } from '../../../dev/browser/speech/speechProbe';
import type { SessionEndReason } from '../../../src/device/speech/createRecognizer';
import type { PlaybackResult } from '../../../src/types/speech';

const WORD_DURATION_MS = 60;

/** Scripts the recognizer and records playback. Call it before the page loads. */
export async function installSpeechProbe(
  page: Page,
  options: Partial<SpeechProbeOptions> = {},
) {
  await page.addInitScript(
    probeOptions => {
      window.speechProbeOptions = probeOptions;
    },
    {
      input: 'onDevice',
      isPermissionGranted: true,
      playback: 'instant',
      ...options,
    } as const,
  );
}

export function isListening(page: Page) {
  return page.evaluate(() => window.speechProbe.recognition.isListening);
}

export async function waitUntilListening(page: Page) {
  await page.waitForFunction(() => window.speechProbe.recognition.isListening);
}

/** Waits until the app listens, says `text` word by word, then goes quiet. */
export async function sayText(page: Page, text: string) {
  await waitUntilListening(page);
  await page.evaluate(
    input => window.speechProbe.recognition.sayText(input.text, input.wordMs),
    { text, wordMs: WORD_DURATION_MS },
  );
}

/** Ends the recognizer's session as the system would. */
export function endRecognitionSession(page: Page, reason: SessionEndReason) {
  return page.evaluate(
    value => window.speechProbe.recognition.endSession(value),
    reason,
  );
}

/** Every utterance and clip that the app has requested, in order. */
export function getPlaybacks(page: Page) {
  return page.evaluate(() => window.speechProbe.playbacks);
}

export async function getSpokenTexts(page: Page) {
  return (await getPlaybacks(page)).flatMap(({ text }) => text ?? []);
}

/** With `playback: 'manual'`, waits for a sound to start and then ends it. */
export async function settlePlayback(
  page: Page,
  result: PlaybackResult = 'finished',
) {
  await page.waitForFunction(() => Boolean(window.speechProbe.settlePlayback));
  await page.evaluate(
    value => window.speechProbe.settlePlayback?.(value),
    result,
  );
}

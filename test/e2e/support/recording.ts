import type { Page } from '@playwright/test';
import { defineRecordings } from '../../../src/services/recording/recordingCollections';
import { expect, getButton, getText } from './app';

export async function openRecordCues(page: Page) {
  await getButton(page, 'Script options').click();
  await getButton(page, 'Record cues').click();
  await expect(getText(page, 'Choose a part to read')).toBeVisible();
}

/** Decodes each recording, and measures the silence inside its trim. A negative value is clipped speech. */
export async function measureEdgeSilence(page: Page, scriptId: string) {
  const userId = await page.evaluate(() => window.cuelight.getSession().userId);
  return page.evaluate(async collectionKey => {
    const session = window.cuelight.getSession();
    const { records } = await session.store.loadCollection({
      key: collectionKey,
    });
    const fileStore = session.devices.openFileStore(session.userId);
    const isAudible = sample => Math.abs(sample) > 0.01;
    return Promise.all(
      records.map(async ({ mediaKey, startMs, durationMs }) => {
        const response = await fetch((await fileStore.findFile(mediaKey)).uri);
        const audio = await new OfflineAudioContext(
          1,
          1,
          16000,
        ).decodeAudioData(await response.arrayBuffer());
        const samples = audio.getChannelData(0);
        const samplesPerMs = audio.sampleRate / 1000;
        return {
          leadMs: samples.findIndex(isAudible) / samplesPerMs - startMs,
          tailMs:
            startMs +
            durationMs -
            samples.findLastIndex(isAudible) / samplesPerMs,
        };
      }),
    );
  }, defineRecordings(scriptId, userId).key);
}

import {
  expect,
  expectAccessible,
  getButton,
  getText,
  openDestination,
  test,
  waitForSync,
} from './support/app';
import { installSpeechProbe } from './support/speech';
import {
  CAPTURE_PERMISSIONS,
  dragTrimHandle,
  getTakeRow,
  inspectVideo,
  keepTake,
  openQuickCamera,
  recordTake,
  startOnScript,
} from './support/tape';

test.use({ permissions: CAPTURE_PERMISSIONS });
// Chromium encodes the video in software.
test.describe.configure({ timeout: 240000 });

test.beforeEach(async ({ page }) => {
  await installSpeechProbe(page);
  await startOnScript(page);
  await openQuickCamera(page);
});

/** Starts on the Export sheet, and returns every file that leaves. */
async function shareVideos(page) {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await getButton(page, /^Share \d/).click();
  await expect(getText(page, /^Exported/)).toBeVisible({ timeout: 90000 });
  await expect.poll(() => downloads.length).toBeGreaterThan(0);
  return Promise.all(downloads.map(download => inspectVideo(page, download)));
}

test('acceptance 6: only the kept, trimmed take is exported', async ({
  page,
}) => {
  // Even trimmed, the first take is longer than the second, which identifies it in the exported file.
  await recordTake(page, 8);
  await recordTake(page, 2);
  await getButton(page, 'Takes').click();
  await expect(getButton(page, 'Keep and export Take 2')).toBeVisible();

  await keepTake(page, 'Take 1');
  await getTakeRow(page, 'Take 1').click();
  const startMs = await dragTrimHandle(page, 'Trim start', 60);
  const endMs = await dragTrimHandle(page, 'Trim end', -70);
  await expectAccessible(page);
  await getButton(page, 'Export 1 kept take').click();
  await expectAccessible(page);
  const videos = await shareVideos(page);

  expect(videos).toMatchObject([
    { name: 'AnaLee_Ben_OnTheQuay.mp4', format: 'MP4', height: 720 },
  ]);
  const [{ durationMs, videoDurationMs, peakAmplitude }] = videos;
  expect(durationMs).toBeGreaterThan(4000);
  expect(peakAmplitude).toBeGreaterThan(0.05);
  expect(Math.abs(durationMs - (endMs - startMs))).toBeLessThan(100);
  expect(Math.abs(videoDurationMs - (endMs - startMs))).toBeLessThan(100);
});

test('offline, a take and a slate are filmed and joined under a typed name', async ({
  page,
  context,
}) => {
  // The preview loads its video library with the first take.
  await recordTake(page, 2);
  await context.setOffline(true);
  await getButton(page, 'Takes').click();
  await getButton(page, 'Record another').click();
  await getButton(page, /^Record a slate/).click();
  await expect(getText(page, "I'm Ana Lee, reading for Ben")).toBeVisible();
  await recordTake(page, 2);
  await getButton(page, 'Takes').click();

  let expectedDurationMs = 0;
  for (const takeName of ['Take 1', 'Slate 1']) {
    await keepTake(page, takeName);
    await getTakeRow(page, takeName).click();
    await expect(getButton(page, `Play ${takeName}`)).toBeVisible();
    const handle = page.getByRole('slider', { name: 'Trim end' });
    expectedDurationMs += Number(await handle.getAttribute('aria-valuenow'));
  }
  await getButton(page, 'Export 2 kept takes').click();
  await page.getByRole('radio', { name: 'One video' }).click();
  await page.getByLabel('File name for Slate 1, Take 1').fill('Ana / final?');
  const videos = await shareVideos(page);

  expect(videos).toMatchObject([{ name: 'Ana_final.mp4' }]);
  expect(Math.abs(videos[0].durationMs - expectedDurationMs)).toBeLessThan(100);
});

test('undoing a discard brings the take back with its note', async ({
  page,
}) => {
  await recordTake(page, 2);
  await getButton(page, 'Takes').click();
  await getButton(page, 'Note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Best ending');
  await getButton(page, 'Save').click();
  await getButton(page, 'Discard').click();
  await expect(getText(page, 'No takes yet')).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(getTakeRow(page, 'Take 1')).toContainText('Best ending');
});

test("a deleted script's take is listed in Storage, and plays after its space is freed", async ({
  page,
}) => {
  await recordTake(page, 2);
  await waitForSync(page);
  await getButton(page, 'Go back').click();
  await getButton(page, 'Script options').click();
  await getButton(page, 'Delete script').click();
  await getButton(page, 'Delete').click();
  await openDestination(page, 'Settings');
  await getButton(page, /^Storage/).click();
  await expect(getButton(page, 'Clear backed-up takes')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Clear backed-up takes').click();
  await getButton(page, 'Clear').click();
  await expect(getButton(page, 'Clear backed-up takes')).toBeHidden();

  await getButton(
    page,
    /^The Ferry, 1 take.*no longer in your library/,
  ).click();
  const video = page.locator('video');
  await expect(video).toHaveAttribute('src', /^http/);
  await expect(video).toHaveJSProperty('videoHeight', 720);
});

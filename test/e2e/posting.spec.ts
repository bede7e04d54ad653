import { decode } from 'jpeg-js';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import { inspectJpegLocation } from '../support/locatedPhoto';
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  test,
  waitForSync,
} from './support/app';
import {
  choosePostOption,
  CLIP_LATITUDE,
  getPost,
  LOCATED_CLIP_PATH,
  postPhoto,
  signPostUrl,
  startOnFeed,
  submitPost,
} from './support/feed';
import { chooseFiles } from './support/importing';

test.beforeEach(({ page }) => startOnFeed(page));

test('a photo posted offline is private, uploads upright without its location, and is deleted with its post', async ({
  page,
  context,
  request,
}) => {
  await context.setOffline(true);
  await postPhoto(page, 'Stage door');
  await expect(getText(page, /^Offline$/)).toBeVisible();
  await expect(getPost(page, 'Stage door')).toContainText(
    "Uploads when you're back online",
  );
  await expect(getPost(page, 'Stage door')).toContainText('Private');

  await context.setOffline(false);
  await waitForSync(page);
  const url = await signPostUrl(page, 'Stage door');
  const hostedBytes = await (await request.get(url)).body();
  expect(inspectJpegLocation(hostedBytes)).toEqual({
    hasCoordinates: false,
    hasPlaceName: false,
  });
  expect(decode(hostedBytes)).toMatchObject({ width: 20, height: 40 });

  const download = page.waitForEvent('download');
  await choosePostOption(page, 'Stage door', 'Share or save the photo');
  expect(await readFile(await (await download).path())).toEqual(hostedBytes);

  await choosePostOption(page, 'Stage door', 'Delete post');
  await getButton(page, 'Delete').click();
  await expect(getPost(page, 'Stage door')).toBeHidden();
  await expect.poll(async () => (await request.get(url)).status()).toBe(404);
});

test('clips upload without their location, and play one at a time', async ({
  page,
  request,
}) => {
  for (const caption of ['First clip', 'Second clip']) {
    await getButton(page, 'New post').click();
    await chooseFiles(page, 'Choose a clip', [LOCATED_CLIP_PATH]);
    await expect(getText(page, 'Sides can be confidential')).toBeVisible();
    await submitPost(page, caption);
  }
  const listPausedFlags = () =>
    Promise.all(
      ['First clip', 'Second clip'].map(caption =>
        getPost(page, caption)
          .locator('video')
          .evaluate((video: HTMLVideoElement) => video.paused),
      ),
    );
  await expect.poll(listPausedFlags).toEqual([true, false]);
  await getButton(page, 'Play clip').click();
  await expect.poll(listPausedFlags).toEqual([false, true]);
  await expectAccessible(page);

  await waitForSync(page);
  const response = await request.get(await signPostUrl(page, 'First clip'), {
    failOnStatusCode: true,
  });
  expect((await readFile(LOCATED_CLIP_PATH)).includes(CLIP_LATITUDE)).toBe(
    true,
  );
  expect((await response.body()).includes(CLIP_LATITUDE)).toBe(false);
});

test('an unreadable photo is refused, and its caption is kept', async ({
  page,
}) => {
  await getButton(page, 'New post').click();
  await expectAccessible(page);
  await chooseFiles(page, 'Choose a photo', [
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
  ]);
  await page.getByLabel('Caption').fill('Curtain call');
  await getButton(page, 'Post privately').click();
  await expect(getText(page, "Couldn't read that photo")).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Go back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Caption')).toHaveValue('Curtain call');
});

test('a PNG becomes the profile photo', async ({ page }) => {
  const buffer = PNG.sync.write(new PNG({ width: 8, height: 8 }));
  await getButton(page, 'Your profile').click();
  await getButton(page, 'Add a photo').click();
  await chooseFiles(page, 'Choose a photo', [
    { name: 'headshot.png', mimeType: 'image/png', buffer },
  ]);
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await waitForSync(page);
  await expect(page.locator('img').last()).toHaveJSProperty('naturalWidth', 8);
  await expectAccessible(page);
});

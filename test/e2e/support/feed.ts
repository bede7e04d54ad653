import type { Page } from '@playwright/test';
import { createLocatedJpeg } from '../../support/locatedPhoto';
import {
  expect,
  getButton,
  openDestination,
  startAsNewUser,
  waitForSync,
} from './app';
import { chooseFiles } from './importing';

const LOCATED_PHOTO = {
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: createLocatedJpeg(),
};
/** One second of a flat colour, whose metadata holds CLIP_LATITUDE. */
export const LOCATED_CLIP_PATH = 'test/fixtures/clipWithLocation.mp4';
export const CLIP_LATITUDE = '+51.5074';

export async function startOnFeed(page: Page, displayName?: string) {
  const user = await startAsNewUser(page, displayName);
  await waitForSync(page);
  await openDestination(page, 'Feed');
  return user;
}

export function getPost(page: Page, caption: string) {
  return page.getByRole('article').filter({ hasText: caption });
}

/** Starts on New post with its media chosen, and ends on Feed. */
export async function submitPost(
  page: Page,
  caption: string,
  visibility?: 'Contacts' | 'Public',
) {
  await page.getByLabel('Caption').fill(caption);
  if (visibility) {
    await page.getByRole('radio', { name: visibility }).click();
  }
  await getButton(page, /^Post (privately|to contacts|publicly)$/).click();
  await expect(getPost(page, caption)).toBeVisible();
}

export async function postPhoto(
  page: Page,
  caption: string,
  visibility?: 'Contacts' | 'Public',
) {
  await getButton(page, 'New post').click();
  await chooseFiles(page, 'Choose a photo', [LOCATED_PHOTO]);
  await submitPost(page, caption, visibility);
}

export async function choosePostOption(
  page: Page,
  caption: string,
  optionName: string | RegExp,
) {
  await getPost(page, caption)
    .getByRole('button', { name: 'Post options' })
    .click();
  await getButton(page, optionName).click();
}

/** Resolves to a signed URL of the post's file on the media host. */
export function signPostUrl(page: Page, caption: string) {
  return page.evaluate(async text => {
    const { backend, userId } = window.cuelight.getSession();
    const posts = await backend.read({
      path: 'posts',
      filters: [['authorId', '==', userId]],
    });
    const definition = {
      name: 'signMediaUrl',
      response: { parse: ({ url }) => url },
    };
    const key = posts.find(post => post.caption === text).mediaKey;
    return String(
      await backend.call(definition as never, { method: 'GET', key }),
    );
  }, caption);
}

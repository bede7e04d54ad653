import type { Page } from '@playwright/test';
import { grantPro } from '../../support/plans';
import { expect, getButton, getText } from './app';
import { openTroupe, startAsTroupe } from './troupes';

/** Like startAsTroupe, with a Pro owner who ends on the Troupe screen. */
export async function prepareCall(pagesByName: Record<string, Page>, script?) {
  const pages = Object.values(pagesByName);
  await Promise.all(
    pages.map(page =>
      page.context().grantPermissions(['camera', 'microphone']),
    ),
  );
  const troupe = await startAsTroupe(pagesByName, script);
  await grantPro(troupe.users[0].userId);
  await openTroupe(pages[0]);
  return troupe;
}

export async function startCall(page: Page) {
  await getButton(page, /^Start a video call, Up to/).click();
  await expect(getText(page, 'Ringing…')).toBeVisible();
}

export function getTile(page: Page, label: string) {
  return page.getByRole('img', { name: label });
}

/** Resolves once the tile has presented `frameCount` new video frames. */
export function waitForFrames(page: Page, name: string, frameCount = 5) {
  return getTile(page, `${name}, on camera`)
    .locator('video')
    .evaluate(async (video: HTMLVideoElement, count) => {
      for (let index = 0; index < count; index++) {
        await new Promise(resolve => video.requestVideoFrameCallback(resolve));
      }
    }, frameCount);
}

import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  test,
} from './support/app';
import {
  getTile,
  prepareCall,
  startCall,
  waitForFrames,
} from './support/calls';
import { createLaunchOptions } from './support/launchOptions';
import { getPaywall } from './support/paywall';
import { openTroupe } from './support/troupes';

// One machine encodes every participant's video, so the camera's frame rate is low.
test.use({
  launchOptions: createLaunchOptions([
    '--use-fake-device-for-media-stream=fps=4',
  ]),
});
test.slow();

function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name });
}

function getCurrentLine(page: Page) {
  return page.getByRole('button', { name: 'Current line' });
}

/** Records peer connections, and makes negotiation fail while `window.isNegotiationBlocked`. */
function instrumentConnections(page: Page) {
  return page.addInitScript(() => {
    window.connections = [];
    const { setRemoteDescription } = RTCPeerConnection.prototype;
    RTCPeerConnection.prototype.setRemoteDescription = function (description) {
      window.connections.push(this);
      return window.isNegotiationBlocked
        ? Promise.reject(new Error('isNegotiationBlocked is true'))
        : setRemoteDescription.call(this, description);
    };
  });
}

function countAudioSources(page: Page) {
  return page.evaluate(async () => {
    const open = window.connections.filter(
      ({ connectionState }) => connectionState === 'connected',
    );
    const reports = await Promise.all(
      open.map(connection => connection.getStats()),
    );
    return reports
      .flatMap(report => [...report.values()])
      .filter(
        ({ type, kind, packetsReceived }) =>
          type === 'inbound-rtp' && kind === 'audio' && packetsReceived > 0,
      ).length;
  });
}

test('three members rehearse on a video call', async ({
  page: olga,
  openDevice,
}) => {
  const [masha, irina] = [await openDevice(), await openDevice()];
  const pagesByName = { Olga: olga, Masha: masha, Irina: irina };
  await Promise.all([olga, masha, irina].map(instrumentConnections));
  const { troupeId, users } = await prepareCall(pagesByName);

  await test.step('one answers, and one dismisses and joins later', async () => {
    await startCall(olga);
    await expect(getText(masha, 'Video call from Olga')).toBeVisible();
    await expectAccessible(masha);
    await getButton(irina, 'Dismiss').click();
    await openTroupe(irina);
    await getButton(masha, 'Join').click();
    await getButton(irina, /^Join the video call/).click();
  });

  await test.step('each receives video frames and sound from both others', async () => {
    for (const [name, page] of Object.entries(pagesByName)) {
      const otherNames = Object.keys(pagesByName).filter(
        other => other !== name,
      );
      await Promise.all(otherNames.map(other => waitForFrames(page, other)));
      await expect.poll(() => countAudioSources(page)).toBe(2);
    }
    await expectAccessible(olga);
  });

  await test.step('anyone moves the current line', async () => {
    await getButton(masha, 'Next line').click();
    await expect(getCurrentLine(irina)).toContainText('the tickets');
    await getButton(irina, /I thought you had them/).click();
    await expect(getCurrentLine(olga)).toContainText('in your coat');
  });

  await test.step('a removed member is dropped', async () => {
    await olga.evaluate(
      request =>
        window.cuelight
          .getSession()
          .backend.call(
            { name: 'removeMember', response: { parse: Object } },
            request,
          ),
      { troupeId, userId: users[2].userId },
    );
    await expect(getText(irina, 'no longer in this troupe')).toBeVisible();
    await expect(getText(masha, '2 in the call')).toBeVisible();
    expect(await countAudioSources(masha)).toBe(1);
  });

  await test.step('mute, camera and flip reach the other side', async () => {
    await getSwitch(masha, 'Mute').click();
    await getSwitch(masha, 'Camera').click();
    await expect(getTile(olga, 'Masha, sound only, muted')).toBeVisible();
    await getSwitch(masha, 'Camera').click();
    await getButton(masha, 'Flip').click();
    await waitForFrames(masha, 'You');
    await waitForFrames(olga, 'Masha');
  });

  await test.step('after the call ends, a free member cannot start another', async () => {
    await getButton(olga, 'Leave the call').click();
    await getButton(masha, 'Leave the call').click();
    await openTroupe(masha);
    await getButton(masha, /^Start a video call/).click();
    await expect(getPaywall(masha, 'start-call')).toBeVisible();
  });
});

test('a call reports each obstacle and recovers from it', async ({
  page: olga,
  openDevice,
}) => {
  const masha = await openDevice();
  await instrumentConnections(masha);
  await prepareCall({ Olga: olga, Masha: masha });
  await startCall(olga);

  await test.step('no microphone', async () => {
    await masha.context().clearPermissions();
    await masha.context().grantPermissions([]);
    await getButton(masha, 'Join').click();
    await expect(getText(masha, 'Cuelight needs the microphone')).toBeVisible();
    await getButton(masha, 'Go back').click();
  });

  await test.step('no camera', async () => {
    await masha.context().grantPermissions(['microphone']);
    await masha.evaluate(() => (window.isNegotiationBlocked = true));
    await openTroupe(masha);
    await getButton(masha, /^Join the video call/).click();
    await expect(getText(masha, "You're on sound only")).toBeVisible();
  });

  await test.step('a failed connection', async () => {
    await expect(getText(masha, "Can't connect to Olga")).toBeVisible();
    await masha.evaluate(() => (window.isNegotiationBlocked = false));
    await waitForFrames(masha, 'Olga');
    await expect(getTile(olga, 'Masha, sound only')).toBeVisible();
  });

  await test.step('offline', async () => {
    await masha.context().setOffline(true);
    await expect(getText(masha, "You'll rejoin")).toBeVisible();
    await getButton(olga, 'Next line').click();
    await masha.context().setOffline(false);
    await expect(getCurrentLine(masha)).toContainText('the tickets');
  });
});

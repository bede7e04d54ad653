import { createLogin } from '../support/logins';
import { SHORT_SCRIPT } from '../support/scripts';
import {
  addScript,
  expect,
  expectAccessible,
  getButton,
  getText,
  openDestination,
  openScript,
  startAsNewUser,
  test,
} from './support/app';
import { TROUPE_NAME, openTroupe, startAsTroupe } from './support/troupes';

/** Makes the page's camera show `png`, tilted and on a grey background. */
function showImageToCamera(page, png: Buffer) {
  return page.evaluate(
    async bytes => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = Object.assign(document.createElement('canvas'), {
        width: 480,
        height: 640,
      });
      const context = canvas.getContext('2d');
      context.fillStyle = 'grey';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.translate(canvas.width / 2, canvas.height / 2);
      context.rotate(0.2);
      setInterval(() => context.drawImage(image, -105, -105, 210, 210), 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    [...png],
  );
}

test('acceptance 8: scanning the QR code joins the troupe and brings its script', async ({
  page,
  openDevice,
}) => {
  const guest = await openDevice();
  await Promise.all([
    startAsNewUser(page, 'Olga'),
    startAsNewUser(guest, 'Masha'),
  ]);
  await addScript(page, SHORT_SCRIPT, ['Ana']);
  await openDestination(page, 'Troupes');
  await expect(getButton(page, 'Create a troupe')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Create a troupe').click();
  await page.getByLabel('Troupe name').fill(TROUPE_NAME);
  await getButton(page, 'Create').click();
  await getButton(page, 'Share a script').click();
  await getButton(page, 'The Ferry').click();
  await expect(getText(page, 'Valid for 7 more days')).toBeVisible();
  await expectAccessible(page);
  const qrCode = page.getByLabel('Invite QR code').locator('svg');

  await showImageToCamera(guest, await qrCode.screenshot());
  await openDestination(guest, 'Troupes');
  await getButton(guest, 'Scan a QR code').click();

  await expect(getButton(guest, 'Members, 2 of 20')).toBeVisible();
  await getButton(page, 'Members, 2 of 20').click();
  await expect(getText(page, 'Masha')).toBeVisible();
  await expectAccessible(page);
  await getButton(guest, 'Go back').click();
  await getButton(guest, 'Go back').click();
  await openScript(guest, 'The Ferry');
  await expect(getText(guest, 'Did you bring the tickets?')).toBeVisible();
});

test('without the camera, a typed code joins after a typo is corrected', async ({
  page,
  openDevice,
}) => {
  const guest = await openDevice();
  const [{ inviteCode }] = await Promise.all([
    startAsTroupe({ Olga: page }),
    startAsNewUser(guest),
  ]);
  await openDestination(guest, 'Troupes');
  await getButton(guest, 'Scan a QR code').click();
  await expect(getButton(guest, 'Open Settings')).toBeVisible();
  await expectAccessible(guest);
  await getButton(guest, 'Type the code instead').click();

  await guest.getByLabel('Invite code').fill('aaaa aaaa');
  await getButton(guest, 'Join').click();
  await expect(guest.getByRole('alert')).toContainText(
    'No troupe has that code',
  );
  await expectAccessible(guest);
  await guest
    .getByLabel('Invite code')
    .fill([...inviteCode.toLowerCase()].join(' '));
  await getButton(guest, 'Join').click();

  await expect(getButton(guest, 'Members, 2 of 20')).toBeVisible();
});

test('an invite link waits through sign-up, and later opens the troupe', async ({
  page,
  openDevice,
}) => {
  const { inviteCode } = await startAsTroupe({ Olga: page });
  const guest = await openDevice();
  const linkUrl = `/?optimized#cuelight://join/${inviteCode}`;

  await guest.goto(linkUrl);
  await expect(getText(guest, "You're invited to a troupe")).toBeVisible();
  await guest.evaluate(
    ({ displayName, email, password }) =>
      window.cuelight.services.auth.signUp(displayName, email, password),
    createLogin('Masha'),
  );
  await expect(getText(guest, "You'll join as Masha.")).toBeVisible();
  await getButton(guest, 'Join').click();
  await expect(getButton(guest, 'Members, 2 of 20')).toBeVisible();

  await guest.goto(linkUrl);
  await getButton(guest, 'Join').click();
  await expect(getText(guest, "You're already in that troupe.")).toBeVisible();
});

test('a removed member loses the open script and keeps their note', async ({
  page,
  openDevice,
}) => {
  const member = await openDevice();
  await startAsTroupe({ Olga: page, Masha: member });
  await openScript(member, 'The Ferry');
  await getText(member, 'Did you bring the tickets?').click();
  await getButton(member, 'Note').click();
  await member.getByRole('textbox').fill('She already knows.');
  await getButton(member, /^Save/).click();

  await openTroupe(page);
  await getButton(page, 'Members, 2 of 20').click();
  await getButton(page, 'Options for Masha').click();
  await getButton(page, 'Remove from the troupe').click();
  await getButton(page, 'Remove').click();

  await expect(getText(member, 'This script is gone')).toBeVisible();
  await getButton(member, 'Back').click();
  await openDestination(member, 'Notes');
  await getButton(member, /^The Ferry/).click();
  await expect(getText(member, 'She already knows.')).toBeVisible();
});

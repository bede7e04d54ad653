import { randomUUID } from 'node:crypto';
import {
  openHeadlessSession,
  waitForEmptyOutbox,
} from '../../dev/headless/headlessSession';
import { followUser } from '../../src/services/feed/follows';
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  openDestination,
  openScript,
  test,
  waitForSync,
} from './support/app';
import {
  choosePostOption,
  getPost,
  postPhoto,
  startOnFeed,
} from './support/feed';
import { startAsTroupe } from './support/troupes';

const FIRST_SPEECH = 'Did you bring the tickets?';

/** Unique, because every test searches the same database. */
const createName = (firstName: string) =>
  `${firstName} ${randomUUID().slice(0, 8)}`;

async function searchPeople(page, name: string) {
  await getButton(page, 'Search for people').click();
  await page.getByRole('searchbox').fill(name);
}

async function followByName(page, name: string) {
  await searchPeople(page, name);
  await expect(getText(page, 'People to follow')).toBeHidden();
  await getButton(page, `Follow ${name}`).click();
  await expect(getButton(page, `Requested ${name}`)).toBeVisible();
  await getButton(page, 'Go back').click();
}

test('acceptance 10: a block removes the follow, hides posts both ways and prevents following', async ({
  page: ana,
  openDevice,
}) => {
  const ben = await openDevice();
  const [anaUser, benUser] = await Promise.all([
    startOnFeed(ana, createName('Ana')),
    startOnFeed(ben, createName('Ben')),
  ]);
  await Promise.all([
    postPhoto(ana, 'From Ana', 'Public'),
    postPhoto(ben, 'From Ben', 'Public'),
  ]);
  await Promise.all([
    followByName(ana, benUser.displayName),
    followByName(ben, anaUser.displayName),
  ]);
  await expect(getPost(ben, 'From Ana')).toBeVisible();

  await choosePostOption(ana, 'From Ben', `Block ${benUser.displayName}`);
  await getButton(ana, 'Block').click();

  await expect(getButton(ana, 'Your profile')).toBeVisible();
  await expect(getPost(ana, 'From Ben')).toBeHidden();
  await expect(getPost(ben, 'From Ana')).toBeHidden();
  await searchPeople(ben, anaUser.displayName);
  await expect(getText(ben, 'Nobody by that name')).toBeVisible();
  await expectAccessible(ben);

  const benSession = await openHeadlessSession(benUser);
  await followUser(benSession, anaUser.userId, 'Ana');
  await expect(waitForEmptyOutbox(benSession)).rejects.toThrow('refused');
  for (const field of ['followerId', 'followeeId']) {
    expect(
      await benSession.backend.read({
        path: 'follows',
        filters: [[field, '==', benUser.userId]],
      }),
    ).toEqual([]);
  }
  await benSession.dispose();

  await getButton(ana, 'Go back').click();
  await openDestination(ana, 'Settings');
  await getButton(ana, /^Blocked people/).click();
  await expectAccessible(ana);
  await getButton(ana, `Unblock ${benUser.displayName}`).click();
  await getButton(ana, 'Unblock').click();
  await expect(getText(ana, 'Nobody is blocked')).toBeVisible();
  await waitForSync(ana);
});

test('a contacts post reaches a follower once accepted, and follows its edits live', async ({
  page: ana,
  openDevice,
}) => {
  const ben = await openDevice();
  const [anaUser] = await Promise.all([
    startOnFeed(ana, createName('Ana')),
    startOnFeed(ben, 'Ben'),
  ]);
  await postPhoto(ana, 'Callback', 'Contacts');
  await followByName(ben, anaUser.displayName);

  await getButton(ana, '1 follow request').click();
  await expect(getText(ben, 'Follow other actors')).toBeVisible();
  await expectAccessible(ana);
  await getButton(ana, 'Accept Ben').click();
  await expect(getPost(ben, 'Callback').locator('img')).toHaveJSProperty(
    'naturalWidth',
    20,
  );

  await getButton(ben, new RegExp(`^${anaUser.displayName},`)).click();
  await expect(getButton(ben, 'Following')).toBeVisible();
  await expect(getPost(ben, 'Callback')).toBeVisible();
  await expectAccessible(ben);
  await getButton(ben, 'Go back').click();

  await getButton(ana, 'Go back').click();
  await choosePostOption(ana, 'Callback', 'Edit caption');
  await ana.getByLabel('Caption', { exact: true }).fill('Booked it');
  await getButton(ana, 'Save').click();
  await expect(getPost(ben, 'Booked it')).toBeVisible();

  await choosePostOption(ana, 'Booked it', /^Visibility/);
  await ana.getByRole('radio', { name: 'Private' }).click();
  await getButton(ana, 'Save').click();
  await expect(getPost(ben, 'Booked it')).toBeHidden();
});

test('a troupe comment can be hidden and reported, and a block hides comments both ways', async ({
  page: olga,
  openDevice,
}) => {
  const masha = await openDevice();
  await startAsTroupe({ Olga: olga, Masha: masha });
  for (const [page, body] of [
    [olga, 'From Olga'],
    [masha, 'From Masha'],
  ] as const) {
    await openScript(page, 'The Ferry');
    await getText(page, FIRST_SPEECH).click();
    await getButton(page, 'Comment').click();
    await page.getByLabel('Your comment').fill(body);
    await getButton(page, 'Send').click();
  }
  await expect(getText(olga, 'From Masha')).toBeVisible();
  await expect(getText(masha, 'From Olga')).toBeVisible();

  await getButton(masha, 'Comment options').first().click();
  await getButton(masha, 'Hide this comment').click();
  await getButton(masha, 'Undo').click();
  await expect(getText(masha, 'From Olga')).toBeVisible();

  await getButton(masha, 'Comment options').first().click();
  await getButton(masha, 'Report this comment').click();
  await masha.getByRole('radio', { name: 'Harassment or hate' }).click();
  await expectAccessible(masha);
  await getButton(masha, 'Send report').click();
  await getButton(masha, 'Block Olga').click();
  await getButton(masha, 'Block').click();

  await expect(getText(masha, 'From Masha')).toBeVisible();
  await expect(getText(masha, 'From Olga')).toBeHidden();
  await expect(getText(olga, 'From Masha')).toBeHidden();
  await waitForSync(masha);
});

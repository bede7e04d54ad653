import { refreshCommentAudiences } from '../../functions/src/troupes/commentAudience';
import { admin } from '../support/server';
import {
  callAs,
  createAccountDocument,
  createServerTroupe,
  getRefusal,
} from '../support/troupeServer';

/** A troupe of three, in which the first member has published a comment. */
async function createPublishedComment() {
  const troupe = await createServerTroupe(2);
  const {
    troupeId,
    scriptId,
    memberIds: [authorId, readerId],
  } = troupe;
  const reference = admin.firestore
    .collection(`scripts/${scriptId}/comments`)
    .doc();
  const address = { scriptId, commentId: reference.id };
  await reference.set({
    scriptId,
    troupeId,
    authorId,
    lineId: 'l1',
    body: 'Slower here.',
    createdAt: 0,
  });
  await callAs(authorId, 'publishComment', address);
  const readAudience = async () => (await reference.get()).get('audienceIds');
  return { ...troupe, authorId, readerId, reference, address, readAudience };
}

async function writeBlock(blockerId, blockedId, fields = {}) {
  await admin.firestore
    .doc(`blocks/${blockerId}_${blockedId}`)
    .set({ blockerId, blockedId, ...fields });
  await refreshCommentAudiences(admin, { userId: blockerId });
}

test('publishing gives a comment to every member', async () => {
  const { ownerId, authorId, readerId, readAudience } =
    await createPublishedComment();
  expect(await readAudience()).toEqual([ownerId, authorId, readerId]);
});

test('publishing again keeps the first publication time', async () => {
  const { authorId, address, reference } = await createPublishedComment();
  const { publishedAt } = (await reference.get()).data();
  await callAs(authorId, 'publishComment', address, publishedAt + 1000);
  expect((await reference.get()).get('publishedAt')).toBe(publishedAt);
});

test('only its author publishes a comment', async () => {
  const { ownerId, readerId, address } = await createPublishedComment();
  for (const userId of [ownerId, readerId, await createAccountDocument()]) {
    expect(await getRefusal(callAs(userId, 'publishComment', address))).toBe(
      'comment-unavailable',
    );
  }
});

test('a new member gets the earlier comments', async () => {
  const { code, readAudience } = await createPublishedComment();
  const userId = await createAccountDocument();
  await callAs(userId, 'joinTroupe', { code });
  expect(await readAudience()).toContain(userId);
});

test('a comment outlasts the membership of its author', async () => {
  const { troupeId, ownerId, authorId, readerId, readAudience } =
    await createPublishedComment();
  await callAs(authorId, 'leaveTroupe', { troupeId });
  expect(await readAudience()).toEqual([ownerId, readerId]);
});

test('a reader who blocks the author leaves the audience', async () => {
  const { ownerId, authorId, readerId, readAudience } =
    await createPublishedComment();
  await writeBlock(ownerId, authorId);
  expect(await readAudience()).toEqual([authorId, readerId]);
});

test('a reader whom the author blocks leaves the audience', async () => {
  const { ownerId, authorId, readerId, readAudience } =
    await createPublishedComment();
  await writeBlock(authorId, readerId);
  expect(await readAudience()).toEqual([ownerId, authorId]);
});

test('undoing a block restores the audience', async () => {
  const { authorId, readerId, readAudience } = await createPublishedComment();
  await writeBlock(readerId, authorId);
  await writeBlock(readerId, authorId, { isDeleted: true });
  expect(await readAudience()).toContain(readerId);
});

test.each(['hidden', 'removed'])(
  'a %s comment stays with its author, who cannot publish it again',
  async status => {
    const { authorId, reference, address, readAudience } =
      await createPublishedComment();
    await reference.update({ status });
    await refreshCommentAudiences(admin, address);
    expect(await readAudience()).toEqual([authorId]);
    await callAs(authorId, 'publishComment', address);
    expect(await readAudience()).toEqual([authorId]);
  },
);

test('comments do not follow a script to another troupe, and return with it', async () => {
  const { troupeId, scriptId, ownerId, readAudience } =
    await createPublishedComment();
  const other = await createServerTroupe(0);
  await callAs(ownerId, 'joinTroupe', { code: other.code });
  await callAs(ownerId, 'shareScript', { scriptId, troupeId: other.troupeId });
  expect(await readAudience()).toEqual([]);
  await callAs(ownerId, 'shareScript', { scriptId, troupeId });
  expect(await readAudience()).toHaveLength(3);
});

test("disbanding deletes the troupe's comments", async () => {
  const { troupeId, ownerId, reference } = await createPublishedComment();
  await callAs(ownerId, 'disbandTroupe', { troupeId });
  expect((await reference.get()).exists).toBe(false);
});

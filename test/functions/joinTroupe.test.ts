import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { randomUUID } from 'node:crypto';
import { admin, readServerDocument } from '../support/server';
import {
  callAs,
  createAccountDocument,
  createScriptDocument,
  createServerTroupe,
  getRefusal,
} from '../support/troupeServer';

const DAY_MS = 24 * 60 * 60 * 1000;
const UNKNOWN_CODE = 'AAAAAAAA';

async function joinAsNewUser(code, now?) {
  return getRefusal(
    callAs(await createAccountDocument(), 'joinTroupe', { code }, now),
  );
}

async function seedMembers(troupeId, ownerId, memberCount) {
  const memberIds = times(memberCount, () => randomUUID());
  const troupe = admin.firestore.doc(`troupes/${troupeId}`);
  const batch = admin.firestore
    .batch()
    .update(troupe, { memberIds: [ownerId, ...memberIds] });
  for (const userId of memberIds) {
    batch.set(troupe.collection('memberships').doc(userId), { role: 'member' });
  }
  await batch.commit();
  return memberIds;
}

test('a code in any case and spacing gives access to the shared scripts', async () => {
  const { code, readScript } = await createServerTroupe(0);
  const userId = await createAccountDocument();
  await callAs(userId, 'joinTroupe', {
    code: [...code.toLowerCase()].join(' '),
  });
  expect((await readScript()).memberIds).toEqual([userId]);
});

test('a code lasts 7 days', async () => {
  const { code, readTroupe } = await createServerTroupe(0);
  const { codeExpiresAt } = await readTroupe();
  expect((codeExpiresAt - Date.now()) / DAY_MS).toBeCloseTo(7);
  expect(await joinAsNewUser(code, codeExpiresAt - 1)).toBeNull();
  expect(await joinAsNewUser(code, codeExpiresAt)).toBe('code-expired');
});

test('regenerating replaces the code and restarts its 7 days', async () => {
  const { troupeId, ownerId, code, readTroupe } = await createServerTroupe(0);
  const later = Date.now() + 30 * DAY_MS;
  await callAs(ownerId, 'regenerateInviteCode', { troupeId }, later);
  expect(await joinAsNewUser(code)).toBe('code-unknown');
  expect(
    await joinAsNewUser((await readTroupe()).inviteCode, later + 6 * DAY_MS),
  ).toBeNull();
});

test('a member is told that they have already joined', async () => {
  const { code, memberIds } = await createServerTroupe(1);
  expect(await getRefusal(callAs(memberIds[0], 'joinTroupe', { code }))).toBe(
    'already-member',
  );
});

test('a removed member cannot come back on the old code', async () => {
  const {
    troupeId,
    ownerId,
    code,
    memberIds: [userId],
  } = await createServerTroupe(1);
  await callAs(ownerId, 'removeMember', { troupeId, userId });
  expect(await getRefusal(callAs(userId, 'joinTroupe', { code }))).toBe(
    'code-unknown',
  );
});

test('after ten wrong guesses even the right code waits ten minutes', async () => {
  const { code } = await createServerTroupe(0);
  const userId = await createAccountDocument();
  const now = Date.now();
  for (let count = 0; count < 10; count++) {
    expect(
      await getRefusal(
        callAs(userId, 'joinTroupe', { code: UNKNOWN_CODE }, now),
      ),
    ).toBe('code-unknown');
  }
  expect(await getRefusal(callAs(userId, 'joinTroupe', { code }, now))).toBe(
    'rate-limited',
  );
  expect(
    await getRefusal(
      callAs(userId, 'joinTroupe', { code }, now + 10 * 60 * 1000),
    ),
  ).toBeNull();
});

test('six joins at once for three places end with exactly 20 members', async () => {
  const { troupeId, ownerId, code, readTroupe, readScript } =
    await createServerTroupe(0);
  const memberIds = await seedMembers(troupeId, ownerId, 16);
  const userIds = await Promise.all(
    Array.from({ length: 6 }, createAccountDocument),
  );

  const refusals = await Promise.all(
    userIds.map(userId => getRefusal(callAs(userId, 'joinTroupe', { code }))),
  );

  const joinedIds = userIds
    .filter((_, index) => refusals[index] === null)
    .concat(memberIds)
    .sort();
  const expectedIds = [ownerId, ...joinedIds].sort();
  const memberships = await admin.firestore
    .collection(`troupes/${troupeId}/memberships`)
    .get();
  expect(countBy(refusals)).toEqual({ null: 3, 'troupe-full': 3 });
  expect((await readTroupe()).memberIds.sort()).toEqual(expectedIds);
  expect(memberships.docs.map(({ id }) => id).sort()).toEqual(expectedIds);
  expect((await readScript()).memberIds.sort()).toEqual(joinedIds);
});

test('a script that is shared during joins reaches every new member', async () => {
  const { troupeId, ownerId, code } = await createServerTroupe(0);
  const userIds = await Promise.all(
    Array.from({ length: 4 }, createAccountDocument),
  );
  const scriptId = await createScriptDocument(ownerId);
  const joins = userIds.map(userId => callAs(userId, 'joinTroupe', { code }));

  await Promise.race(joins);
  await callAs(ownerId, 'shareScript', { scriptId, troupeId });
  await Promise.all(joins);

  const { memberIds } = await readServerDocument(`scripts/${scriptId}`);
  expect(memberIds.sort()).toEqual(userIds.sort());
});

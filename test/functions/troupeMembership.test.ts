import { createEditScript } from '../../functions/src/scripts/editScript';
import { createTroupeFunctions } from '../../functions/src/troupes/createTroupeFunctions';
import { admin, invokeCallable, readServerDocument } from '../support/server';
import {
  callAs,
  createAccountDocument,
  createScriptDocument,
  createServerTroupe,
  getRefusal,
} from '../support/troupeServer';

const UNSHARED = { troupeId: null, memberIds: [] };

async function readRoles(troupeId) {
  const { docs } = await admin.firestore
    .collection(`troupes/${troupeId}/memberships`)
    .get();
  return Object.fromEntries(
    docs.map(membership => [membership.id, membership.get('role')]),
  );
}

describe('roles', () => {
  test.each([
    'renameTroupe',
    'regenerateInviteCode',
    'removeMember',
    'transferTroupe',
    'disbandTroupe',
    'shareScript',
  ])('only the owner may call %s', async name => {
    const {
      troupeId,
      scriptId,
      ownerId,
      memberIds: [memberId, removedId],
    } = await createServerTroupe(2);
    await callAs(ownerId, 'removeMember', { troupeId, userId: removedId });
    const request = { troupeId, scriptId, name: 'Renamed', userId: memberId };
    const getRefusalFor = userId => getRefusal(callAs(userId, name, request));
    expect({
      member: await getRefusalFor(memberId),
      removed: await getRefusalFor(removedId),
      stranger: await getRefusalFor(await createAccountDocument()),
      owner: await getRefusalFor(ownerId),
    }).toEqual({
      member: 'not-owner',
      removed: 'not-owner',
      stranger: 'not-owner',
      owner: null,
    });
  });

  test('only members may share their own script with the troupe', async () => {
    const {
      troupeId,
      ownerId,
      memberIds: [memberId, removedId],
    } = await createServerTroupe(2);
    await callAs(ownerId, 'removeMember', { troupeId, userId: removedId });
    const getRefusalFor = async userId =>
      getRefusal(
        callAs(userId, 'shareScript', {
          troupeId,
          scriptId: await createScriptDocument(userId),
        }),
      );
    expect({
      member: await getRefusalFor(memberId),
      removed: await getRefusalFor(removedId),
      stranger: await getRefusalFor(await createAccountDocument()),
    }).toEqual({ member: null, removed: 'not-member', stranger: 'not-member' });
  });

  test('only members may edit a shared script', async () => {
    const {
      troupeId,
      scriptId,
      ownerId,
      memberIds: [memberId, removedId],
    } = await createServerTroupe(2);
    await callAs(ownerId, 'removeMember', { troupeId, userId: removedId });
    const changes = [
      {
        target: 'script',
        id: scriptId,
        baseVersion: 1,
        fields: { title: 'Edited' },
      },
    ];
    const getRefusalFor = userId =>
      getRefusal(
        invokeCallable(createEditScript(admin), userId, {
          scriptId,
          editId: userId,
          changes,
        }),
      );
    expect({
      member: await getRefusalFor(memberId),
      removed: await getRefusalFor(removedId),
      stranger: await getRefusalFor(await createAccountDocument()),
    }).toEqual({
      member: null,
      removed: 'script-unavailable',
      stranger: 'script-unavailable',
    });
  });

  test.each(Object.entries(createTroupeFunctions(admin)))(
    '%s refuses a signed-out caller',
    async (_name, callable) => {
      await expect(callable.run({ data: {} })).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    },
  );
});

describe('creating', () => {
  test('a repeated call keeps the members and the code', async () => {
    const { troupeId, ownerId, readTroupe } = await createServerTroupe(1);
    const expected = await readTroupe();
    await callAs(ownerId, 'createTroupe', { troupeId, name: 'Players' });
    expect(await readTroupe()).toEqual(expected);
  });

  test("another owner's troupeId is refused", async () => {
    const { troupeId, memberIds } = await createServerTroupe(1);
    expect(
      await getRefusal(
        callAs(memberIds[0], 'createTroupe', { troupeId, name: 'Mine' }),
      ),
    ).toBe('invalid-request');
  });
});

describe('sharing', () => {
  test("a member's script goes to everyone but that member", async () => {
    const {
      troupeId,
      ownerId,
      memberIds: [sharerId, otherId],
    } = await createServerTroupe(2);
    const scriptId = await createScriptDocument(sharerId);
    await callAs(sharerId, 'shareScript', { scriptId, troupeId });
    expect(await readServerDocument(`scripts/${scriptId}`)).toMatchObject({
      troupeId,
      memberIds: [ownerId, otherId],
    });
  });

  test('unsharing makes a script private', async () => {
    const { scriptId, ownerId, readScript } = await createServerTroupe(1);
    await callAs(ownerId, 'shareScript', { scriptId, troupeId: null });
    expect(await readScript()).toMatchObject(UNSHARED);
  });

  test('a troupe refuses a 51st script', async () => {
    const { troupeId, ownerId } = await createServerTroupe(0);
    await Promise.all(
      Array.from({ length: 49 }, () =>
        createScriptDocument(ownerId, { troupeId }),
      ),
    );
    const scriptId = await createScriptDocument(ownerId);
    expect(
      await getRefusal(callAs(ownerId, 'shareScript', { scriptId, troupeId })),
    ).toBe('too-many-scripts');
  });
});

describe.each([
  [
    'leaving',
    ({ troupeId, memberIds }) =>
      callAs(memberIds[0], 'leaveTroupe', { troupeId }),
  ],
  [
    'removal',
    ({ troupeId, ownerId, memberIds }) =>
      callAs(ownerId, 'removeMember', { troupeId, userId: memberIds[0] }),
  ],
])('%s', (_name, removeFirstMember) => {
  test("ends the membership and the access to the troupe's scripts", async () => {
    const troupe = await createServerTroupe(2);
    const remainingId = troupe.memberIds[1];
    await removeFirstMember(troupe);
    expect((await troupe.readTroupe()).memberIds).toEqual([
      troupe.ownerId,
      remainingId,
    ]);
    expect(await readRoles(troupe.troupeId)).toEqual({
      [troupe.ownerId]: 'owner',
      [remainingId]: 'member',
    });
    expect((await troupe.readScript()).memberIds).toEqual([remainingId]);
  });

  test("unshares the member's own scripts", async () => {
    const troupe = await createServerTroupe(1);
    const scriptId = await createScriptDocument(troupe.memberIds[0]);
    await callAs(troupe.memberIds[0], 'shareScript', {
      scriptId,
      troupeId: troupe.troupeId,
    });
    await removeFirstMember(troupe);
    expect(await readServerDocument(`scripts/${scriptId}`)).toMatchObject(
      UNSHARED,
    );
  });
});

test('leaving changes nothing for a stranger', async () => {
  const { troupeId, readTroupe } = await createServerTroupe(1);
  const expected = await readTroupe();
  await callAs(await createAccountDocument(), 'leaveTroupe', { troupeId });
  expect(await readTroupe()).toEqual(expected);
});

describe('ownership', () => {
  test('a transfer swaps the roles and leaves the scripts shared', async () => {
    const {
      troupeId,
      ownerId,
      memberIds: [userId],
      readTroupe,
      readScript,
    } = await createServerTroupe(1);
    await callAs(ownerId, 'transferTroupe', { troupeId, userId });
    expect((await readTroupe()).ownerId).toBe(userId);
    expect(await readRoles(troupeId)).toEqual({
      [ownerId]: 'member',
      [userId]: 'owner',
    });
    expect(await readScript()).toMatchObject({
      ownerId,
      troupeId,
      memberIds: [userId],
    });
  });

  test('a transfer to a stranger is refused', async () => {
    const { troupeId, ownerId } = await createServerTroupe(0);
    expect(
      await getRefusal(
        callAs(ownerId, 'transferTroupe', { troupeId, userId: 'stranger' }),
      ),
    ).toBe('not-member');
  });

  test('the owner cannot be removed', async () => {
    const { troupeId, ownerId } = await createServerTroupe(1);
    expect(
      await getRefusal(
        callAs(ownerId, 'removeMember', { troupeId, userId: ownerId }),
      ),
    ).toBe('invalid-request');
  });

  test('passes to the longest-standing member when the owner leaves', async () => {
    const {
      troupeId,
      ownerId,
      memberIds: [firstId, secondId],
      readTroupe,
    } = await createServerTroupe(2);
    await callAs(ownerId, 'leaveTroupe', { troupeId });
    expect((await readTroupe()).ownerId).toBe(firstId);
    expect(await readRoles(troupeId)).toEqual({
      [firstId]: 'owner',
      [secondId]: 'member',
    });
  });
});

describe('disbanding', () => {
  test('deletes the troupe and its memberships, and unshares its scripts', async () => {
    const { troupeId, ownerId, readTroupe, readScript } =
      await createServerTroupe(1);
    await callAs(ownerId, 'disbandTroupe', { troupeId });
    expect(await readTroupe()).toBeUndefined();
    expect(await readRoles(troupeId)).toEqual({});
    expect(await readScript()).toMatchObject(UNSHARED);
  });

  test('happens when the last member leaves', async () => {
    const { troupeId, ownerId, readTroupe } = await createServerTroupe(0);
    await callAs(ownerId, 'leaveTroupe', { troupeId });
    expect(await readTroupe()).toBeUndefined();
  });
});

import { createCallFunctions } from '../../functions/src/calls/createCallFunctions';
import { CALL_LIMITS, getCallPaths } from '../../src/types/call';
import { admin, invokeCallable, readServerDocument } from '../support/server';
import {
  callAs,
  createAccountDocument,
  createServerTroupe,
  getRefusal,
} from '../support/troupeServer';

const ICE_SERVERS = [
  { urls: 'turn:127.0.0.1', username: 'user', credential: 'test' },
];

/** A troupe with a Pro owner, and call functions on a clock that the test advances. */
async function setUpTroupe(memberCount: number) {
  const troupe = await createServerTroupe(memberCount);
  const { troupeId } = troupe;
  const paths = getCallPaths(troupeId);
  const clock = { timeMs: Date.now() };
  const functions = createCallFunctions({
    ...admin,
    iceServers: ICE_SERVERS,
    now: () => clock.timeMs,
  });
  const setProExpiry = (userId, proRenewsAt) =>
    admin.firestore.doc(`users/${userId}`).update({ plan: 'pro', proRenewsAt });
  await setProExpiry(troupe.ownerId, Date.now() + 1e9);
  return {
    ...troupe,
    paths,
    clock,
    functions,
    setProExpiry,
    invoke: (userId, name, fields = {}) =>
      invokeCallable(functions[name], userId, {
        troupeId,
        peerId: userId,
        hasCamera: true,
        ...fields,
      }),
    readCall: () => readServerDocument(paths.call),
  };
}

test.each([
  ['startCall', 'not-member'],
  ['joinCall', 'not-member'],
  ['setCallCamera', 'not-in-call'],
])('%s admits the owner and a member only', async (name, refusal) => {
  const {
    troupeId,
    ownerId,
    memberIds: [memberId, removedId],
    invoke,
  } = await setUpTroupe(2);
  await invoke(ownerId, 'startCall');
  await invoke(memberId, 'joinCall');
  await invoke(removedId, 'joinCall');
  await callAs(ownerId, 'removeMember', { troupeId, userId: removedId });
  const refusals = [];
  for (const userId of [
    removedId,
    await createAccountDocument(),
    ownerId,
    memberId,
  ]) {
    refusals.push(await getRefusal(invoke(userId, name)));
  }
  expect(refusals).toEqual([refusal, refusal, null, null]);
});

test.each(['startCall', 'joinCall', 'setCallCamera', 'leaveCall'])(
  '%s refuses a signed-out caller',
  async name => {
    const functions = createCallFunctions({ ...admin, iceServers: [] });
    await expect(functions[name].run({ data: {} })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  },
);

test('leaveCall cannot remove another participant', async () => {
  const { troupeId, ownerId, memberIds, invoke, readCall } =
    await setUpTroupe(2);
  await callAs(ownerId, 'removeMember', { troupeId, userId: memberIds[1] });
  await invoke(ownerId, 'startCall');
  for (const userId of [...memberIds, await createAccountDocument()]) {
    await invoke(userId, 'leaveCall', { peerId: ownerId });
  }
  expect(Object.keys((await readCall()).participants)).toEqual([ownerId]);
});

test('free and lapsed members cannot start a call', async () => {
  const { memberIds, invoke, setProExpiry } = await setUpTroupe(2);
  await setProExpiry(memberIds[1], 1);
  for (const userId of memberIds) {
    expect(await getRefusal(invoke(userId, 'startCall'))).toBe('pro-required');
    expect(await getRefusal(invoke(userId, 'joinCall'))).toBe('call-ended');
  }
});

test('a call rings, becomes active, and ends with its last participant', async () => {
  const {
    ownerId,
    memberIds: [memberId],
    invoke,
    readCall,
  } = await setUpTroupe(1);
  const states = [];
  for (const [userId, name] of [
    [ownerId, 'startCall'],
    [memberId, 'joinCall'],
    [ownerId, 'leaveCall'],
    [memberId, 'leaveCall'],
  ]) {
    await invoke(userId, name);
    states.push((await readCall()).state);
  }
  expect(states).toEqual(['ringing', 'active', 'active', 'ended']);
});

test('joining returns the configured ICE servers', async () => {
  const { ownerId, invoke } = await setUpTroupe(0);
  expect((await invoke(ownerId, 'startCall')).iceServers).toEqual(ICE_SERVERS);
});

test('two concurrent starts give one call', async () => {
  const {
    ownerId,
    memberIds: [memberId],
    invoke,
    readCall,
    setProExpiry,
  } = await setUpTroupe(1);
  await setProExpiry(memberId, Date.now() + 1e9);
  const [first, second] = await Promise.all([
    invoke(ownerId, 'startCall'),
    invoke(memberId, 'startCall'),
  ]);
  expect(first.call.callId).toBe(second.call.callId);
  expect(Object.keys((await readCall()).participants)).toHaveLength(2);
});

test('concurrent camera requests stop at the limit until a slot is released', async () => {
  const { ownerId, memberIds, invoke } = await setUpTroupe(
    CALL_LIMITS.cameraCount,
  );
  await invoke(ownerId, 'startCall');
  await invoke(ownerId, 'setCallCamera');
  await Promise.all(memberIds.map(userId => invoke(userId, 'joinCall')));
  const refusals = await Promise.all(
    memberIds.map(userId => getRefusal(invoke(userId, 'setCallCamera'))),
  );
  expect(refusals.filter(Boolean)).toEqual(['cameras-full']);

  await invoke(ownerId, 'setCallCamera', { hasCamera: false });
  expect(
    await getRefusal(
      invoke(memberIds[refusals.indexOf('cameras-full')], 'setCallCamera'),
    ),
  ).toBeNull();
});

test('a whole troupe can answer at once', async () => {
  const { ownerId, memberIds, invoke, readCall } = await setUpTroupe(19);
  await invoke(ownerId, 'startCall');
  await Promise.all(memberIds.map(userId => invoke(userId, 'joinCall')));
  expect(Object.keys((await readCall()).participants)).toHaveLength(20);
});

test('a late leave from an earlier join is ignored', async () => {
  const { ownerId, invoke, readCall } = await setUpTroupe(0);
  await invoke(ownerId, 'startCall');
  await invoke(ownerId, 'joinCall', { peerId: 'second' });
  await invoke(ownerId, 'leaveCall');
  expect((await readCall()).participants[ownerId].peerId).toBe('second');
});

test('the sweep keeps only participants with a recent heartbeat', async () => {
  const {
    ownerId,
    memberIds: [memberId],
    invoke,
    readCall,
    clock,
    paths,
    functions,
  } = await setUpTroupe(1);
  await invoke(ownerId, 'startCall');
  await invoke(memberId, 'joinCall');
  clock.timeMs += CALL_LIMITS.heartbeatTimeoutMs + 1;
  await admin.firestore
    .doc(`${paths.presences}/${memberId}`)
    .set({ updatedAt: new Date(clock.timeMs) });
  await functions.sweepCalls.run({});
  expect(Object.keys((await readCall()).participants)).toEqual([memberId]);
});

test('the sweep ends an abandoned call and leaves no user id behind', async () => {
  const {
    ownerId,
    memberIds: [memberId],
    invoke,
    readCall,
    clock,
    paths,
    functions,
  } = await setUpTroupe(1);
  await invoke(ownerId, 'startCall');
  await invoke(memberId, 'joinCall');
  for (const path of [
    `${paths.presences}/${ownerId}`,
    `${paths.signals}/${ownerId}:${memberId}`,
    `${paths.signals}/${memberId}:${ownerId}`,
  ]) {
    await admin.firestore.doc(path).set({ updatedAt: new Date(clock.timeMs) });
  }
  clock.timeMs += CALL_LIMITS.heartbeatTimeoutMs + 1;
  await functions.sweepCalls.run({});
  expect(await readCall()).toEqual(
    expect.objectContaining({
      state: 'ended',
      startedBy: null,
      participants: {},
    }),
  );
  expect(await admin.firestore.doc(paths.call).listCollections()).toEqual([]);
});

test('an abandoned call cannot be joined before the sweep', async () => {
  const {
    ownerId,
    memberIds: [memberId],
    invoke,
    clock,
  } = await setUpTroupe(1);
  await invoke(ownerId, 'startCall');
  clock.timeMs += CALL_LIMITS.heartbeatTimeoutMs + 1;
  expect(await getRefusal(invoke(memberId, 'joinCall'))).toBe('call-ended');
});

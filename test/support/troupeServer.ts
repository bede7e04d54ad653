import { randomUUID } from 'node:crypto';
import { createTroupeFunctions } from '../../functions/src/troupes/createTroupeFunctions';
import { createInitialQuota } from '../../src/types/quota';
import { createAccount } from './feed';
import { admin, invokeCallable, readServerDocument } from './server';

/** Runs a troupe callable in this process, at `now`. */
export function callAs(
  userId: string,
  name: string,
  request: object,
  now = Date.now(),
) {
  return invokeCallable(
    createTroupeFunctions({ ...admin, now: () => now })[name],
    userId,
    request,
  );
}

/** Resolves to the refusal code, or to null if the call succeeded. */
export function getRefusal(call: Promise<unknown>) {
  return call.then(
    () => null,
    error => error.details?.refusal ?? Promise.reject(error),
  );
}

export async function createAccountDocument() {
  const { firestore } = admin;
  const userId = randomUUID();
  await firestore
    .batch()
    .set(firestore.doc(`users/${userId}`), createAccount('active'))
    .set(firestore.doc(`quotas/${userId}`), createInitialQuota(Date.now()))
    .commit();
  return userId;
}

export async function createScriptDocument(ownerId: string, fields = {}) {
  const scriptId = randomUUID();
  await admin.firestore.doc(`scripts/${scriptId}`).set({
    ownerId,
    troupeId: null,
    memberIds: [],
    title: 'The Ferry',
    sourceType: 'text',
    language: 'en',
    isFirstScript: false,
    isUploaded: true,
    isDeleted: false,
    version: 1,
    createdAt: 0,
    ...fields,
  });
  return scriptId;
}

/** A troupe whose owner shares one script, and which `memberCount` others have joined in order. */
export async function createServerTroupe(memberCount: number) {
  const ownerId = await createAccountDocument();
  const troupeId = randomUUID();
  const scriptId = await createScriptDocument(ownerId);
  await callAs(ownerId, 'createTroupe', { troupeId, name: 'Players' });
  await callAs(ownerId, 'shareScript', { scriptId, troupeId });
  const readTroupe = () => readServerDocument(`troupes/${troupeId}`);
  const { inviteCode: code } = await readTroupe();
  const memberIds = [];
  while (memberIds.length < memberCount) {
    memberIds.push(await createAccountDocument());
    await callAs(memberIds.at(-1), 'joinTroupe', { code });
  }
  return {
    troupeId,
    scriptId,
    ownerId,
    memberIds,
    code,
    readTroupe,
    readScript: () => readServerDocument(`scripts/${scriptId}`),
  };
}

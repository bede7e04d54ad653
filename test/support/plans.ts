import { setTimeout as sleep } from 'node:timers/promises';
import { emulatorEnvironment } from '../../dev/ports';
import { createCoreContext } from '../../functions/src/shared/createCoreContext';
import { addTimestamp } from '../../functions/src/shared/documents';
import { addUtcMonths } from '../../src/types/plans';
import type { QuotaFields } from '../../src/types/quota';

// Shared by Jest and Playwright tests, so it uses the globals of neither.
Object.assign(process.env, emulatorEnvironment);
const { firestore } = createCoreContext();

const CREATION_TIMEOUT_MS = 60000;

/** Waits for the document first: the app creates a new account in the background. */
async function updateDocument(path: string, fields: object) {
  const reference = firestore.doc(path);
  const deadline = Date.now() + CREATION_TIMEOUT_MS;
  while (!(await reference.get()).exists && Date.now() < deadline) {
    await sleep(50);
  }
  await reference.update(addTimestamp(fields));
}

export function setQuota(userId: string, fields: Partial<QuotaFields>) {
  return updateDocument(`quotas/${userId}`, fields);
}

/** Grants Pro without a purchase. An `expiresAt` in the past makes a lapsed Pro. */
export async function grantPro(
  userId: string,
  {
    startedAt = Date.now(),
    expiresAt = addUtcMonths(startedAt, 1),
  }: { startedAt?: number; expiresAt?: number } = {},
) {
  await setQuota(userId, { proStartedAt: startedAt, periodStart: startedAt });
  await updateDocument(`users/${userId}`, {
    plan: 'pro',
    proRenewsAt: expiresAt,
  });
}

import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { CoreContext } from './CoreContext';

export function createCoreContext(): CoreContext {
  const app = getApps()[0] ?? initializeApp();
  return { firestore: getFirestore(app), auth: getAuth(app), now: Date.now };
}

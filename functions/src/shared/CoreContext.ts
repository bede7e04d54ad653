import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface CoreContext {
  firestore: Firestore;
  auth: Auth;
  /** Epoch milliseconds. */
  now(): number;
}

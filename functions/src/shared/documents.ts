import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { toPlainDocument } from '../../../src/types/firestoreData';

/** Every write to a synchronized document needs this, or listeners miss it. */
export function addTimestamp<Fields extends object>(
  fields: Fields,
): Fields & { updatedAt: FieldValue } {
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

export function parseSnapshot<Value>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Value>,
): Value | undefined {
  return snapshot.exists ? schema.parse(toPlainDocument(snapshot)) : undefined;
}

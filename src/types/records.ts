import { z } from 'zod';

export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

/** Fields that every synchronized Firestore document has once decoded. */
export const syncedRecordSchema = z.object({
  id: z.string(),
  /** Server time in epoch milliseconds; 0 until the server has the record. */
  updatedAt: z.number().default(0),
  /** Deleted records stay as tombstones, so incremental listeners see them. */
  isDeleted: z.boolean().default(false),
});

export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** The fields of a record that its writer supplies. */
export type RecordFields<T extends SyncedRecord> = Omit<T, keyof SyncedRecord>;

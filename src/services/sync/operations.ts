import { z } from 'zod';
import type { CallableDefinition } from '../../types/callable';
import type { SyncedRecord } from '../../types/records';
import type { DocumentQuery } from '../backend/Backend';

/** A Firestore query that is mirrored on the phone. */
export interface CollectionDefinition<T extends SyncedRecord> {
  /** Names the mirror in storage; unique to the query, and never renamed. */
  key: string;
  query: DocumentQuery;
  /** A collection with a copy of each changed document, followed instead after the first sync. */
  changesPath?: string;
  schema: z.ZodType<T>;
  /**
   * `incremental` (the default) reads only what changed, and relies on tombstones.
   * `snapshot` rereads all matches; use it for small sets that documents can leave.
   */
  mode?: 'incremental' | 'snapshot';
}

const patchSchema = z.object({
  collectionKey: z.string(),
  path: z.string(),
  id: z.string(),
  fields: z.record(z.string(), z.unknown()),
  monotonicField: z.string().optional(),
});

/** The local effect of an operation, shown until the server confirms it. */
export type Patch = z.infer<typeof patchSchema>;

export const operationSchema = z.object({
  sequence: z.number(),
  /** Selects the OperationHandler. */
  type: z.string(),
  /** Operations are sent in order within a queue; queues do not block each other. */
  queue: z.string(),
  /** What the user sees if the server refuses it; includes any text they typed. */
  summary: z.string(),
  payload: z.unknown(),
  patches: z.array(patchSchema),
  /** A newer operation with the same key replaces this one, and so must set the same fields. */
  replacementKey: z.string().optional(),
  /** The user message of the server's refusal. */
  refusal: z.string().nullable(),
});
export type Operation = z.infer<typeof operationSchema> & {
  /** The user message of a failure that keeps repeating. Not stored. */
  stallReason?: string;
};

export type NewOperation = Pick<
  Operation,
  'type' | 'summary' | 'payload' | 'patches' | 'replacementKey'
> & { queue?: string };

export const DEFAULT_QUEUE = 'records';
export const CORRUPT_OPERATION_TYPE = 'corrupt';

/** Takes the position of an unreadable outbox entry, so that the user learns of the loss. */
export function createCorruptOperation(sequence: number): Operation {
  return {
    sequence,
    type: CORRUPT_OPERATION_TYPE,
    queue: DEFAULT_QUEUE,
    summary: 'A change made on this phone',
    payload: null,
    patches: [],
    refusal:
      'It was damaged before it could be sent. Check your latest work, and redo anything that is missing.',
  };
}

export const callPayloadSchema = z.object({
  name: z.string(),
  request: z.unknown(),
  refusals: z.record(z.string(), z.string()),
});

export function createPatch<T extends SyncedRecord>(
  collection: CollectionDefinition<T>,
  id: string,
  fields: NoInfer<Partial<Omit<T, 'id' | 'updatedAt'>>>,
  monotonicField?: keyof T & string,
): Patch {
  const definedFields = Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );
  return {
    collectionKey: collection.key,
    path: collection.query.path,
    id,
    fields: definedFields,
    monotonicField,
  };
}

/** An operation that commits `patches` atomically to documents that the user owns. */
export function createWriteOperation(
  summary: string,
  patches: Patch[],
): NewOperation {
  return { type: 'write', summary, payload: null, patches };
}

/** An operation that invokes a callable, which must be idempotent for `request`. */
export function createCallOperation<Request extends z.ZodType>(
  summary: string,
  { name, refusals }: CallableDefinition<Request>,
  request: z.input<Request>,
  patches: Patch[] = [],
): NewOperation {
  return {
    type: 'call',
    summary,
    payload: { name, request, refusals },
    patches,
  };
}

import type { z } from 'zod';
import type { CallableDefinition } from '../../types/callable';
import type { Unsubscribe } from '../../types/clock';
import type { DocumentFields, PlainDocument } from '../../types/firestoreData';

export type QueryFilter = readonly [
  field: string,
  operator: '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains',
  value: unknown,
];

export interface DocumentQuery {
  /** The collection's path. */
  path: string;
  /** Reads this one document, and ignores the fields below. */
  documentId?: string;
  filters?: readonly QueryFilter[];
  /** Keeps documents whose `updatedAt` is later than this epoch time. */
  updatedAfter?: number;
  orderBy?: readonly [field: string, direction: 'asc' | 'desc'];
  limit?: number;
}

export interface ServerSnapshot {
  /** Documents added or modified since the previous snapshot of this listener. */
  changed: readonly PlainDocument[];
  /** Decodes every document that now matches. */
  getAll(): PlainDocument[];
}

export interface DocumentWrite {
  path: string;
  id: string;
  /** Each named top-level field is replaced; `updatedAt` is set to server time. */
  fields: DocumentFields;
  /** Skips the write if the server has a greater value in this numeric field. */
  monotonicField?: string;
}

/** The server as one account sees it. Every method rejects with an AppError. */
export interface Backend {
  call<Request extends z.ZodType, Response extends z.ZodType>(
    definition: CallableDefinition<Request, Response>,
    request: z.input<Request>,
  ): Promise<z.output<Response>>;
  /** Commits the writes atomically, and rejects rather than waits when offline. */
  write(writes: readonly DocumentWrite[]): Promise<void>;
  read(query: DocumentQuery): Promise<PlainDocument[]>;
  /** Reports only snapshots that the server confirmed. An error ends the listener. */
  listen(
    query: DocumentQuery,
    onSnapshot: (snapshot: ServerSnapshot) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Drops the connection's backoff after the network returns. */
  reconnect(): Promise<void>;
}

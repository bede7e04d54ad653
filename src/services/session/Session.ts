import type { Devices } from '../../device/Devices';
import type { Unsubscribe } from '../../types/clock';
import type { Backend } from '../backend/Backend';
import type { StoredValues } from '../storage/StoredValue';
import type { Operation } from '../sync/operations';
import type { Outbox } from '../sync/Outbox';
import type { RecordStore } from '../sync/RecordStore';

/** Everything that belongs to the signed-in account. Feature services take it as a parameter. */
export interface Session {
  userId: string;
  devices: Devices;
  backend: Backend;
  store: RecordStore;
  outbox: Outbox;
  /** This account's values that never leave the phone. */
  localValues: StoredValues;
  close(): void;
}

/** Must be idempotent. An AppError refuses the operation; any other failure retries it. */
export type OperationHandler = (
  session: Session,
  operation: Operation,
) => Promise<void>;

/** What a feature adds to every session. */
export interface SessionModule {
  /** Keyed by operation type. Types are stored, so they are never renamed. */
  operationHandlers?: Record<string, OperationHandler>;
  /** Starts background work that lasts until the session closes. */
  start?(session: Session): Unsubscribe;
}

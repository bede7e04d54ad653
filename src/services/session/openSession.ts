import uniq from 'lodash/uniq';
import { z } from 'zod';
import type { Devices } from '../../device/Devices';
import type { Backend } from '../backend/Backend';
import { JsonStorage } from '../storage/JsonStorage';
import { StoredValues } from '../storage/StoredValue';
import { StallError } from '../sync/operationErrors';
import { callPayloadSchema } from '../sync/operations';
import { Outbox } from '../sync/Outbox';
import { RecordStore } from '../sync/RecordStore';
import { sendWriteOperation } from './sendWriteOperation';
import type { OperationHandler, Session, SessionModule } from './Session';

const ACCOUNTS_PREFIX = 'cuelight/accounts/';

const GENERIC_HANDLERS: Record<string, OperationHandler> = {
  write: sendWriteOperation,
  async call({ backend }, { payload }) {
    const { name, request, refusals } = callPayloadSchema.parse(payload);
    await backend.call(
      { name, refusals, request: z.unknown(), response: z.unknown() },
      request,
    );
  },
};

const UNSUPPORTED_OPERATION_MESSAGE =
  "This version of Cuelight can't send this. Update the app.";

interface SessionOptions {
  userId: string;
  devices: Devices;
  backend: Backend;
  modules: readonly SessionModule[];
}

/** The user ids of the accounts that have a copy on this phone. */
export async function listStoredUserIds({
  storage,
}: Pick<Devices, 'storage'>): Promise<string[]> {
  const keys = await new JsonStorage(storage, ACCOUNTS_PREFIX).listKeys();
  return uniq(keys.map(key => key.slice(0, key.indexOf('/'))));
}

/** The root of everything that key-value storage holds for one account. */
export function getAccountStorage(
  { storage }: Pick<Devices, 'storage'>,
  userId: string,
): JsonStorage {
  return new JsonStorage(storage, `${ACCOUNTS_PREFIX}${userId}/`);
}

export async function openSession({
  userId,
  devices,
  backend,
  modules,
}: SessionOptions): Promise<Session> {
  const { clock, connectivity } = devices;
  const storage = getAccountStorage(devices, userId);
  const outbox = new Outbox(storage.createScope('outbox'), clock);
  await outbox.load();
  const store = new RecordStore(storage.createScope('records'), {
    outbox,
    backend,
    clock,
  });

  const stopCallbacks = [
    () => outbox.stop(),
    connectivity.subscribe(() => {
      if (connectivity.isOnline()) {
        const retryNow = (): void => outbox.retryNow();
        backend.reconnect().then(retryNow, retryNow);
      }
    }),
  ];
  const session: Session = {
    userId,
    devices,
    backend,
    store,
    outbox,
    localValues: new StoredValues(storage.createScope('local')),
    close() {
      stopCallbacks.splice(0).forEach(stop => stop());
      store.close();
    },
  };

  const handlers = { ...GENERIC_HANDLERS };
  for (const { operationHandlers, start } of modules) {
    Object.assign(handlers, operationHandlers);
    if (start) {
      stopCallbacks.push(start(session));
    }
  }
  outbox.start(async operation => {
    const handleOperation = handlers[operation.type];
    if (!handleOperation) {
      throw new StallError(
        `No handler for operation.type ${operation.type}`,
        UNSUPPORTED_OPERATION_MESSAGE,
      );
    }
    await handleOperation(session, operation).catch((error: unknown) => {
      throw error instanceof z.ZodError
        ? new StallError(
            `Invalid payload for operation.type ${operation.type}: ${error.message}`,
            UNSUPPORTED_OPERATION_MESSAGE,
          )
        : error;
    });
    await store.refreshDocuments(operation.patches);
  });
  return session;
}

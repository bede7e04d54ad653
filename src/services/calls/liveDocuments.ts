import type { z } from 'zod';
import type { Unsubscribe } from '../../types/clock';
import type { DocumentFields } from '../../types/firestoreData';
import type { DocumentQuery } from '../backend/Backend';
import type { Session } from '../session/Session';
import { getCallRetryDelayMs } from './callRetryDelay';

// Signals and presences bypass the cache and the outbox: they must not outlive the call.

/** Reports every valid matching document on each change, and restarts after an error. */
export function watchDocuments<Value>(
  { backend, devices }: Session,
  query: DocumentQuery,
  schema: z.ZodType<Value>,
  onChange: (values: Value[]) => void,
): Unsubscribe {
  let stopListener: Unsubscribe;
  const startListener = (failureCount: number): void => {
    stopListener = backend.listen(
      query,
      ({ getAll }) =>
        onChange(
          getAll().flatMap(document => schema.safeParse(document).data ?? []),
        ),
      () => {
        stopListener = devices.clock.schedule(
          () => startListener(failureCount + 1),
          getCallRetryDelayMs(failureCount),
        );
      },
    );
  };
  startListener(0);
  return () => stopListener();
}

/** Writes the latest fields of one document, one request at a time, and retries failures. */
export class DocumentPublisher {
  private pendingFields: DocumentFields | null = null;
  private isClosed = false;

  constructor(
    private readonly session: Session,
    private readonly path: string,
    private readonly id: string,
  ) {}

  publishFields(fields: DocumentFields): void {
    const isIdle = this.pendingFields === null;
    this.pendingFields = fields;
    if (isIdle) {
      void this.flushFields(0);
    }
  }

  close(): void {
    this.isClosed = true;
  }

  private async flushFields(failureCount: number): Promise<void> {
    const { session, path, id } = this;
    try {
      while (this.pendingFields && !this.isClosed) {
        const fields = this.pendingFields;
        await session.backend.write([{ path, id, fields }]);
        if (this.pendingFields === fields) {
          this.pendingFields = null;
        }
      }
    } catch {
      session.devices.clock.schedule(
        () => void this.flushFields(failureCount + 1),
        getCallRetryDelayMs(failureCount),
      );
    }
  }
}

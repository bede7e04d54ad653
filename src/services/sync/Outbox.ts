import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../types/clock';
import { AppError, TransientError } from '../../types/errors';
import type { JsonStorage } from '../storage/JsonStorage';
import {
  operationSchema,
  type NewOperation,
  type Operation,
} from './operations';
import { getRetryDelayMs } from './retryDelay';

const DEFAULT_QUEUE = 'records';

function isRefusal(error: unknown): error is AppError {
  return (
    error instanceof AppError &&
    !(error instanceof TransientError) &&
    error.code !== 'storage-failed'
  );
}

/**
 * The durable queue of one account's unsent changes. Storing an operation is
 * the only write that a change needs, because screens read its patches.
 */
export class Outbox {
  /** Pending and refused operations, oldest first. */
  readonly operations = createStore<readonly Operation[]>(() => []);
  private readonly drainingQueues = new Set<string>();
  private readonly retryTriggers = new Set<() => void>();
  private lastEnqueue: Promise<unknown> = Promise.resolve();
  private nextSequence = 1;
  private send: ((operation: Operation) => Promise<void>) | null = null;

  constructor(
    private readonly storage: JsonStorage,
    private readonly clock: Clock,
  ) {}

  async load(): Promise<void> {
    const keys = (await this.storage.listKeys()).sort(
      (a, b) => Number(a) - Number(b),
    );
    const operations = await this.storage.readMany(keys, operationSchema);
    this.nextSequence = Number(keys.at(-1) ?? 0) + 1;
    this.operations.setState(
      operations.filter(operation => operation !== undefined),
      true,
    );
  }

  start(send: (operation: Operation) => Promise<void>): void {
    this.send = send;
    this.drainQueues();
  }

  stop(): void {
    this.send = null;
    this.retryNow();
  }

  /** Resolves once the operations are stored; rejects with `storage-failed` otherwise. */
  enqueue(...newOperations: NewOperation[]): Promise<void> {
    const operations = newOperations.map(operation => ({
      ...operation,
      queue: operation.queue ?? DEFAULT_QUEUE,
      sequence: this.nextSequence++,
      refusal: null,
    }));
    const result = this.lastEnqueue.then(async () => {
      await this.storage.writeMany(
        operations.map(operation => [String(operation.sequence), operation]),
      );
      this.operations.setState(current => [...current, ...operations], true);
      this.drainQueues();
    });
    this.lastEnqueue = result.catch(() => undefined);
    return result;
  }

  /** Cancels every backoff delay. */
  retryNow(): void {
    [...this.retryTriggers].forEach(triggerRetry => triggerRetry());
  }

  /** Sends a refused operation again. */
  async resubmit(operation: Operation): Promise<void> {
    await this.setRefusal(operation, null);
    this.drainQueues();
  }

  async remove({ sequence }: Operation): Promise<void> {
    await this.storage.removeMany([String(sequence)]);
    this.operations.setState(
      current => current.filter(operation => operation.sequence !== sequence),
      true,
    );
  }

  private async setRefusal(
    operation: Operation,
    refusal: string | null,
  ): Promise<void> {
    const updated = { ...operation, refusal };
    await this.storage.write(String(operation.sequence), updated);
    this.operations.setState(
      current =>
        current.map(other =>
          other.sequence === operation.sequence ? updated : other,
        ),
      true,
    );
  }

  private drainQueues(): void {
    for (const { queue, refusal } of this.operations.getState()) {
      if (refusal === null && !this.drainingQueues.has(queue)) {
        void this.drainQueue(queue);
      }
    }
  }

  private async drainQueue(queue: string): Promise<void> {
    this.drainingQueues.add(queue);
    let failureCount = 0;
    while (this.send) {
      const operation = this.operations
        .getState()
        .find(
          candidate => candidate.queue === queue && candidate.refusal === null,
        );
      if (!operation) {
        break;
      }
      try {
        await this.deliverOperation(operation);
        failureCount = 0;
      } catch {
        await this.waitForRetry(getRetryDelayMs(failureCount++));
      }
    }
    this.drainingQueues.delete(queue);
  }

  private async deliverOperation(operation: Operation): Promise<void> {
    let refusal: string | null = null;
    try {
      await this.send?.(operation);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      refusal = error.userMessage;
    }
    // After stop(), the stored queue may belong to a newer Outbox.
    if (this.send) {
      await (refusal === null
        ? this.remove(operation)
        : this.setRefusal(operation, refusal));
    }
  }

  private async waitForRetry(delayMs: number): Promise<void> {
    if (!this.send) {
      return;
    }
    await new Promise<void>(resolve => {
      const triggerRetry = (): void => {
        cancelTimer();
        this.retryTriggers.delete(triggerRetry);
        resolve();
      };
      const cancelTimer = this.clock.schedule(triggerRetry, delayMs);
      this.retryTriggers.add(triggerRetry);
    });
  }
}

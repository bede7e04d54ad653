import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../types/clock';
import { hasErrorCode } from '../../types/errors';
import type { JsonStorage } from '../storage/JsonStorage';
import { isRefusal, isStall } from './operationErrors';
import { findSendableOperation } from './operationOrder';
import {
  DEFAULT_QUEUE,
  createCorruptOperation,
  operationSchema,
  type NewOperation,
  type Operation,
} from './operations';
import { getRetryDelayMs } from './retryDelay';

const RETRY_COUNT_BEFORE_STALL = 4;
export const STALL_RETRY_DELAY_MS = 2 * 60 * 1000;
const RATE_LIMIT_STALL_REASON =
  "You've sent a lot in a short time. This is saved, and Cuelight will send it a little later.";

/**
 * The durable queue of one account's unsent changes. Storing an operation is
 * the only write that a change needs, because screens read its patches.
 */
export class Outbox {
  /** Pending and refused operations, oldest first. */
  readonly operations = createStore<readonly Operation[]>(() => []);
  private readonly drainingQueues = new Set<string>();
  private readonly pausedSequences = new Set<number>();
  private readonly retryTriggers = new Set<() => void>();
  private lastEnqueue: Promise<unknown> = Promise.resolve();
  private nextSequence = 1;
  private send: ((operation: Operation) => Promise<void>) | null = null;

  constructor(
    private readonly storage: JsonStorage,
    private readonly clock: Clock,
  ) {}

  async load(): Promise<void> {
    const sequences = (await this.storage.listKeys())
      .map(Number)
      .filter(Number.isInteger)
      .sort((a, b) => a - b);
    const operations = await this.storage.readMany(
      sequences.map(String),
      operationSchema,
    );
    this.nextSequence = (sequences.at(-1) ?? 0) + 1;
    this.operations.setState(
      sequences.map(
        (sequence, index) =>
          operations[index] ?? createCorruptOperation(sequence),
      ),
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
      // An operation that cannot be removed is sent, and then overwritten by the newer one.
      await this.removeReplaced(operations).catch(() => undefined);
      this.drainQueues();
    });
    this.lastEnqueue = result.catch(() => undefined);
    return result;
  }

  /** Cancels every backoff delay. */
  retryNow(): void {
    [...this.retryTriggers].forEach(triggerRetry => triggerRetry());
  }

  /** Sends a refused or stalled operation again. */
  async resubmit(operation: Operation): Promise<void> {
    await this.setRefusal(operation, null);
    this.retryNow();
    this.drainQueues();
  }

  async remove(...operations: Operation[]): Promise<void> {
    const sequences = operations.map(({ sequence }) => sequence);
    await this.storage.removeMany(sequences.map(String));
    this.operations.setState(
      current =>
        current.filter(({ sequence }) => !sequences.includes(sequence)),
      true,
    );
    this.drainQueues();
  }

  private async removeReplaced(added: readonly Operation[]): Promise<void> {
    const replaced = added.flatMap(({ replacementKey, sequence }) =>
      replacementKey === undefined
        ? []
        : this.operations
            .getState()
            .filter(
              other =>
                other.replacementKey === replacementKey &&
                other.sequence < sequence,
            ),
    );
    if (replaced.length > 0) {
      await this.remove(...replaced);
    }
  }

  private async setRefusal(
    operation: Operation,
    refusal: string | null,
  ): Promise<void> {
    const isQueued = this.operations
      .getState()
      .some(({ sequence }) => sequence === operation.sequence);
    if (isQueued) {
      const updated = { ...operation, refusal, stallReason: undefined };
      await this.storage.write(String(operation.sequence), updated);
      this.updateOperation(updated);
    }
  }

  private updateOperation(updated: Operation): void {
    this.operations.setState(
      current =>
        current.map(other =>
          other.sequence === updated.sequence ? updated : other,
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
      const operation = findSendableOperation(
        this.operations
          .getState()
          .filter(other => other.queue === queue && other.refusal === null),
        this.pausedSequences,
      );
      if (!operation) {
        break;
      }
      try {
        await this.deliverOperation(operation);
        failureCount = 0;
      } catch (error) {
        const hasFailedRepeatedly =
          failureCount >= RETRY_COUNT_BEFORE_STALL ||
          operation.stallReason !== undefined;
        if (hasErrorCode(error, 'rate-limited')) {
          // Quick retries cannot succeed, and would delay a block or a report queued behind.
          void this.pauseOperation(operation, RATE_LIMIT_STALL_REASON);
          failureCount = 0;
        } else if (hasFailedRepeatedly && isStall(error)) {
          void this.pauseOperation(operation, error.userMessage);
          failureCount = 0;
        } else {
          await this.waitForRetry(getRetryDelayMs(failureCount++));
        }
      }
    }
    this.drainingQueues.delete(queue);
  }

  /** Lets the operations that do not depend on `operation` go first, until its next retry. */
  private async pauseOperation(
    operation: Operation,
    stallReason: string,
  ): Promise<void> {
    this.pausedSequences.add(operation.sequence);
    this.updateOperation({ ...operation, stallReason });
    await this.waitForRetry(STALL_RETRY_DELAY_MS);
    this.pausedSequences.delete(operation.sequence);
    this.drainQueues();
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

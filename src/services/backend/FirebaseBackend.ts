import {
  Timestamp,
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
  type Query,
  type Transaction,
} from 'firebase/firestore';
import { doc as restDoc, getDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import type { Connectivity } from '../../device/coreDevices';
import type { CallableDefinition } from '../../types/callable';
import type { Unsubscribe } from '../../types/clock';
import { TransientError } from '../../types/errors';
import {
  toPlainDocument,
  toTimestampParts,
  type PlainDocument,
} from '../../types/firestoreData';
import type {
  Backend,
  DocumentQuery,
  DocumentWrite,
  ServerSnapshot,
} from './Backend';
import { toAppError } from './backendErrors';
import type { FirebaseClient } from './firebaseClient';

export class FirebaseBackend implements Backend {
  constructor(
    private readonly client: FirebaseClient,
    private readonly userId: string,
    private readonly connectivity: Connectivity,
  ) {}

  call<Request extends z.ZodType, Response extends z.ZodType>(
    definition: CallableDefinition<Request, Response>,
    request: z.input<Request>,
  ): Promise<z.output<Response>> {
    return this.sendRequest(async () => {
      const { data } = await httpsCallable(
        this.client.functions,
        definition.name,
      )(request);
      return definition.response.parse(data);
    }, definition.refusals);
  }

  // A transaction bypasses the SDK's in-memory queue, so the Outbox alone owns retries.
  write(writes: readonly DocumentWrite[]): Promise<void> {
    const { firestore } = this.client;
    const commitWrites = async (transaction: Transaction): Promise<void> => {
      const staleFlags = await Promise.all(
        writes.map(write => this.isStale(transaction, write)),
      );
      for (const { path, id, fields } of writes.filter(
        (_, index) => !staleFlags[index],
      )) {
        const data = { ...fields, updatedAt: serverTimestamp() };
        transaction.set(doc(firestore, path, id), data, {
          mergeFields: Object.keys(data),
        });
      }
    };
    return this.sendRequest(() =>
      runTransaction(firestore, commitWrites, { maxAttempts: 1 }),
    );
  }

  read(documentQuery: DocumentQuery): Promise<PlainDocument[]> {
    const { path, documentId } = documentQuery;
    return this.sendRequest(async () => {
      if (documentId === undefined) {
        return (
          await getDocsFromServer(this.buildQuery(documentQuery))
        ).docs.map(toPlainDocument);
      }
      const snapshot = await getDoc(
        restDoc(this.client.restFirestore, path, documentId),
      );
      return snapshot.exists() ? [toPlainDocument(snapshot)] : [];
    });
  }

  listen(
    documentQuery: DocumentQuery,
    onServerSnapshot: (snapshot: ServerSnapshot) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    const { path, documentId } = documentQuery;
    const options = { includeMetadataChanges: true };
    const reportError = (error: Error): void => onError(toAppError(error));

    if (documentId !== undefined) {
      return onSnapshot(
        doc(this.client.firestore, path, documentId),
        options,
        snapshot => {
          if (!snapshot.metadata.fromCache) {
            const changed = snapshot.exists()
              ? [toPlainDocument(snapshot)]
              : [];
            onServerSnapshot({ changed, getAll: () => changed });
          }
        },
        reportError,
      );
    }

    // Changes in cached snapshots are not repeated, so they are buffered until the server confirms.
    const bufferedChanges = new Map<string, PlainDocument>();
    return onSnapshot(
      this.buildQuery(documentQuery),
      options,
      snapshot => {
        for (const change of snapshot.docChanges()) {
          if (change.type === 'removed') {
            bufferedChanges.delete(change.doc.id);
          } else {
            bufferedChanges.set(change.doc.id, toPlainDocument(change.doc));
          }
        }
        if (!snapshot.metadata.fromCache) {
          const changed = [...bufferedChanges.values()];
          bufferedChanges.clear();
          onServerSnapshot({
            changed,
            getAll: () => snapshot.docs.map(toPlainDocument),
          });
        }
      },
      reportError,
    );
  }

  async reconnect(): Promise<void> {
    await disableNetwork(this.client.firestore);
    await enableNetwork(this.client.firestore);
  }

  private async sendRequest<Result>(
    send: () => Promise<Result>,
    refusals?: Record<string, string>,
  ): Promise<Result> {
    if (!this.connectivity.isOnline()) {
      throw new TransientError('connectivity.isOnline() is false');
    }
    await this.client.auth.authStateReady();
    // One account's queued work must never be sent with another account's token.
    if (this.client.auth.currentUser?.uid !== this.userId) {
      throw new TransientError(`currentUser.uid is not ${this.userId}`);
    }
    try {
      return await send();
    } catch (error) {
      throw toAppError(error, refusals);
    }
  }

  private async isStale(
    transaction: Transaction,
    { path, id, fields, monotonicField }: DocumentWrite,
  ): Promise<boolean> {
    if (monotonicField === undefined) {
      return false;
    }
    const snapshot = await transaction.get(
      doc(this.client.firestore, path, id),
    );
    return (
      Number(snapshot.get(monotonicField)) > Number(fields[monotonicField])
    );
  }

  private buildQuery({
    path,
    filters = [],
    updatedAfter,
    orderBy: order,
    limit: maxCount,
  }: DocumentQuery): Query {
    let result = query(
      collection(this.client.firestore, path),
      ...filters.map(filter => where(...filter)),
    );
    if (updatedAfter !== undefined) {
      const { seconds, nanoseconds } = toTimestampParts(updatedAfter);
      result = query(
        result,
        where('updatedAt', '>', new Timestamp(seconds, nanoseconds)),
      );
    }
    if (order) {
      result = query(result, orderBy(...order));
    }
    return maxCount === undefined ? result : query(result, limit(maxCount));
  }
}

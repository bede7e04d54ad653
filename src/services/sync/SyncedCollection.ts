import { createStore } from 'zustand/vanilla';
import type { Clock, Unsubscribe } from '../../types/clock';
import type { SyncedRecord } from '../../types/records';
import type { Backend, ServerSnapshot } from '../backend/Backend';
import type { DocumentCache } from './DocumentCache';
import type { CollectionDefinition, Operation, Patch } from './operations';
import type { Outbox } from './Outbox';
import { getRetryDelayMs } from './retryDelay';

export interface CollectionState<T> {
  /** True once the phone's copy has been read. */
  isLoaded: boolean;
  /** True once the phone has had a complete copy, now or in an earlier run. */
  hasSynced: boolean;
  /** `hasSynced`, and every cached document passes the schema, so an absent record is really gone. */
  isComplete: boolean;
  /** Records that are not deleted, in no particular order. */
  records: readonly T[];
  recordsById: ReadonlyMap<string, T>;
}

interface CollectionDependencies {
  cache: DocumentCache;
  outbox: Outbox;
  backend: Backend;
  clock: Clock;
}

/** What screens read: the cached documents with the outbox's patches applied over them. */
export class SyncedCollection<T extends SyncedRecord> {
  readonly state = createStore<CollectionState<T>>(() => ({
    isLoaded: false,
    hasSynced: false,
    isComplete: false,
    records: [],
    recordsById: new Map(),
  }));
  readonly loaded: Promise<void>;
  private patchesById = new Map<string, Patch[]>();
  /** Cached documents that fail the schema. */
  private readonly invalidIds = new Set<string>();
  private idsToRepair: string[] = [];
  private retainCount = 0;
  private stopListener: Unsubscribe | null = null;

  constructor(
    private readonly definition: CollectionDefinition<T>,
    private readonly dependencies: CollectionDependencies,
  ) {
    this.loaded = this.loadRecords();
  }

  /** Returns the record even if it is deleted. */
  findRecord(id: string): T | undefined {
    let document = this.dependencies.cache.getDocument(id);
    for (const { fields } of this.patchesById.get(id) ?? []) {
      document = { ...document, ...fields, id };
    }
    return document && this.definition.schema.safeParse(document).data;
  }

  /** Keeps the collection in sync with the server until the result is called. */
  retain(): Unsubscribe {
    this.retainCount++;
    void this.loaded.then(() => {
      if (this.retainCount > 0 && !this.stopListener) {
        this.startListener(0);
      }
    });
    return () => {
      if (--this.retainCount <= 0) {
        this.close();
      }
    };
  }

  close(): void {
    this.retainCount = 0;
    this.stopListener?.();
    this.stopListener = null;
  }

  private async loadRecords(): Promise<void> {
    const { cache, outbox } = this.dependencies;
    await cache.loaded;
    const patchedIds = this.indexPatches(outbox.operations.getState());
    const cachedIds = cache.listDocuments().map(({ id }) => id);
    this.refreshRecords([...cachedIds, ...patchedIds]);
    this.idsToRepair = [...this.invalidIds];
    cache.onChange = changedIds => this.handleCacheChange(changedIds);
    outbox.operations.subscribe(operations => {
      const changedIds = this.indexPatches(operations);
      if (changedIds.length > 0) {
        this.refreshRecords(changedIds);
      }
    });
  }

  private handleCacheChange(changedIds: readonly string[]): void {
    const hadSynced = this.state.getState().hasSynced;
    this.refreshRecords(changedIds);
    const { hasSynced } = this.state.getState();
    // A cleared cache needs every document again; after a first sync, only `changesPath` matters.
    const isListenerOutdated = hadSynced
      ? !hasSynced
      : hasSynced && this.definition.changesPath !== undefined;
    if (isListenerOutdated && this.stopListener) {
      this.stopListener();
      this.startListener(0);
    }
  }

  /** Returns the ids whose list of patches changed. */
  private indexPatches(operations: readonly Operation[]): string[] {
    const previous = this.patchesById;
    const current = new Map<string, Patch[]>();
    for (const { patches } of operations.filter(
      ({ refusal }) => refusal === null,
    )) {
      for (const patch of patches.filter(
        ({ collectionKey }) => collectionKey === this.definition.key,
      )) {
        current.set(patch.id, [...(current.get(patch.id) ?? []), patch]);
      }
    }
    this.patchesById = current;
    // One outbox update only adds or only removes patches, so lengths are enough to compare.
    return [...new Set([...previous.keys(), ...current.keys()])].filter(
      id => previous.get(id)?.length !== current.get(id)?.length,
    );
  }

  private refreshRecords(ids: readonly string[]): void {
    const { cache } = this.dependencies;
    const recordsById = new Map(this.state.getState().recordsById);
    for (const id of ids) {
      const record = this.findRecord(id);
      if (record && !record.isDeleted) {
        recordsById.set(id, record);
      } else {
        recordsById.delete(id);
      }
      if (!record && cache.getDocument(id)) {
        this.invalidIds.add(id);
      } else {
        this.invalidIds.delete(id);
      }
    }
    const hasSynced = cache.cursor !== null;
    this.state.setState({
      isLoaded: true,
      hasSynced,
      isComplete: hasSynced && this.invalidIds.size === 0,
      records: [...recordsById.values()],
      recordsById,
    });
  }

  private startListener(previousFailureCount: number): void {
    let failureCount = previousFailureCount;
    const { cache, backend, clock } = this.dependencies;
    const { query, mode, changesPath = query.path } = this.definition;
    const path = cache.cursor === null ? query.path : changesPath;
    // A late "missing" snapshot must not remove a document that was created after the listener started.
    let canRemove =
      query.documentId === undefined ||
      cache.getDocument(query.documentId) !== undefined;
    this.stopListener = backend.listen(
      mode === 'snapshot'
        ? query
        : { ...query, path, updatedAfter: cache.cursor ?? 0 },
      snapshot => {
        failureCount = 0;
        canRemove ||= snapshot.changed.length > 0;
        this.storeSnapshot(snapshot, canRemove);
        // After a failure, the next start finds the same documents.
        this.repairDocuments().catch(() => undefined);
      },
      () => {
        this.stopListener = clock.schedule(
          () => this.startListener(failureCount + 1),
          getRetryDelayMs(failureCount),
        );
      },
    );
  }

  /** The cursor is past these documents, so the listener does not deliver them again. */
  private async repairDocuments(): Promise<void> {
    const { cache, backend } = this.dependencies;
    const { path } = this.definition.query;
    for (const documentId of this.idsToRepair.splice(0)) {
      await cache.applyChanges(await backend.read({ path, documentId }));
    }
  }

  private storeSnapshot(
    { changed, getAll }: ServerSnapshot,
    canRemove: boolean,
  ): void {
    const { cache } = this.dependencies;
    const cursor = changed.reduce(
      (latest, { updatedAt }) => Math.max(latest, Number(updatedAt ?? 0)),
      cache.cursor ?? 0,
    );
    let removedIds: string[] = [];
    if (this.definition.mode === 'snapshot' && canRemove) {
      const matchingIds = new Set(getAll().map(({ id }) => id));
      removedIds = cache
        .listDocuments()
        .map(({ id }) => id)
        .filter(id => !matchingIds.has(id));
    }
    // A failed save leaves the stored cursor behind, so the next run downloads these again.
    cache.applyChanges(changed, { removedIds, cursor }).catch(() => undefined);
  }
}

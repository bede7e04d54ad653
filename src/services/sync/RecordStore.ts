import type { Clock } from '../../types/clock';
import { hasErrorCode } from '../../types/errors';
import type { SyncedRecord } from '../../types/records';
import type { Backend } from '../backend/Backend';
import type { JsonStorage } from '../storage/JsonStorage';
import { DocumentCache } from './DocumentCache';
import type { CollectionDefinition, Patch } from './operations';
import type { Outbox } from './Outbox';
import { SyncedCollection, type CollectionState } from './SyncedCollection';

/** One account's mirrored collections, each loaded on first use. */
export class RecordStore {
  private readonly caches = new Map<string, DocumentCache>();
  private readonly collections = new Map<
    string,
    Pick<SyncedCollection<SyncedRecord>, 'close'>
  >();

  constructor(
    private readonly storage: JsonStorage,
    private readonly dependencies: {
      outbox: Outbox;
      backend: Backend;
      clock: Clock;
    },
  ) {}

  getCollection<T extends SyncedRecord>(
    definition: CollectionDefinition<T>,
  ): SyncedCollection<T> {
    const { key } = definition;
    const collection =
      this.collections.get(key) ??
      new SyncedCollection(definition, {
        ...this.dependencies,
        cache: this.getCache(key),
      });
    this.collections.set(key, collection);
    // A key always names the same definition.
    return collection as SyncedCollection<T>;
  }

  /** Reads the phone's copy without contacting the server. */
  async loadCollection<T extends SyncedRecord>(
    definition: CollectionDefinition<T>,
  ): Promise<CollectionState<T>> {
    const collection = this.getCollection(definition);
    await collection.loaded;
    return collection.state.getState();
  }

  async loadCache(collectionKey: string): Promise<DocumentCache> {
    const cache = this.getCache(collectionKey);
    await cache.loaded;
    return cache;
  }

  /**
   * Stores the server's version of each patched document, so that the patches
   * can be dropped. The patch itself may be stale if its reply was once lost.
   */
  async refreshDocuments(patches: readonly Patch[]): Promise<void> {
    await Promise.all(
      [...new Set(patches.map(patch => patch.collectionKey))].map(
        async collectionKey => {
          const reads = patches
            .filter(patch => patch.collectionKey === collectionKey)
            .map(({ path, id }) =>
              this.dependencies.backend
                .read({ path, documentId: id })
                .catch((error: unknown) => {
                  if (hasErrorCode(error, 'permission-denied')) {
                    return [];
                  }
                  throw error;
                }),
            );
          const documents = (await Promise.all(reads)).flat();
          await (await this.loadCache(collectionKey)).applyChanges(documents);
        },
      ),
    );
  }

  async listCollectionKeys(keyPrefix: string): Promise<string[]> {
    const collectionKeys = (await this.storage.listKeys())
      .filter(storageKey => storageKey.startsWith(keyPrefix))
      .map(storageKey => storageKey.slice(0, storageKey.lastIndexOf('/')));
    return [...new Set(collectionKeys)];
  }

  /** Erases the phone's copy of every collection whose key starts with `keyPrefix`. */
  async clearCollections(keyPrefix: string): Promise<void> {
    for (const collectionKey of await this.listCollectionKeys(keyPrefix)) {
      await (await this.loadCache(collectionKey)).clear();
    }
  }

  close(): void {
    this.collections.forEach(collection => collection.close());
  }

  private getCache(collectionKey: string): DocumentCache {
    const cache =
      this.caches.get(collectionKey) ??
      new DocumentCache(this.storage.createScope(collectionKey));
    this.caches.set(collectionKey, cache);
    return cache;
  }
}

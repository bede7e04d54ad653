import { resolveChange } from '../../functions/src/scripts/resolveChange';

/** A minimal server for property tests. The same scenarios also run against the emulators. */
export class InMemoryBackend {
  private readonly collections = new Map<
    string,
    Map<string, Record<string, unknown>>
  >();
  private readonly listeners = new Set<() => void>();
  private readonly appliedEditIds = new Set<string>();
  private time = 1;

  constructor(private readonly userId: string) {}

  async call({ name }, { scriptId, editId, changes }) {
    if (name === 'completeScriptUpload') {
      if (!this.getCollection('scripts').get(scriptId).isUploaded) {
        this.mergeDocument('scripts', scriptId, {
          isUploaded: true,
          uploadedAt: this.time,
        });
      }
      return this.getCollection('scripts').get(scriptId);
    }
    if (name === 'deleteScript') {
      this.mergeDocument('scripts', scriptId, { isDeleted: true });
      return {};
    }
    if (!this.appliedEditIds.has(editId)) {
      this.appliedEditIds.add(editId);
      for (const change of changes) {
        const path = `scripts/${scriptId}/${change.target}`;
        const { fields } = resolveChange(
          change,
          this.getCollection(path).get(change.id),
          { editorId: this.userId, ownerId: this.userId },
        );
        this.mergeDocument(path, change.id, fields);
        this.getCollection(`scripts/${scriptId}/editedLines`).set(
          change.id,
          this.getCollection(path).get(change.id),
        );
      }
    }
    return {};
  }

  async write(writes) {
    writes.forEach(({ path, id, fields }) =>
      this.mergeDocument(path, id, fields),
    );
  }

  async read(query) {
    return this.runQuery(query);
  }

  listen(query, onSnapshot) {
    let updatedAfter = query.updatedAfter ?? 0;
    const emitSnapshot = () => {
      if (this.listeners.has(emitSnapshot)) {
        const changed = this.runQuery({ ...query, updatedAfter });
        updatedAfter = this.time;
        onSnapshot({ changed, getAll: () => this.runQuery(query) });
      }
    };
    this.listeners.add(emitSnapshot);
    setImmediate(emitSnapshot);
    return () => void this.listeners.delete(emitSnapshot);
  }

  async reconnect() {}

  private getCollection(path: string) {
    if (!this.collections.has(path)) {
      this.collections.set(path, new Map());
    }
    return this.collections.get(path);
  }

  private mergeDocument(path: string, id: string, fields: object) {
    const collection = this.getCollection(path);
    collection.set(id, {
      ...collection.get(id),
      ...fields,
      id,
      updatedAt: ++this.time,
    });
    this.listeners.forEach(listener => setImmediate(listener));
  }

  private runQuery({ path, documentId, filters = [], updatedAfter = 0 }) {
    return [...this.getCollection(path).values()].filter(document =>
      documentId === undefined
        ? document.updatedAt > updatedAfter &&
          filters.every(([field, , value]) =>
            [document[field]].flat().includes(value),
          )
        : document.id === documentId,
    );
  }
}

import { z } from 'zod';
import type { PlainDocument } from '../../types/firestoreData';
import type { JsonStorage } from '../storage/JsonStorage';

/** Bounds the cost of one save, and keeps a page under Android's 2 MB row limit. */
const MAX_PAGE_DOCUMENT_COUNT = 200;
const MAX_PAGE_LENGTH = 100000;

const indexSchema = z.object({
  pageCount: z.number(),
  cursor: z.number().nullable(),
});
const pageSchema = z.custom<PlainDocument[]>(
  value =>
    Array.isArray(value) &&
    value.every(document => typeof document?.id === 'string'),
);

/** The documents of one collection as the server last reported them, stored in pages. */
export class DocumentCache {
  /** The `updatedAt` up to which the cache is complete; null before the first sync. */
  cursor: number | null = null;
  onChange: ((changedIds: readonly string[]) => void) | null = null;
  readonly loaded: Promise<void>;
  private readonly pages: Map<string, PlainDocument>[] = [];
  private readonly pageIndexById = new Map<string, number>();
  private readonly dirtyPageIndexes = new Set<number>();
  private lastPageLength = 0;
  private lastSave: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: JsonStorage) {
    this.loaded = this.loadPages();
  }

  getDocument(id: string): PlainDocument | undefined {
    return this.pages[this.pageIndexById.get(id) ?? -1]?.get(id);
  }

  listDocuments(): PlainDocument[] {
    return this.pages.flatMap(page => [...page.values()]);
  }

  /** Applies the change in memory at once, and resolves when it is stored. */
  applyChanges(
    documents: readonly PlainDocument[],
    {
      removedIds = [],
      cursor = this.cursor,
    }: { removedIds?: readonly string[]; cursor?: number | null } = {},
  ): Promise<void> {
    const changed = documents.filter(document => this.isNewer(document));
    changed.forEach(document => this.setDocument(document));
    removedIds.forEach(id => this.removeDocument(id));
    const changedIds = [...changed.map(({ id }) => id), ...removedIds];
    const hasCursorChanged = cursor !== this.cursor;
    this.cursor = cursor;
    if (changedIds.length > 0 || hasCursorChanged) {
      this.onChange?.(changedIds);
    }
    const save = this.lastSave.then(() => this.savePages(hasCursorChanged));
    this.lastSave = save.catch(() => undefined);
    return save;
  }

  clear(): Promise<void> {
    return this.applyChanges([], {
      removedIds: [...this.pageIndexById.keys()],
      cursor: null,
    });
  }

  private isNewer(document: PlainDocument): boolean {
    const current = this.getDocument(document.id);
    // Two commits can share a millisecond, so equal times are compared by content.
    return current?.updatedAt === document.updatedAt
      ? JSON.stringify(current) !== JSON.stringify(document)
      : !(Number(current?.updatedAt) > Number(document.updatedAt));
  }

  private setDocument(document: PlainDocument): void {
    const pageIndex =
      this.pageIndexById.get(document.id) ?? this.allocatePage(document);
    this.pageIndexById.set(document.id, pageIndex);
    this.pages[pageIndex]?.set(document.id, document);
    this.dirtyPageIndexes.add(pageIndex);
  }

  private removeDocument(id: string): void {
    const pageIndex = this.pageIndexById.get(id);
    if (pageIndex !== undefined) {
      this.pages[pageIndex]?.delete(id);
      this.pageIndexById.delete(id);
      this.dirtyPageIndexes.add(pageIndex);
    }
  }

  private allocatePage(document: PlainDocument): number {
    const lastPage = this.pages.at(-1);
    if (
      !lastPage ||
      lastPage.size >= MAX_PAGE_DOCUMENT_COUNT ||
      this.lastPageLength >= MAX_PAGE_LENGTH
    ) {
      this.pages.push(new Map());
      this.lastPageLength = 0;
    }
    this.lastPageLength += JSON.stringify(document).length;
    return this.pages.length - 1;
  }

  private async loadPages(): Promise<void> {
    const index = await this.storage.read('index', indexSchema);
    const pageKeys = Array.from(
      { length: index?.pageCount ?? 0 },
      (_, pageIndex) => `page-${pageIndex}`,
    );
    const storedPages = await this.storage.readMany(pageKeys, pageSchema);
    storedPages.forEach((documents, pageIndex) => {
      if (!documents) {
        this.dirtyPageIndexes.add(pageIndex);
      }
      const page = new Map<string, PlainDocument>();
      for (const document of documents ?? []) {
        page.set(document.id, document);
        this.pageIndexById.set(document.id, pageIndex);
      }
      this.pages.push(page);
    });
    this.lastPageLength = JSON.stringify(storedPages.at(-1) ?? []).length;
    // Without a cursor the listener downloads everything, which repairs a corrupt page.
    this.cursor = storedPages.includes(undefined)
      ? null
      : (index?.cursor ?? null);
  }

  private async savePages(hasCursorChanged: boolean): Promise<void> {
    const pageIndexes = [...this.dirtyPageIndexes];
    if (pageIndexes.length === 0 && !hasCursorChanged) {
      return;
    }
    const index = { pageCount: this.pages.length, cursor: this.cursor };
    this.dirtyPageIndexes.clear();
    try {
      if (index.cursor === null && this.pageIndexById.size === 0) {
        this.pages.length = 0;
        await this.storage.clear();
        return;
      }
      await this.storage.writeMany(
        pageIndexes.map(pageIndex => [
          `page-${pageIndex}`,
          [...(this.pages[pageIndex]?.values() ?? [])],
        ]),
      );
      // The index is written last, so its cursor never covers an unsaved page.
      await this.storage.write('index', index);
    } catch (error) {
      pageIndexes.forEach(pageIndex => this.dirtyPageIndexes.add(pageIndex));
      throw error;
    }
  }
}

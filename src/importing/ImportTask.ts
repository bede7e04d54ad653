import { createImportError } from './importErrors';
import type { ImportOptions, ImportProgress } from './importOptions';

const BATCH_SIZE = 250;

function visitRange<Item>(
  items: readonly Item[],
  start: number,
  end: number,
  callback: (item: Item, index: number) => void,
): void {
  for (let index = start; index < end; index++) {
    callback(items[index]!, index);
  }
}

/** Reports the progress of one import, and lets it yield and be cancelled. */
export class ImportTask {
  constructor(readonly options: ImportOptions) {}

  reportProgress(
    stage: ImportProgress['stage'],
    pageNumber = 0,
    pageCount = 0,
  ): void {
    this.options.onProgress?.({ stage, pageNumber, pageCount });
  }

  async yieldControl(): Promise<void> {
    await this.options.yieldToEventLoop?.();
    if (this.options.signal?.aborted) {
      throw createImportError('import-cancelled', 'signal was aborted');
    }
  }

  /** Calls `callback` for each item, yielding after every `batchSize` items. */
  async forEach<Item>(
    items: readonly Item[],
    callback: (item: Item, index: number) => void,
    batchSize = BATCH_SIZE,
  ): Promise<void> {
    for (let start = 0; start < items.length; start += batchSize) {
      visitRange(
        items,
        start,
        Math.min(items.length, start + batchSize),
        callback,
      );
      await this.yieldControl();
    }
  }

  async map<Item, Result>(
    items: readonly Item[],
    callback: (item: Item, index: number) => Result,
    batchSize = BATCH_SIZE,
  ): Promise<Result[]> {
    const results: Result[] = [];
    await this.forEach(
      items,
      (item, index) => results.push(callback(item, index)),
      batchSize,
    );
    return results;
  }
}

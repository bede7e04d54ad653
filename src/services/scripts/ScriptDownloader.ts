import { z } from 'zod';
import type { Unsubscribe } from '../../types/clock';
import type { SyncedRecord } from '../../types/records';
import type { Session } from '../session/Session';
import type { CollectionDefinition } from '../sync/operations';
import {
  defineOwnedScripts,
  defineScriptContent,
  defineSharedScripts,
} from './scriptCollections';

const downloadedScriptsDefinition = {
  key: 'downloadedScripts',
  schema: z.object({ scriptIds: z.array(z.string()).default([]) }),
};

/**
 * Downloads each script in the library once, so that it opens offline, and
 * erases the phone's copy of a script that is deleted or no longer shared.
 */
export class ScriptDownloader {
  private readonly owned;
  private readonly shared;
  private readonly downloaded;
  private readonly activeDownloads = new Map<string, Unsubscribe>();
  private isStopped = false;

  constructor(private readonly session: Session) {
    this.owned = session.store.getCollection(
      defineOwnedScripts(session.userId),
    );
    this.shared = session.store.getCollection(
      defineSharedScripts(session.userId),
    );
    this.downloaded = session.localValues.getValue(downloadedScriptsDefinition);
  }

  start(): Unsubscribe {
    // After a storage failure the same work is found again at the next change.
    const reconcileLibrary = (): void =>
      void this.reconcileCopies().catch(() => undefined);
    const stopCallbacks = [this.owned, this.shared].flatMap(collection => [
      collection.retain(),
      collection.state.subscribe(reconcileLibrary),
    ]);
    stopCallbacks.push(this.downloaded.state.subscribe(reconcileLibrary));
    return () => {
      this.isStopped = true;
      [...stopCallbacks, ...this.activeDownloads.values()].forEach(stop =>
        stop(),
      );
    };
  }

  private async reconcileCopies(): Promise<void> {
    const libraries = [
      this.owned.state.getState(),
      this.shared.state.getState(),
    ];
    const { isLoaded, value } = this.downloaded.state.getState();
    if (
      this.isStopped ||
      !isLoaded ||
      libraries.some(({ hasSynced }) => !hasSynced)
    ) {
      return;
    }
    const availableIds = libraries.flatMap(({ records }) =>
      records.filter(script => script.isUploaded).map(({ id }) => id),
    );

    for (const scriptId of [...this.activeDownloads.keys()].filter(
      id => !availableIds.includes(id),
    )) {
      this.stopDownload(scriptId);
    }
    const nextId = availableIds.find(id => !value.scriptIds.includes(id));
    if (nextId !== undefined && this.activeDownloads.size === 0) {
      this.startDownload(nextId);
    }
    if (libraries.some(({ isComplete }) => !isComplete)) {
      return;
    }
    for (const scriptId of value.scriptIds.filter(
      id => !availableIds.includes(id),
    )) {
      await this.eraseCopy(scriptId);
    }
  }

  private startDownload(scriptId: string): void {
    const collections = Object.values(defineScriptContent(scriptId)).map(
      (definition: CollectionDefinition<SyncedRecord>) =>
        this.session.store.getCollection(definition),
    );
    const finishIfSynced = (): void => {
      if (collections.every(({ state }) => state.getState().hasSynced)) {
        this.stopDownload(scriptId);
        this.setDownloaded(scriptId, true).catch(() => undefined);
      }
    };
    const stopCallbacks = collections.flatMap(collection => [
      collection.retain(),
      collection.state.subscribe(finishIfSynced),
    ]);
    this.activeDownloads.set(scriptId, () =>
      stopCallbacks.forEach(stop => stop()),
    );
    finishIfSynced();
  }

  private stopDownload(scriptId: string): void {
    this.activeDownloads.get(scriptId)?.();
    this.activeDownloads.delete(scriptId);
  }

  private async eraseCopy(scriptId: string): Promise<void> {
    await this.session.store.clearCollections(`scripts/${scriptId}/`);
    await this.setDownloaded(scriptId, false);
  }

  private setDownloaded(
    scriptId: string,
    isDownloaded: boolean,
  ): Promise<void> {
    const otherIds = this.downloaded.state
      .getState()
      .value.scriptIds.filter(id => id !== scriptId);
    return this.downloaded.update({
      scriptIds: isDownloaded ? [...otherIds, scriptId] : otherIds,
    });
  }
}

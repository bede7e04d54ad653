import { z } from 'zod';
import type { Unsubscribe } from '../../types/clock';
import type { Session, SessionModule } from '../session/Session';
import { defineLineProgress, defineSummaries } from './progressCollections';
import { getTotalsVersion } from './refreshTotals';

/** By script id, the `totalsVersion` that this phone's line progress has reached. */
const downloadedVersionsDefinition = {
  key: 'learning/downloadedVersions',
  schema: z.record(z.string(), z.number()),
};

/** Downloads results from other devices when a summary reveals them, so that they are at hand offline. */
function startProgressDownloads({
  userId,
  store,
  localValues,
}: Session): Unsubscribe {
  const summaries = store.getCollection(defineSummaries(userId));
  const versions = localValues.getValue(downloadedVersionsDefinition);
  const stopCallbacksByScriptId = new Map<string, Unsubscribe[]>();

  const stopDownload = (scriptId: string): void => {
    stopCallbacksByScriptId.get(scriptId)?.forEach(stop => stop());
    stopCallbacksByScriptId.delete(scriptId);
  };
  const startDownload = (scriptId: string, targetVersion: number): void => {
    const progress = store.getCollection(defineLineProgress(userId, scriptId));
    const finishIfCurrent = (): void => {
      const version = getTotalsVersion(progress.state.getState().records);
      if (version >= targetVersion && stopCallbacksByScriptId.has(scriptId)) {
        stopDownload(scriptId);
        // After a storage failure, the next start checks this script again.
        versions.update({ [scriptId]: version }).catch(() => undefined);
      }
    };
    stopCallbacksByScriptId.set(scriptId, [
      progress.retain(),
      progress.state.subscribe(finishIfCurrent),
    ]);
    void progress.loaded.then(finishIfCurrent);
  };
  const startMissingDownloads = (): void => {
    const { isLoaded, value } = versions.state.getState();
    for (const { id, totalsVersion } of summaries.state.getState().records) {
      if (
        isLoaded &&
        totalsVersion > (value[id] ?? 0) &&
        !stopCallbacksByScriptId.has(id)
      ) {
        startDownload(id, totalsVersion);
      }
    }
  };

  const stopCallbacks = [
    summaries.retain(),
    summaries.state.subscribe(startMissingDownloads),
    versions.state.subscribe(startMissingDownloads),
  ];
  return () => {
    stopCallbacks.forEach(stop => stop());
    [...stopCallbacksByScriptId.keys()].forEach(stopDownload);
  };
}

export const learningModule: SessionModule = { start: startProgressDownloads };

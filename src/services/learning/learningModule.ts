import maxBy from 'lodash/maxBy';
import { z } from 'zod';
import type { Unsubscribe } from '../../types/clock';
import { defineRoles } from '../scripts/scriptCollections';
import type { Session, SessionModule } from '../session/Session';
import { defineLineProgress, defineSummaries } from './progressCollections';
import { getTotalsVersion, refreshOutdatedTotals } from './refreshTotals';

/** By script id, the `totalsVersion` that this phone's line progress has reached. */
const downloadedVersionsDefinition = {
  key: 'learning/downloadedVersions',
  schema: z.record(z.string(), z.number()),
};

/** Downloads results from other devices when a summary reveals them, so that they are at hand offline. */
function startProgressDownloads(session: Session): Unsubscribe {
  const { userId, store, localValues } = session;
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
        // Neither device's totals cover the merged results.
        refreshOutdatedTotals(session, scriptId).catch(() => undefined);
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

/** Learn and Test store the totals when they close, which a crash prevents. */
async function recoverTotals(session: Session): Promise<void> {
  const { userId, store } = session;
  const roles = await store.loadCollection(defineRoles(userId));
  const summaries = await store.loadCollection(defineSummaries(userId));
  const lastOpened = maxBy(roles.records, 'lastOpenedAt');
  const lastLearned = maxBy(summaries.records, 'positionSavedAt');
  for (const scriptId of new Set([lastOpened?.id, lastLearned?.id])) {
    if (scriptId !== undefined) {
      await refreshOutdatedTotals(session, scriptId);
    }
  }
}

export const learningModule: SessionModule = {
  start(session) {
    // After a failure, opening the script recomputes the totals.
    recoverTotals(session).catch(() => undefined);
    return startProgressDownloads(session);
  },
};

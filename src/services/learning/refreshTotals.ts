import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import { getFingerprint } from '../../memory/fingerprint';
import { computeTotals } from '../../memory/lineStatus';
import type { Clock } from '../../types/clock';
import type { LineProgress } from '../../types/progress';
import type { Session } from '../session/Session';
import { createPatch } from '../sync/operations';
import { createTimeSlicer } from '../timing';
import { loadPart } from './loadPart';
import { listCuedLines, listLineStatuses, type Part } from './part';
import { defineLineProgress, defineSummaries } from './progressCollections';
import { enqueueProgress } from './saveProgress';

const MAX_BLOCKING_MS = 8;

/** Fills the fingerprint cache in slices, so that a long part never delays a touch. */
async function cacheFingerprints(clock: Clock, part: Part): Promise<void> {
  const yieldToEventLoop = createTimeSlicer(clock, MAX_BLOCKING_MS);
  for (const cuedLine of listCuedLines(part)) {
    getFingerprint(cuedLine, part.content.script.language);
    await yieldToEventLoop();
  }
}

/** Each line's time only grows, so a device that lacks a result has a smaller sum. */
export function getTotalsVersion(progress: readonly LineProgress[]): number {
  return sumBy(progress, ({ practicedAt }) => Math.floor(practicedAt / 1000));
}

/** Recomputes the totals that Library shows, and stores them if they changed. */
export async function refreshTotals(
  session: Session,
  part: Part,
): Promise<void> {
  await cacheFingerprints(session.devices.clock, part);
  const { script } = part.content;
  const totals = computeTotals(listLineStatuses(part));
  const totalsVersion = getTotalsVersion([...part.progressByLineId.values()]);
  const definition = defineSummaries(session.userId);
  const stored = session.store.getCollection(definition).findRecord(script.id);
  const storedVersion = stored?.totalsVersion ?? 0;
  if (
    totalsVersion > storedVersion ||
    (totalsVersion === storedVersion && !isEqual(totals, stored?.totals))
  ) {
    const fields = { totals, totalsVersion };
    await enqueueProgress(session, script, [
      createPatch(definition, script.id, fields, 'totalsVersion'),
    ]);
  }
}

/**
 * Stores the totals of a script that no screen has open, if the phone holds results that they lack.
 * Equal versions are left alone, because another device may have newer lines.
 */
export async function refreshOutdatedTotals(
  session: Session,
  scriptId: string,
): Promise<void> {
  const { store, userId } = session;
  const summaries = await store.loadCollection(defineSummaries(userId));
  const progress = await store.loadCollection(
    defineLineProgress(userId, scriptId),
  );
  const storedVersion = summaries.recordsById.get(scriptId)?.totalsVersion ?? 0;
  if (getTotalsVersion(progress.records) > storedVersion) {
    const part = await loadPart(session, scriptId);
    if (part) {
      await refreshTotals(session, part);
    }
  }
}

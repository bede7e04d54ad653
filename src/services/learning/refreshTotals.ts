import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import { getFingerprint } from '../../memory/fingerprint';
import { computeTotals } from '../../memory/lineStatus';
import type { Clock } from '../../types/clock';
import type { Session } from '../session/Session';
import { createPatch } from '../sync/operations';
import { listCuedLines, listLineStatuses, type Part } from './part';
import { defineSummaries } from './progressCollections';
import { enqueueProgress } from './saveProgress';

const MAX_BLOCKING_MS = 8;

/** Fills the fingerprint cache in slices, so that a long part never delays a touch. */
async function cacheFingerprints(clock: Clock, part: Part): Promise<void> {
  let lastYieldTime = clock.now();
  for (const cuedLine of listCuedLines(part)) {
    getFingerprint(cuedLine, part.content.script.language);
    if (clock.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      await new Promise<void>(resolve => clock.schedule(resolve, 0));
      lastYieldTime = clock.now();
    }
  }
}

/** Recomputes the totals that Library shows, and stores them if they changed. */
export async function refreshTotals(
  session: Session,
  part: Part,
): Promise<void> {
  await cacheFingerprints(session.devices.clock, part);
  const { script } = part.content;
  const totals = computeTotals(listLineStatuses(part));
  // Each line's time only grows, so a device that lacks a result has a smaller sum.
  const totalsVersion = sumBy([...part.progressByLineId.values()], progress =>
    Math.floor(progress.practicedAt / 1000),
  );
  const definition = defineSummaries(session.userId);
  const stored = session.store.getCollection(definition).findRecord(script.id);
  if (
    totalsVersion >= (stored?.totalsVersion ?? 0) &&
    !isEqual(totals, stored?.totals)
  ) {
    const fields = { totals, totalsVersion };
    await enqueueProgress(session, script, [
      createPatch(definition, script.id, fields, 'totalsVersion'),
    ]);
  }
}

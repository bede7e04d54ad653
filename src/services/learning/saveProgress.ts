import { toDay } from '../../memory/calendarDays';
import { getFingerprint } from '../../memory/fingerprint';
import { applyResult, type LineResult } from '../../memory/lineResults';
import { getMemorizedPercent } from '../../memory/lineStatus';
import type {
  LearnPosition,
  LineProgressFields,
  ProgressSummary,
} from '../../types/progress';
import type { RecordFields } from '../../types/records';
import type { Line, Script } from '../../types/script';
import type { Session } from '../session/Session';
import {
  createPatch,
  createWriteOperation,
  type Patch,
} from '../sync/operations';
import { getCuedLine, listLineStatuses, type Part } from './part';
import { defineLineProgress, defineSummaries } from './progressCollections';

export function enqueueProgress(
  { outbox }: Session,
  script: Script,
  patches: Patch[],
): Promise<void> {
  return outbox.enqueue(
    createWriteOperation(`Save your progress in “${script.title}”`, patches),
  );
}

export function createLineProgressPatch(
  { userId }: Session,
  scriptId: string,
  lineId: string,
  progress: LineProgressFields,
): Patch {
  const definition = defineLineProgress(userId, scriptId);
  return createPatch(definition, lineId, progress, 'practicedAt');
}

export function computeNextProgress(
  { devices }: Session,
  { content, progressByLineId }: Part,
  line: Line,
  result: LineResult,
): LineProgressFields {
  return applyResult(
    progressByLineId.get(line.id) ?? null,
    result,
    getFingerprint(getCuedLine(content, line), content.script.language),
    devices.clock.now(),
  );
}

function createSummaryPatch(
  { userId, devices }: Session,
  summary: ProgressSummary,
  timeField: 'positionSavedAt' | 'planSavedAt',
  fields: Partial<RecordFields<ProgressSummary>>,
): Patch {
  const savedAt = Math.max(devices.clock.now(), summary[timeField]);
  return createPatch(
    defineSummaries(userId),
    summary.id,
    { ...fields, [timeField]: savedAt },
    timeField,
  );
}

interface LearnAnswer {
  line: Line;
  result: LineResult;
}

/** Stores where Learn stands, atomically with the answer that moved it there. */
export function saveLearnStep(
  session: Session,
  part: Part,
  { position, answer }: { position?: LearnPosition; answer?: LearnAnswer },
): Promise<void> {
  const { script, scenes, linesById } = part.content;
  const patches: Patch[] = [];
  if (position) {
    const sceneId = linesById.get(position.lastLineId ?? '')?.sceneId;
    patches.push(
      createSummaryPatch(session, part.summary, 'positionSavedAt', {
        ...position,
        sceneHeading: scenes.find(({ id }) => id === sceneId)?.heading ?? '',
      }),
    );
  }
  if (answer) {
    const { line, result } = answer;
    const progress = computeNextProgress(session, part, line, result);
    patches.push(
      createLineProgressPatch(session, script.id, line.id, progress),
    );
  }
  return enqueueProgress(session, script, patches);
}

/** Restarts the plan from today. A null `offBookDay` removes it. */
export function saveOffBookDay(
  session: Session,
  part: Part,
  offBookDay: number | null,
): Promise<void> {
  const startDay = toDay(session.devices.clock.now());
  const startPercent = getMemorizedPercent(listLineStatuses(part));
  return enqueueProgress(session, part.content.script, [
    createSummaryPatch(session, part.summary, 'planSavedAt', {
      plan: offBookDay === null ? null : { offBookDay, startDay, startPercent },
    }),
  ]);
}

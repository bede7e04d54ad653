import sumBy from 'lodash/sumBy';
import { toDay } from '../../memory/calendarDays';
import { selectGuidedLines } from '../../memory/guidedLines';
import { getMemorizedPercent, type LineStatus } from '../../memory/lineStatus';
import type { Routine } from '../../types/training';
import type { Session } from '../session/Session';
import { createAttemptHeader, type AttemptHeader } from './attempts';
import { listLineStatuses, type Part } from './part';
import { createLinesScope } from './scopes';

export const GUIDED_MINUTES = [5, 10, 20] as const;
export type GuidedMinutes = (typeof GUIDED_MINUTES)[number];

export const GUIDED_STEPS = [
  'warmUp',
  'listen',
  'hide',
  'rehearse',
  'test',
] as const;
export type GuidedStep = (typeof GUIDED_STEPS)[number];

const WARM_UP_SHARE = 0.2;

export interface GuidedPlan {
  warmUp: Routine;
  /** The chosen lines and the whole part's memorization, as they stood at the start. */
  statuses: readonly LineStatus[];
  memorizedPercent: number;
  attempt: AttemptHeader;
}

export interface GuidedOutcome {
  memorizedPercent: number;
  lines: { before: LineStatus; after: LineStatus }[];
}

/** Keeps the first step, and as many more as fit in `maxSeconds`. */
function shortenRoutine(routine: Routine, maxSeconds: number): Routine {
  const steps = routine.steps.filter(
    (_, index) =>
      index === 0 ||
      sumBy(routine.steps.slice(0, index + 1), 'seconds') <= maxSeconds,
  );
  return { ...routine, steps };
}

export function planGuidedSession(
  { devices }: Session,
  part: Part,
  routine: Routine,
  minutes: GuidedMinutes,
): GuidedPlan {
  const warmUp = shortenRoutine(routine, 60 * minutes * WARM_UP_SHARE);
  const allStatuses = listLineStatuses(part);
  const statuses = selectGuidedLines(
    allStatuses,
    60 * minutes - sumBy(warmUp.steps, 'seconds'),
    toDay(devices.clock.now()),
  );
  const scope = createLinesScope(statuses.map(({ line }) => line.id));
  return {
    warmUp,
    statuses,
    memorizedPercent: getMemorizedPercent(allStatuses),
    attempt: createAttemptHeader(devices, scope, 'Guided session'),
  };
}

export function getGuidedOutcome(part: Part, plan: GuidedPlan): GuidedOutcome {
  const statuses = listLineStatuses(part);
  return {
    memorizedPercent: getMemorizedPercent(statuses),
    lines: plan.statuses.flatMap(before => {
      const after = statuses.find(({ line }) => line.id === before.line.id);
      return after ? { before, after } : [];
    }),
  };
}

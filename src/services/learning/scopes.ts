import { formatCount } from '../../constants/format';
import { selectDailyLines } from '../../memory/dailyWork';
import { buildRunningOrder } from '../../rehearsal/runningOrder';
import {
  MAX_SCOPE_LINE_COUNT,
  type LearnTarget,
  type Scope,
} from '../../types/progress';
import type { Line, ScriptContent } from '../../types/script';
import { isOwnLine, listLineStatuses, type Part } from './part';

export function createLinesScope(lineIds: readonly string[]): Scope {
  return { kind: 'lines', lineIds: lineIds.slice(0, MAX_SCOPE_LINE_COUNT) };
}

export interface LineChoice {
  scope: Scope;
  isWeakOnly: boolean;
}

/** A scope for `lineIds` that stays the same when results change which lines are due or weak. */
export function getStableScope(
  { scope, isWeakOnly }: LineChoice,
  lineIds: readonly string[],
): Scope {
  return isWeakOnly || scope.kind === 'today'
    ? createLinesScope(lineIds)
    : scope;
}

/** A target with a line covers its scene from that line on. */
export function getTargetScope(target: LearnTarget): Scope {
  if (!('sceneId' in target)) {
    return target.scope ?? { kind: 'script' };
  }
  const { sceneId, lineId } = target;
  return { kind: 'scene', sceneId, ...(lineId && { firstLineId: lineId }) };
}

function listScopeLines(part: Part, scope: Scope, today: number): Line[] {
  const { content, role, summary } = part;
  switch (scope.kind) {
    case 'scene':
      return buildRunningOrder(content, role.characterIds, scope)
        .filter(step => step.isMine)
        .map(step => step.line);
    case 'lines': {
      const lineIds = new Set(scope.lineIds);
      return content.lines.filter(
        line => lineIds.has(line.id) && isOwnLine(line, role),
      );
    }
    case 'script':
      return content.lines.filter(line => isOwnLine(line, role));
    case 'today':
      return selectDailyLines(listLineStatuses(part), summary.plan, today).map(
        status => status.line,
      );
  }
}

/** The actor's lines in `scope`, in script order. */
export function listScopeLineIds(
  part: Part,
  scope: Scope,
  today: number,
): string[] {
  return listScopeLines(part, scope, today).map(line => line.id);
}

export function filterWeakLineIds(
  { progressByLineId }: Part,
  lineIds: readonly string[],
): string[] {
  return lineIds.filter(id => progressByLineId.get(id)?.isWeak);
}

export function describeScope({ scenes }: ScriptContent, scope: Scope): string {
  switch (scope.kind) {
    case 'scene': {
      const scene = scenes.find(({ id }) => id === scope.sceneId);
      const heading = scene?.heading ?? 'A cut scene';
      return scope.firstLineId ? `Part of ${heading}` : heading;
    }
    case 'lines':
      return formatCount(scope.lineIds.length, 'chosen line');
    case 'script':
      return 'Whole script';
    case 'today':
      return 'Today’s lines';
  }
}

import { selectHiddenIndexes } from '../../memory/hiding';
import { tokenizeWords } from '../../memory/words';
import {
  learnPositionSchema,
  type LearnPosition,
  type LearnTarget,
} from '../../types/progress';
import type { Line, PracticeTarget } from '../../types/script';
import { isOwnLine, type Part } from './part';
import { filterWeakLineIds, listScopeLineIds } from './scopes';

const HIDE_LEVEL_STEP = 30;

export type HideSettings = Pick<LearnPosition, 'method' | 'hideLevel'>;

/** One trip through a scope. Its lines are fixed at the start, so results never reorder it. */
export interface LearnPass {
  position: LearnPosition;
  scopeLineIds: readonly string[];
  /** `scopeLineIds`, or only its weak lines. */
  lineIds: readonly string[];
}

/** Starts at `position.lastLineId` if the pass has that line, and otherwise at its first. */
export function startPass(
  part: Part,
  position: LearnPosition,
  today: number,
): LearnPass {
  const scopeLineIds = listScopeLineIds(part, position.scope, today);
  const lineIds = position.isWeakOnly
    ? filterWeakLineIds(part, scopeLineIds)
    : scopeLineIds;
  return {
    scopeLineIds,
    lineIds,
    position: lineIds.some(id => id === position.lastLineId)
      ? position
      : { ...position, lastLineId: lineIds[0] ?? null, passageIndex: 0 },
  };
}

function getScenePosition(
  { content, role }: Part,
  stored: LearnPosition,
  { sceneId, lineId }: PracticeTarget,
): LearnPosition {
  const sceneLines = content.linesBySceneId.get(sceneId) ?? [];
  const wholeScene: LearnPosition = {
    ...stored,
    scope: { kind: 'scene', sceneId },
    isWeakOnly: false,
  };
  if (lineId !== undefined) {
    const firstLine = sceneLines
      .slice(sceneLines.findIndex(({ id }) => id === lineId))
      .find(line => isOwnLine(line, role));
    return {
      ...wholeScene,
      lastLineId: firstLine?.id ?? null,
      passageIndex: 0,
    };
  }
  const isUnderWay = sceneLines.some(({ id }) => id === stored.lastLineId);
  return isUnderWay && stored.scope.kind === 'scene' ? stored : wholeScene;
}

/** Keeps the stored settings, and the stored line too where `target` includes it. */
export function getOpeningPosition(
  part: Part,
  target: LearnTarget,
): LearnPosition {
  const stored = learnPositionSchema.parse(part.summary);
  if ('sceneId' in target) {
    return getScenePosition(part, stored, target);
  }
  return target.scope
    ? { ...stored, scope: target.scope, isWeakOnly: false, lastLineId: null }
    : stored;
}

/** The first of `lineIds` that has not been cut or given to another character. */
export function findRemainingLine(
  { content, role }: Part,
  lineIds: readonly string[],
): Line | undefined {
  const lineId = lineIds.find(id => isOwnLine(content.linesById.get(id), role));
  return content.linesById.get(lineId ?? '');
}

export function isFullyHidden(
  text: string,
  language: string,
  { method, hideLevel }: HideSettings,
): boolean {
  if (method !== 'words') {
    return method === 'full';
  }
  const words = tokenizeWords(text, language);
  return selectHiddenIndexes(words, hideLevel).size === words.length;
}

/** The settings for a harder pass; null if everything is hidden already. */
export function getHarderSettings({
  method,
  hideLevel,
}: HideSettings): HideSettings | null {
  if (method === 'words' && hideLevel < 100) {
    return { method, hideLevel: Math.min(100, hideLevel + HIDE_LEVEL_STEP) };
  }
  return method === 'firstLetters' ? { method: 'full', hideLevel } : null;
}

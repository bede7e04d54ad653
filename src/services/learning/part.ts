import findLast from 'lodash/findLast';
import memoize from 'lodash/memoize';
import type { CuedLine } from '../../memory/fingerprint';
import { getLineStatus, type LineStatus } from '../../memory/lineStatus';
import { hasSpokenWords, isSpokenBy } from '../../memory/lineText';
import type { LineProgress, ProgressSummary } from '../../types/progress';
import type { Line, Role, ScriptContent } from '../../types/script';

/** An actor's part in one script, with their progress through it. */
export interface Part {
  content: ScriptContent;
  role: Role;
  summary: ProgressSummary;
  progressByLineId: ReadonlyMap<string, LineProgress>;
}

// Asked of every line after each result, and lines are immutable.
const isSpeech = memoize(hasSpokenWords);
isSpeech.cache = new WeakMap();

export function isOwnLine(line: Line | undefined, role: Role): line is Line {
  return (
    line !== undefined && isSpokenBy(line, role.characterIds) && isSpeech(line)
  );
}

function findCue(sceneLines: readonly Line[], index: number): Line | undefined {
  return index > 0 ? findLast(sceneLines, isSpeech, index - 1) : undefined;
}

export function getCuedLine(content: ScriptContent, line: Line): CuedLine {
  // A line whose scene was cut is listed in the last scene.
  const sceneLines =
    content.linesBySceneId.get(line.sceneId) ??
    [...content.linesBySceneId.values()].at(-1) ??
    [];
  return { line, cue: findCue(sceneLines, sceneLines.indexOf(line)) };
}

export function listCuedLines({ content, role }: Part): CuedLine[] {
  return [...content.linesBySceneId.values()].flatMap(sceneLines =>
    sceneLines.flatMap((line, index) =>
      isOwnLine(line, role) ? { line, cue: findCue(sceneLines, index) } : [],
    ),
  );
}

/** Reads every word of the part the first time, so keep it out of a screen's opening. */
export function listLineStatuses(part: Part): LineStatus[] {
  return listCuedLines(part).map(cuedLine =>
    getLineStatus(
      cuedLine,
      part.progressByLineId.get(cuedLine.line.id),
      part.content.script.language,
      part.summary.plan?.offBookDay,
    ),
  );
}

export function listWeakLineIds({
  content,
  role,
  progressByLineId,
}: Part): string[] {
  return [...progressByLineId.values()]
    .filter(
      ({ id, isWeak }) => isWeak && isOwnLine(content.linesById.get(id), role),
    )
    .map(({ id }) => id);
}

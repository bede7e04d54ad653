import {
  formatCharacterNames,
  getSpokenText,
  hasSpokenWords,
  isSpokenBy,
} from '../memory/lineText';
import type { Line, Scene, ScriptContent } from '../types/script';
import { getCueExcerpt } from './cueExcerpt';

/** A scene, optionally extended to `lastSceneId` and narrowed to a range of lines. */
export interface SceneSelection {
  sceneId: string;
  lastSceneId?: string;
  firstLineId?: string;
  lastLineId?: string;
}

/** With `lineIds`, each of the lines is preceded by its cue. */
export type Selection = SceneSelection | { lineIds: readonly string[] };

/** One speech of a running order. */
export interface Step {
  line: Line;
  speakerName: string;
  /** Also true for a joint speech that includes the actor. */
  isMine: boolean;
  /** The words to speak, without directions. */
  spokenText: string;
  /** `spokenText` is only the end of the speech. */
  isExcerpt: boolean;
  /** The action and wordless speeches since the previous speech. */
  leadInLines: readonly Line[];
}

export function isWholeScene(selection: Selection): boolean {
  return 'sceneId' in selection && selection.firstLineId === undefined;
}

/** An id that is undefined, or was cut from the script, leaves that end open. */
function sliceByIds<Item extends { id: string }>(
  items: readonly Item[],
  firstId: string | undefined,
  lastId: string | undefined,
): Item[] {
  const firstIndex = items.findIndex(({ id }) => id === firstId);
  const lastIndex = items.findIndex(({ id }) => id === lastId);
  const bounds = [
    Math.max(0, firstIndex),
    lastIndex < 0 ? items.length - 1 : lastIndex,
  ];
  return items.slice(Math.min(...bounds), Math.max(...bounds) + 1);
}

function selectLines(
  { scenes, linesBySceneId }: ScriptContent,
  { sceneId, lastSceneId = sceneId, firstLineId, lastLineId }: SceneSelection,
): Line[] {
  if (!linesBySceneId.has(sceneId)) {
    return [];
  }
  const lines = sliceByIds(
    scenes,
    sceneId,
    linesBySceneId.has(lastSceneId) ? lastSceneId : sceneId,
  ).flatMap(({ id }) => linesBySceneId.get(id) ?? []);
  return sliceByIds(lines, firstLineId, lastLineId);
}

function buildSteps(
  content: ScriptContent,
  roleCharacterIds: readonly string[],
  lines: readonly Line[],
): Step[] {
  const steps: Step[] = [];
  let leadInLines: Line[] = [];
  for (const line of lines) {
    if (hasSpokenWords(line)) {
      steps.push({
        line,
        speakerName: formatCharacterNames(content, line.characterIds),
        isMine: isSpokenBy(line, roleCharacterIds),
        spokenText: getSpokenText(line.text),
        isExcerpt: false,
        leadInLines,
      });
      leadInLines = [];
    } else {
      leadInLines.push(line);
    }
  }
  return steps;
}

/** Keeps the target steps, and the end of the partner's speech before each. */
function cutToCues(
  steps: readonly Step[],
  isTarget: (step: Step) => boolean,
): Step[] {
  return steps.flatMap((step, index) => {
    const nextStep = steps[index + 1];
    if (isTarget(step)) {
      return step;
    }
    if (
      step.isMine ||
      nextStep?.line.sceneId !== step.line.sceneId ||
      !isTarget(nextStep)
    ) {
      return [];
    }
    const spokenText = getCueExcerpt(step.spokenText);
    return { ...step, spokenText, isExcerpt: spokenText !== step.spokenText };
  });
}

/** The speeches that Rehearse, Listen and Self-tape go through, in script order. */
export function buildRunningOrder(
  content: ScriptContent,
  roleCharacterIds: readonly string[],
  selection: Selection,
  { isCueToCue = false }: { isCueToCue?: boolean } = {},
): Step[] {
  if ('lineIds' in selection) {
    const lineIds = new Set(selection.lineIds);
    const sceneIds = new Set(
      selection.lineIds.map(id => content.linesById.get(id)?.sceneId),
    );
    const lines = content.lines.filter(line => sceneIds.has(line.sceneId));
    return cutToCues(buildSteps(content, roleCharacterIds, lines), step =>
      lineIds.has(step.line.id),
    );
  }
  const lines = selectLines(content, selection);
  const steps = buildSteps(content, roleCharacterIds, lines);
  return isCueToCue && steps.some(step => step.isMine)
    ? cutToCues(steps, step => step.isMine)
    : steps;
}

/** The index of the step that holds `lineId` or follows it as action; -1 if there is none. */
export function findStepIndex(
  steps: readonly Step[],
  lineId: string | undefined,
): number {
  return steps.findIndex(
    ({ line, leadInLines }) =>
      line.id === lineId || leadInLines.some(({ id }) => id === lineId),
  );
}

/** Maps a position onto an edited running order: the same line, or the next that remains. */
export function remapStepIndex(
  previousSteps: readonly Step[],
  previousIndex: number,
  steps: readonly Step[],
): number {
  const indexesById = new Map(steps.map(({ line }, index) => [line.id, index]));
  const index = previousSteps
    .slice(previousIndex)
    .map(({ line }) => indexesById.get(line.id))
    .find(candidate => candidate !== undefined);
  return index ?? steps.length;
}

/** The first scene after `sceneId` in which the actor speaks. */
export function findNextOwnScene(
  { scenes, linesBySceneId }: ScriptContent,
  roleCharacterIds: readonly string[],
  sceneId: string | undefined,
): Scene | undefined {
  return scenes
    .slice(scenes.findIndex(({ id }) => id === sceneId) + 1)
    .find(({ id }) =>
      linesBySceneId.get(id)?.some(line => isSpokenBy(line, roleCharacterIds)),
    );
}

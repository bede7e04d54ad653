import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import type { Line, ScriptContent } from '../../types/script';
import type { ScriptChange } from '../../types/scriptEdits';
import { compareOrder } from '../scripts/scriptContent';
import { createOrderKeyAt } from './orderKeys';

export type LineChange = Extract<ScriptChange, { target: 'lines' }>;
export type LineBody = Pick<Line, 'kind' | 'characterIds' | 'text'>;

export interface LinePosition {
  sceneId: string;
  index: number;
}

export function listSceneLines(
  content: ScriptContent,
  sceneId: string,
): readonly Line[] {
  return content.linesBySceneId.get(sceneId) ?? [];
}

export function getLinePosition(
  content: ScriptContent,
  line: Line,
): LinePosition {
  // buildScriptContent lists a line whose scene was cut in the last scene.
  const sceneId = content.linesBySceneId.has(line.sceneId)
    ? line.sceneId
    : (content.scenes.at(-1)?.id ?? line.sceneId);
  return {
    sceneId,
    // Counting by order also gives a position for a line that someone has just cut.
    index: listSceneLines(content, sceneId).filter(
      other => compareOrder(other, line) < 0,
    ).length,
  };
}

export function findNextLineInScene(
  content: ScriptContent,
  line: Line,
): Line | undefined {
  const { sceneId, index } = getLinePosition(content, line);
  return listSceneLines(content, sceneId)[index + 1];
}

/** `line` must be the version that the editor saw, because it is the change's base. */
export function changeLine(
  line: Line,
  fields: LineChange['fields'],
): LineChange {
  const isTextDisplaced =
    fields.text !== undefined || fields.isDeleted === true;
  return {
    target: 'lines',
    id: line.id,
    baseVersion: line.version,
    ...(isTextDisplaced && { baseText: line.text }),
    fields,
  };
}

/** Sending only what changed leaves a concurrent edit of another field in place. */
export function pickChangedFields(
  line: Line,
  fields: LineChange['fields'],
): LineChange['fields'] {
  return pickBy(
    fields,
    (value, name) => !isEqual(value, line[name as keyof Line]),
  );
}

export function insertLine(
  content: ScriptContent,
  { sceneId, index }: LinePosition,
  id: string,
  body: LineBody,
): LineChange {
  const { kind, characterIds, text } = body;
  const order = createOrderKeyAt(listSceneLines(content, sceneId), index);
  return {
    target: 'lines',
    id,
    baseVersion: 0,
    fields: { sceneId, order, kind, characterIds, text },
  };
}

export function cutLine(line: Line): LineChange {
  return changeLine(line, { isDeleted: true });
}

/** Returns the offsets at which `text` can be split: each word or direction after the first. */
export function listSplitOffsets(text: string): number[] {
  return [...text.matchAll(/(?:\[[^[\]]*\]|[^\s，。！？])+[，。！？]*/g)]
    .map(match => match.index)
    .slice(1);
}

export function splitLine(
  content: ScriptContent,
  line: Line,
  offset: number,
  newLineId: string,
): LineChange[] {
  const { sceneId, index } = getLinePosition(content, line);
  return [
    changeLine(line, { text: line.text.slice(0, offset).trim() }),
    insertLine(content, { sceneId, index: index + 1 }, newLineId, {
      ...line,
      text: line.text.slice(offset).trim(),
    }),
  ];
}

/** Action that is joined to a speech becomes a direction inside it. */
export function joinLines(first: Line, second: Line): LineChange[] {
  const [kept, removed] =
    first.kind === 'action' && second.kind === 'dialogue'
      ? [second, first]
      : [first, second];
  const text = [first, second]
    .map(line =>
      line.kind === kept.kind
        ? line.text
        : `[${line.text.replace(/[[\]]/g, '')}]`,
    )
    .join(' ');
  return [changeLine(kept, { text }), cutLine(removed)];
}

/** `position.index` counts the scene's lines without `line`. */
export function moveLine(
  content: ScriptContent,
  line: Line,
  { sceneId, index }: LinePosition,
): LineChange {
  const siblings = listSceneLines(content, sceneId).filter(
    ({ id }) => id !== line.id,
  );
  return changeLine(line, {
    sceneId,
    order: createOrderKeyAt(siblings, Math.min(index, siblings.length)),
  });
}

import uniq from 'lodash/uniq';
import { toSearchText } from '../../types/account';
import type { Character, Line, Scene, ScriptContent } from '../../types/script';
import type { ScriptChange } from '../../types/scriptEdits';
import {
  changeLine,
  cutLine,
  getLinePosition,
  listSceneLines,
} from './lineChanges';
import { createOrderKeyAt } from './orderKeys';

export function findCharacterByName(
  content: ScriptContent,
  name: string,
): Character | undefined {
  const searchText = toSearchText(name);
  return (
    content.characters.find(character => character.name === name) ??
    content.characters.find(
      character => toSearchText(character.name) === searchText,
    )
  );
}

export function addCharacter(id: string, name: string): ScriptChange {
  return { target: 'characters', id, baseVersion: 0, fields: { name } };
}

/** Renaming to another character's name merges the two. */
export function renameCharacter(
  content: ScriptContent,
  { id, version }: Character,
  name: string,
): ScriptChange[] {
  const target = findCharacterByName(content, name);
  if (!target || target.id === id) {
    return [
      { target: 'characters', id, baseVersion: version, fields: { name } },
    ];
  }
  return [
    ...content.lines
      .filter(line => line.characterIds.includes(id))
      .map(line =>
        changeLine(line, {
          characterIds: uniq(
            line.characterIds.map(other => (other === id ? target.id : other)),
          ),
        }),
      ),
    {
      target: 'characters',
      id,
      baseVersion: version,
      fields: { isDeleted: true },
    },
  ];
}

export function renameScene(
  { id, version }: Scene,
  heading: string,
): ScriptChange {
  return { target: 'scenes', id, baseVersion: version, fields: { heading } };
}

/** Moves `firstLine` and the rest of its scene into a new scene. */
export function splitScene(
  content: ScriptContent,
  firstLine: Line,
  newSceneId: string,
  heading: string,
): ScriptChange[] {
  const { sceneId, index } = getLinePosition(content, firstLine);
  const order = createOrderKeyAt(
    content.scenes,
    content.scenes.findIndex(({ id }) => id === sceneId) + 1,
  );
  return [
    {
      target: 'scenes',
      id: newSceneId,
      baseVersion: 0,
      fields: { order, heading },
    },
    ...listSceneLines(content, sceneId)
      .slice(index)
      .map(line => changeLine(line, { sceneId: newSceneId })),
  ];
}

export function cutScene(
  content: ScriptContent,
  { id, version }: Scene,
): ScriptChange[] {
  return [
    ...listSceneLines(content, id).map(cutLine),
    { target: 'scenes', id, baseVersion: version, fields: { isDeleted: true } },
  ];
}

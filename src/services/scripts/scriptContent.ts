import type {
  Character,
  Line,
  Scene,
  Script,
  ScriptContent,
} from '../../types/script';
import type { Session } from '../session/Session';
import {
  defineOwnedScripts,
  defineScriptContent,
  defineSharedScripts,
} from './scriptCollections';

/** Order keys compare by code unit; ids break ties between concurrent inserts. */
export function compareOrder(
  a: { id: string; order: string },
  b: { id: string; order: string },
): number {
  if (a.order === b.order) {
    return a.id < b.id ? -1 : 1;
  }
  return a.order < b.order ? -1 : 1;
}

export function buildScriptContent(
  script: Script,
  characters: readonly Character[],
  unorderedScenes: readonly Scene[],
  linesById: ReadonlyMap<string, Line>,
): ScriptContent {
  const scenes = [...unorderedScenes].sort(compareOrder);
  const linesBySceneId = new Map(
    scenes.map((scene): [string, Line[]] => [scene.id, []]),
  );
  const lineGroups = [...linesBySceneId.values()];
  // A line added to a scene that someone else cut stays visible, in the last scene.
  linesById.forEach(line =>
    (linesBySceneId.get(line.sceneId) ?? lineGroups.at(-1))?.push(line),
  );
  return {
    script,
    characters,
    scenes,
    lines: lineGroups.flatMap(lines => lines.sort(compareOrder)),
    charactersById: new Map(
      characters.map(character => [character.id, character]),
    ),
    linesById,
    linesBySceneId,
  };
}

/** Reads the phone's copy of a script; null if it is deleted, unshared or not downloaded. */
export async function loadScriptContent(
  { userId, store }: Session,
  scriptId: string,
): Promise<ScriptContent | null> {
  const definitions = defineScriptContent(scriptId);
  const [owned, shared, characters, scenes, lines] = await Promise.all([
    store.loadCollection(defineOwnedScripts(userId)),
    store.loadCollection(defineSharedScripts(userId)),
    store.loadCollection(definitions.characters),
    store.loadCollection(definitions.scenes),
    store.loadCollection(definitions.lines),
  ]);
  const script =
    owned.recordsById.get(scriptId) ?? shared.recordsById.get(scriptId);
  return script && characters.hasSynced && scenes.hasSynced && lines.hasSynced
    ? buildScriptContent(
        script,
        characters.records,
        scenes.records,
        lines.recordsById,
      )
    : null;
}

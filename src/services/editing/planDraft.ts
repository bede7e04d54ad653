import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import { tokenizeWords } from '../../memory/words';
import { toSearchText } from '../../types/account';
import type { ParsedLine, ParsedScript } from '../../types/parsedScript';
import type { Line, Scene, ScriptContent } from '../../types/script';
import type { ScriptChange } from '../../types/scriptEdits';
import { changeLine, cutLine, pickChangedFields } from './lineChanges';
import {
  matchDraftLines,
  type ComparableLine,
  type LineMatch,
} from './matchDraftLines';
import { fillOrderKeys } from './orderKeys';
import { addCharacter, findCharacterByName } from './structureChanges';

export interface DraftLine extends ParsedLine {
  sceneIndex: number;
  characterIds: string[];
  /** The line of the current script that this one continues. */
  match: (LineMatch & { line: Line }) | undefined;
}

interface DraftPlan {
  lines: DraftLine[];
  /** Edits that turn the current script into the draft, keeping the ids of matched records. */
  changes: ScriptChange[];
}

type MatchedLine = Omit<DraftLine, 'characterIds'>;

function findMostCommon(ids: readonly string[]): string | undefined {
  return maxBy(Object.entries(countBy(ids)), ([, count]) => count)?.[0];
}

function matchLines(
  content: ScriptContent,
  draft: ParsedScript,
): MatchedLine[] {
  const toComparable = (
    names: readonly string[],
    text: string,
  ): ComparableLine => ({
    speakerKey: toSearchText(names.join('+')),
    words: tokenizeWords(text, content.script.language).map(
      word => word.normalized,
    ),
  });
  const lines = draft.scenes.flatMap((scene, sceneIndex) =>
    scene.lines.map(line => ({ ...line, sceneIndex })),
  );
  const matches = matchDraftLines(
    content.lines.map(line =>
      toComparable(
        line.characterIds.map(id => content.charactersById.get(id)?.name ?? ''),
        line.text,
      ),
    ),
    lines.map(line => toComparable(line.speakers, line.text)),
  );
  return lines.map((line, index) => {
    const match = matches[index];
    return {
      ...line,
      match: match && { ...match, line: content.lines[match.oldIndex]! },
    };
  });
}

/** A new name that took over the lines of a vanished character is that character, renamed. */
function planCharacters(
  content: ScriptContent,
  lines: MatchedLine[],
  createId: () => string,
): { idsByName: Map<string, string>; changes: ScriptChange[] } {
  const names = uniq(lines.flatMap(line => line.speakers));
  const charactersByName = new Map(
    names.map(name => [name, findCharacterByName(content, name)]),
  );
  const usedIds = new Set(
    [...charactersByName.values()].map(character => character?.id),
  );
  const idsByName = new Map<string, string>();
  const changes: ScriptChange[] = [];
  for (const [name, character] of charactersByName) {
    if (character) {
      idsByName.set(name, character.id);
      continue;
    }
    const formerIds = lines
      .filter(line => line.speakers.includes(name))
      .flatMap(line => line.match?.line.characterIds ?? []);
    const renamed = content.charactersById.get(
      findMostCommon(formerIds.filter(id => !usedIds.has(id))) ?? '',
    );
    const id = renamed?.id ?? createId();
    changes.push(
      renamed
        ? {
            target: 'characters',
            id,
            baseVersion: renamed.version,
            fields: { name },
          }
        : addCharacter(id, name),
    );
    usedIds.add(id);
    idsByName.set(name, id);
  }
  for (const { id, version } of content.characters.filter(
    character => !usedIds.has(character.id),
  )) {
    changes.push({
      target: 'characters',
      id,
      baseVersion: version,
      fields: { isDeleted: true },
    });
  }
  return { idsByName, changes };
}

/** A draft scene continues the scene that most of its lines came from, or else one with its heading. */
function planScenes(
  content: ScriptContent,
  draft: ParsedScript,
  linesByScene: DraftLine[][],
  createId: () => string,
): { ids: string[]; changes: ScriptChange[] } {
  const unusedScenes = new Map(content.scenes.map(scene => [scene.id, scene]));
  const continuedScenes = draft.scenes.map(
    ({ heading }, sceneIndex): Scene | undefined => {
      const formerIds = linesByScene[sceneIndex]!.flatMap(
        line => line.match?.line.sceneId ?? [],
      ).filter(id => unusedScenes.has(id));
      const scene =
        unusedScenes.get(findMostCommon(formerIds) ?? '') ??
        [...unusedScenes.values()].find(other => other.heading === heading);
      unusedScenes.delete(scene?.id ?? '');
      return scene;
    },
  );
  const orders = fillOrderKeys(continuedScenes.map(scene => scene?.order));
  const changes: ScriptChange[] = [];
  const ids = draft.scenes.map(({ heading }, sceneIndex) => {
    const scene = continuedScenes[sceneIndex];
    const id = scene?.id ?? createId();
    const order = orders[sceneIndex]!;
    if (scene?.heading !== heading || scene.order !== order) {
      changes.push({
        target: 'scenes',
        id,
        baseVersion: scene?.version ?? 0,
        fields: { heading, order },
      });
    }
    return id;
  });
  for (const { id, version } of unusedScenes.values()) {
    changes.push({
      target: 'scenes',
      id,
      baseVersion: version,
      fields: { isDeleted: true },
    });
  }
  return { ids, changes };
}

function planSceneLines(
  lines: DraftLine[],
  sceneId: string,
  createId: () => string,
): ScriptChange[] {
  const orders = fillOrderKeys(
    lines.map(({ match }) =>
      match?.line.sceneId === sceneId && !match.isMoved
        ? match.line.order
        : undefined,
    ),
  );
  return lines.flatMap(
    ({ kind, characterIds, text, match }, index): ScriptChange[] => {
      const fields = {
        sceneId,
        order: orders[index]!,
        kind,
        characterIds,
        text,
      };
      if (!match) {
        return [{ target: 'lines', id: createId(), baseVersion: 0, fields }];
      }
      const changedFields = pickChangedFields(match.line, fields);
      return Object.keys(changedFields).length > 0
        ? [changeLine(match.line, changedFields)]
        : [];
    },
  );
}

export function planDraft(
  content: ScriptContent,
  draft: ParsedScript,
  createId: () => string,
): DraftPlan {
  const matchedLines = matchLines(content, draft);
  const characters = planCharacters(content, matchedLines, createId);
  const lines = matchedLines.map(line => ({
    ...line,
    characterIds: uniq(
      line.speakers.map(name => characters.idsByName.get(name)!),
    ),
  }));
  const linesByScene = draft.scenes.map((): DraftLine[] => []);
  lines.forEach(line => linesByScene[line.sceneIndex]!.push(line));
  const scenes = planScenes(content, draft, linesByScene, createId);
  const keptLineIds = new Set(lines.map(line => line.match?.line.id));
  const changes = [
    ...characters.changes,
    ...scenes.changes,
    ...linesByScene.flatMap((sceneLines, sceneIndex) =>
      planSceneLines(sceneLines, scenes.ids[sceneIndex]!, createId),
    ),
    ...content.lines.filter(({ id }) => !keptLineIds.has(id)).map(cutLine),
  ];
  // A long draft is sent in several batches, so nothing is deleted while a line still refers to it.
  const isParentDeletion = ({ target, fields }: ScriptChange): boolean =>
    target !== 'lines' && 'isDeleted' in fields;
  return {
    lines,
    changes: [
      ...changes.filter(change => !isParentDeletion(change)),
      ...changes.filter(isParentDeletion),
    ],
  };
}

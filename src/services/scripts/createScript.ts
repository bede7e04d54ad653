import { generateNKeysBetween } from 'fractional-indexing';
import {
  parsedScriptSchema,
  type ParsedScript,
} from '../../types/parsedScript';
import type { Character, Line, Scene } from '../../types/script';
import type { Session } from '../session/Session';
import { createPatch, createWriteOperation } from '../sync/operations';
import { summarizeRole } from './roles';
import {
  defineOwnedScripts,
  defineRoles,
  defineScriptContent,
} from './scriptCollections';
import { createUploadOperation } from './uploadScript';

interface ContentRecords {
  characters: Character[];
  scenes: Scene[];
  lines: Line[];
}

const NEW_RECORD = { version: 1, updatedAt: 0, isDeleted: false };

/** Ids need to be unique only within their script, so short ones keep large plays small. */
function createContentRecords(parsed: ParsedScript): ContentRecords {
  const characterIdsByName = new Map<string, string>();
  const getCharacterId = (name: string): string => {
    const id =
      characterIdsByName.get(name) ?? `c${characterIdsByName.size + 1}`;
    characterIdsByName.set(name, id);
    return id;
  };

  const scenes: Scene[] = [];
  const lines: Line[] = [];
  const sceneOrders = generateNKeysBetween(null, null, parsed.scenes.length);
  parsed.scenes.forEach((scene, sceneIndex) => {
    const sceneId = `s${sceneIndex + 1}`;
    scenes.push({
      ...NEW_RECORD,
      id: sceneId,
      order: sceneOrders[sceneIndex]!,
      heading: scene.heading,
    });
    const lineOrders = generateNKeysBetween(null, null, scene.lines.length);
    scene.lines.forEach(({ kind, speakers, text }, lineIndex) => {
      lines.push({
        ...NEW_RECORD,
        id: `l${lines.length + 1}`,
        sceneId,
        order: lineOrders[lineIndex]!,
        kind,
        characterIds: [...new Set(speakers)].map(getCharacterId),
        text,
      });
    });
  });
  const characters = [...characterIdsByName].map(([name, id]) => ({
    ...NEW_RECORD,
    id,
    name,
  }));
  return { characters, scenes, lines };
}

/** Stores the script on the phone, queues its upload, and returns its id. */
export async function createScript(
  session: Session,
  parsedScript: ParsedScript,
  roleNames: readonly string[],
): Promise<string> {
  const { userId, devices, store, outbox } = session;
  const parsed = parsedScriptSchema.parse(parsedScript);
  const scriptId = devices.createId();
  const records = createContentRecords(parsed);
  const collections = defineScriptContent(scriptId);
  for (const name of ['characters', 'scenes', 'lines'] as const) {
    const cache = await store.loadCache(collections[name].key);
    await cache.applyChanges(records[name], { cursor: 0 });
  }

  const now = devices.clock.now();
  const scriptPatch = createPatch(defineOwnedScripts(userId), scriptId, {
    ownerId: userId,
    troupeId: null,
    memberIds: [],
    title: parsed.title,
    sourceType: parsed.sourceType,
    language: parsed.language,
    isFirstScript: false,
    isUploaded: false,
    isDeleted: false,
    version: 1,
    createdAt: now,
  });
  const characterIds = records.characters
    .filter(({ name }) => roleNames.includes(name))
    .map(({ id }) => id);
  const rolePatch = createPatch(defineRoles(userId), scriptId, {
    ...summarizeRole(records, characterIds),
    lastOpenedAt: now,
  });
  await outbox.enqueue(
    createUploadOperation(parsed.title, scriptPatch),
    createWriteOperation(`Save your role in “${parsed.title}”`, [rolePatch]),
  );
  return scriptId;
}

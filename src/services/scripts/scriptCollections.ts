import { z } from 'zod';
import {
  characterSchema,
  lineSchema,
  roleSchema,
  sceneSchema,
  scriptSchema,
  type Character,
  type Line,
  type Role,
  type Scene,
  type Script,
} from '../../types/script';
import type { CollectionDefinition } from '../sync/operations';

export function defineOwnedScripts(
  userId: string,
): CollectionDefinition<Script> {
  return {
    key: 'ownedScripts',
    query: {
      path: 'scripts',
      filters: [
        ['ownerId', '==', userId],
        ['isUploaded', '==', true],
      ],
    },
    schema: scriptSchema,
  };
}

export function defineSharedScripts(
  userId: string,
): CollectionDefinition<Script> {
  return {
    key: 'sharedScripts',
    query: {
      path: 'scripts',
      filters: [['memberIds', 'array-contains', userId]],
    },
    schema: scriptSchema,
    mode: 'snapshot',
  };
}

export function defineRoles(userId: string): CollectionDefinition<Role> {
  return {
    key: 'roles',
    query: { path: `users/${userId}/roles` },
    schema: roleSchema,
  };
}

const LINE_FIELD_COUNT = Object.keys(lineSchema.shape).length;

function hasExactLineFields(line: Partial<Line>): boolean {
  return (
    Object.keys(line).length === LINE_FIELD_COUNT &&
    typeof line.text === 'string' &&
    typeof line.sceneId === 'string' &&
    typeof line.order === 'string' &&
    typeof line.version === 'number' &&
    typeof line.updatedAt === 'number' &&
    typeof line.isDeleted === 'boolean' &&
    (line.kind === 'dialogue' || line.kind === 'action') &&
    Array.isArray(line.characterIds)
  );
}

/** Lines were validated when written, so a complete one skips the full parse when a long play opens. */
const storedLineSchema = z.union([
  z.custom<Line>(line => hasExactLineFields(line as Partial<Line>)),
  lineSchema,
]);

type ContentCollections = {
  characters: CollectionDefinition<Character>;
  scenes: CollectionDefinition<Scene>;
  lines: CollectionDefinition<Line>;
};

export function defineScriptContent(scriptId: string): ContentCollections {
  const getLocation = (
    name: string,
  ): { key: string; query: { path: string } } => {
    const path = `scripts/${scriptId}/${name}`;
    return { key: path, query: { path } };
  };
  return {
    characters: { ...getLocation('characters'), schema: characterSchema },
    scenes: { ...getLocation('scenes'), schema: sceneSchema },
    lines: {
      ...getLocation('lines'),
      changesPath: `scripts/${scriptId}/editedLines`,
      schema: storedLineSchema,
    },
  };
}

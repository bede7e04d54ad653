import countBy from 'lodash/countBy';
import { isSpokenBy } from '../../memory/lineText';
import type { RecordFields } from '../../types/records';
import type {
  Character,
  Role,
  Script,
  ScriptContent,
} from '../../types/script';
import type { Session } from '../session/Session';
import { createPatch, createWriteOperation } from '../sync/operations';
import { defineRoles } from './scriptCollections';

/** Matches firestore.rules. */
const MAX_LABEL_LENGTH = 200;

export function summarizeRole(
  { characters, lines }: Pick<ScriptContent, 'characters' | 'lines'>,
  characterIds: readonly string[],
): Pick<Role, 'characterIds' | 'label' | 'lineCount'> {
  const names = characters
    .filter(({ id }) => characterIds.includes(id))
    .map(({ name }) => name);
  return {
    characterIds: [...characterIds],
    label: names.join(', ').slice(0, MAX_LABEL_LENGTH),
    lineCount: lines.filter(line => isSpokenBy(line, characterIds)).length,
  };
}

/** Replaces an unsent update of the same fields. */
export function updateRole(
  { userId, outbox }: Session,
  script: Script,
  fields: Partial<RecordFields<Role>>,
): Promise<void> {
  return outbox.enqueue({
    ...createWriteOperation(`Save your role in “${script.title}”`, [
      createPatch(defineRoles(userId), script.id, fields),
    ]),
    replacementKey: `roles/${script.id}/${Object.keys(fields).join()}`,
  });
}

/** Every character with their number of lines, the largest part first. */
export function listCast({
  characters,
  lines,
}: ScriptContent): { character: Character; lineCount: number }[] {
  const lineCounts = countBy(lines.flatMap(line => line.characterIds));
  return characters
    .map(character => ({ character, lineCount: lineCounts[character.id] ?? 0 }))
    .sort((a, b) => b.lineCount - a.lineCount);
}

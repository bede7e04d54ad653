import pick from 'lodash/pick';
import type { ScriptContent } from '../../types/script';
import { scriptChangeSchema, type ScriptChange } from '../../types/scriptEdits';

function findRecord(
  content: ScriptContent,
  { target, id }: ScriptChange,
): object | undefined {
  switch (target) {
    case 'script':
      return content.script;
    case 'characters':
      return content.charactersById.get(id);
    case 'scenes':
      return content.scenes.find(scene => scene.id === id);
    case 'lines':
      return content.linesById.get(id);
  }
}

/** Returns the changes that undo `changes`, given the `content` from before they were applied. */
export function invertChanges(
  content: ScriptContent,
  changes: readonly ScriptChange[],
): ScriptChange[] {
  return [...changes].reverse().map(change => {
    const previous = findRecord(content, change);
    const baseText = change.target === 'lines' ? change.fields.text : undefined;
    return scriptChangeSchema.parse({
      target: change.target,
      id: change.id,
      baseVersion: change.baseVersion + 1,
      ...(baseText !== undefined && { baseText }),
      fields: previous
        ? pick(previous, Object.keys(change.fields))
        : { isDeleted: true },
    });
  });
}

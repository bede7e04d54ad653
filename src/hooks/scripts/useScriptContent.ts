import { useMemo } from 'react';
import {
  defineRoles,
  defineScriptContent,
} from '../../services/scripts/scriptCollections';
import { buildScriptContent } from '../../services/scripts/scriptContent';
import { roleSchema, type Role, type ScriptContent } from '../../types/script';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';
import { useScripts } from './useScripts';

type ScriptContentState =
  | { status: 'loading' | 'downloading' | 'missing' | 'corrupt' }
  | { status: 'ready'; content: ScriptContent; role: Role };

/** Reads a script from the phone, and follows its edits while mounted. */
export function useScriptContent(scriptId: string): ScriptContentState {
  const library = useScripts();
  const script = library.scripts.find(({ id }) => id === scriptId);
  const isLive = script?.isUploaded ?? false;
  const definitions = defineScriptContent(scriptId);
  const characters = useCollection(definitions.characters, isLive);
  const scenes = useCollection(definitions.scenes, isLive);
  const lines = useCollection(definitions.lines, isLive);
  const roles = useCollection(defineRoles(useSession().userId));

  const storedRole = roles.recordsById.get(scriptId);
  const role = useMemo(
    () => storedRole ?? roleSchema.parse({ id: scriptId }),
    [storedRole, scriptId],
  );
  const isDownloaded =
    characters.hasSynced && scenes.hasSynced && lines.hasSynced;
  const content = useMemo(
    () =>
      script && isDownloaded
        ? buildScriptContent(
            script,
            characters.records,
            scenes.records,
            lines.recordsById,
          )
        : null,
    [
      script,
      isDownloaded,
      characters.records,
      scenes.records,
      lines.recordsById,
    ],
  );

  if (
    ![library, characters, scenes, lines, roles].every(
      ({ isLoaded }) => isLoaded,
    )
  ) {
    return { status: 'loading' };
  }
  if (!script) {
    return { status: 'missing' };
  }
  return content
    ? { status: 'ready', content, role }
    : { status: script.isUploaded ? 'downloading' : 'corrupt' };
}

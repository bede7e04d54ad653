import { createMemoryDevices } from '../../dev/headless/memoryDevices';
import { ScriptEditor } from '../../src/services/editing/ScriptEditor';
import { formatCharacterNames } from '../../src/memory/lineText';
import { createScript } from '../../src/services/scripts/createScript';
import { loadScriptContent } from '../../src/services/scripts/scriptContent';
import { openSession } from '../../src/services/session/openSession';
import { SHORT_SCRIPT } from './scripts';

/** Stores a script in a session that never sends anything. */
export async function openOfflineScript(script = SHORT_SCRIPT) {
  const session = await openSession({
    userId: 'owner',
    devices: createMemoryDevices(),
    backend: null,
    modules: [],
  });
  session.outbox.stop();
  const scriptId = await createScript(session, script, ['Ana']);
  const loadContent = () => loadScriptContent(session, scriptId);
  return {
    session,
    scriptId,
    loadContent,
    content: await loadContent(),
    editor: new ScriptEditor(session, scriptId),
  };
}

/** The inverse of buildScript's second argument. */
export function formatScenes(content) {
  const formatLine = line =>
    line.kind === 'action'
      ? line.text
      : `${formatCharacterNames(content, line.characterIds)}: ${line.text}`;
  return Object.fromEntries(
    content.scenes.map(scene => [
      scene.heading,
      content.linesBySceneId.get(scene.id).map(formatLine),
    ]),
  );
}

import { useEffect, useEffectEvent, useState } from 'react';
import { isSpokenBy } from '../../memory/lineText';
import { summarizeRole, updateRole } from '../../services/scripts/roles';
import type { Role, Scene, ScriptContent } from '../../types/script';
import { useSession } from '../useServices';
import { useToast } from '../useToast';

interface ScriptPosition {
  scene: Scene | undefined;
  focusedLineId: string | undefined;
  moveTo(sceneId: string, lineId?: string): void;
}

function findScene(
  content: ScriptContent,
  role: Role,
  preferredSceneId: string | null | undefined,
): Scene | undefined {
  const preferredScene = content.scenes.find(
    ({ id }) => id === preferredSceneId,
  );
  if (preferredScene) {
    return preferredScene;
  }
  const firstSpeech =
    content.lines.find(line => isSpokenBy(line, role.characterIds)) ??
    content.lines.find(line => line.kind === 'dialogue');
  return (
    content.scenes.find(({ id }) => id === firstSpeech?.sceneId) ??
    content.scenes[0]
  );
}

/** Tracks the open scene, and keeps the role record that Library shows up to date. */
export function useScriptPosition(
  content: ScriptContent,
  role: Role,
  initialLineId?: string,
): ScriptPosition {
  const session = useSession();
  const { showError } = useToast();
  const [position, setPosition] = useState(() => ({
    sceneId:
      content.linesById.get(initialLineId ?? '')?.sceneId ?? role.lastSceneId,
    lineId: initialLineId,
  }));
  const scene = findScene(content, role, position.sceneId);

  const savePosition = useEffectEvent((lastSceneId: string | null) => {
    updateRole(session, content.script, {
      lastSceneId,
      lastOpenedAt: session.devices.clock.now(),
    }).catch(showError);
  });
  const sceneId = scene?.id ?? null;
  useEffect(() => savePosition(sceneId), [sceneId]);

  const refreshSummary = useEffectEvent((currentContent: ScriptContent) => {
    const { label, lineCount } = summarizeRole(
      currentContent,
      role.characterIds,
    );
    if (label !== role.label || lineCount !== role.lineCount) {
      updateRole(session, currentContent.script, { label, lineCount }).catch(
        showError,
      );
    }
  });
  useEffect(() => refreshSummary(content), [content]);

  return {
    scene,
    focusedLineId: position.lineId,
    moveTo: (nextSceneId, lineId) =>
      setPosition({ sceneId: nextSceneId, lineId }),
  };
}

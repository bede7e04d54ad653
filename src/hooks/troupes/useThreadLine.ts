import { formatCharacterNames } from '../../memory/lineText';
import { defineScriptContent } from '../../services/scripts/scriptCollections';
import type { CommentTarget } from '../../services/troupes/comments';
import type { Line } from '../../types/script';
import { useScripts } from '../scripts/useScripts';
import { useCollection } from '../useCollection';

interface ThreadLine {
  isDownloaded: boolean;
  /** Undefined once the line is cut. */
  line: Line | undefined;
  speakerName: string;
  /** The script's title and the scene's heading. */
  location: string;
}

/** Looks up one line without putting the whole script in order. */
export function useThreadLine({ scriptId, lineId }: CommentTarget): ThreadLine {
  const script = useScripts().scripts.find(({ id }) => id === scriptId);
  const definitions = defineScriptContent(scriptId);
  const charactersById = useCollection(definitions.characters).recordsById;
  const scenesById = useCollection(definitions.scenes).recordsById;
  const lines = useCollection(definitions.lines);
  const line = lines.recordsById.get(lineId);
  const scene = line && scenesById.get(line.sceneId);
  return {
    isDownloaded: lines.hasSynced,
    line,
    speakerName: formatCharacterNames(
      { charactersById },
      line?.characterIds ?? [],
    ),
    location: [script?.title, scene?.heading].filter(Boolean).join(' · '),
  };
}

import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { formatCharacterNames } from '../../memory/lineText';
import type { ParsedScript } from '../../types/parsedScript';
import type { Line, ScriptContent } from '../../types/script';
import type { DraftLine } from './planDraft';

export interface DraftDifference extends Pick<Line, 'kind' | 'text'> {
  type: 'added' | 'changed' | 'moved' | 'cut';
  sceneHeading: string;
  speakerName: string;
  /** Whoever speaks the line in either draft. */
  characterIds: string[];
  previousText?: string;
  previousSpeakerName?: string;
}

function describeDraftLine(
  content: ScriptContent,
  draft: ParsedScript,
  line: DraftLine,
): DraftDifference | null {
  const { kind, text, characterIds, match } = line;
  const common = {
    kind,
    text,
    characterIds,
    speakerName: line.speakers.join(' & '),
    sceneHeading: draft.scenes[line.sceneIndex]!.heading,
  };
  if (!match) {
    return { ...common, type: 'added' };
  }
  const isSameSpeaker = isEqual(match.line.characterIds, characterIds);
  if (isSameSpeaker && match.line.text === text) {
    return match.isMoved ? { ...common, type: 'moved' } : null;
  }
  return {
    ...common,
    type: 'changed',
    characterIds: [...characterIds, ...match.line.characterIds],
    previousText: match.line.text === text ? undefined : match.line.text,
    previousSpeakerName: isSameSpeaker
      ? undefined
      : formatCharacterNames(content, match.line.characterIds) || 'action',
  };
}

/** Lists what a reader would notice between the script and the draft, in running order. */
export function listDraftDifferences(
  content: ScriptContent,
  draft: ParsedScript,
  lines: readonly DraftLine[],
): DraftDifference[] {
  const keptIds = new Set(lines.map(line => line.match?.line.id));
  const headings = new Map(
    content.scenes.map(({ id, heading }) => [id, heading]),
  );
  const entries: { oldIndex: number; difference: DraftDifference }[] = [];

  content.lines.forEach(
    ({ id, kind, text, characterIds, sceneId }, oldIndex) => {
      if (!keptIds.has(id)) {
        const speakerName = formatCharacterNames(content, characterIds);
        entries.push({
          oldIndex,
          difference: {
            type: 'cut',
            kind,
            text,
            characterIds,
            speakerName,
            sceneHeading: headings.get(sceneId) ?? '',
          },
        });
      }
    },
  );

  let lastOldIndex = -1;
  for (const line of lines) {
    lastOldIndex =
      line.match && !line.match.isMoved ? line.match.oldIndex : lastOldIndex;
    const difference = describeDraftLine(content, draft, line);
    if (difference) {
      entries.push({ oldIndex: lastOldIndex, difference });
    }
  }
  return sortBy(entries, entry => entry.oldIndex).map(
    entry => entry.difference,
  );
}

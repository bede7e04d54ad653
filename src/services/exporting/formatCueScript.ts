import {
  formatCharacterNames,
  getSpokenText,
  isSpokenBy,
} from '../../memory/lineText';
import { truncateToLastWords } from '../../memory/words';
import type { Line, ScriptContent } from '../../types/script';

const CUE_WORD_COUNT = 10;

function formatCue(content: ScriptContent, line: Line): string {
  const ending = truncateToLastWords(
    getSpokenText(line.text),
    content.script.language,
    CUE_WORD_COUNT,
  );
  return line.kind === 'action'
    ? `    [${ending}]`
    : `    ${formatCharacterNames(content, line.characterIds)}: ${ending}`;
}

/** The actor's lines in full, each after the end of the speech and any action that cue it. */
export function formatCueScript(
  content: ScriptContent,
  characterIds: readonly string[],
): string {
  const sceneBlocks = content.scenes.flatMap(scene => {
    const blocks: string[] = [];
    let cueLines: Line[] = [];
    for (const line of content.linesBySceneId.get(scene.id) ?? []) {
      if (isSpokenBy(line, characterIds)) {
        const speakerName = formatCharacterNames(
          content,
          line.characterIds,
        ).toUpperCase();
        blocks.push(
          [
            ...cueLines.map(cueLine => formatCue(content, cueLine)),
            `${speakerName}: ${line.text}`,
          ].join('\n'),
        );
        cueLines = [];
      } else {
        cueLines =
          line.kind === 'dialogue'
            ? [line]
            : [...cueLines.filter(({ kind }) => kind === 'dialogue'), line];
      }
    }
    return blocks.length > 0 ? [`== ${scene.heading} ==`, ...blocks] : [];
  });
  return `${[`${content.script.title}\nCue script for ${formatCharacterNames(content, characterIds)}`, ...sceneBlocks].join('\n\n')}\n`;
}

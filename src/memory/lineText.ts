import type { Line, ScriptContent } from '../types/script';

interface TextSegment {
  kind: 'spoken' | 'direction';
  /** For a direction, the text inside the brackets. */
  text: string;
}

const DIRECTION_PATTERN = /\[([^[\]]*)\]/;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

export function splitLineText(text: string): TextSegment[] {
  return text
    .split(DIRECTION_PATTERN)
    .map((part, index): TextSegment => ({
      kind: index % 2 === 0 ? 'spoken' : 'direction',
      text: part,
    }))
    .filter(segment => segment.text !== '');
}

/** Returns the words of a speech without its directions. */
export function getSpokenText(text: string): string {
  return splitLineText(text)
    .filter(segment => segment.kind === 'spoken')
    .map(segment => segment.text)
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
}

export function hasSpokenWords({ kind, text }: Line): boolean {
  return (
    kind === 'dialogue' &&
    WORD_CHARACTER_PATTERN.test(text.includes('[') ? getSpokenText(text) : text)
  );
}

export function isSpokenBy(
  line: Line,
  characterIds: readonly string[],
): boolean {
  return (
    line.kind === 'dialogue' &&
    line.characterIds.some(id => characterIds.includes(id))
  );
}

export function formatCharacterNames(
  content: Pick<ScriptContent, 'charactersById'>,
  characterIds: readonly string[],
): string {
  return characterIds
    .flatMap(id => content.charactersById.get(id)?.name ?? [])
    .join(' & ');
}

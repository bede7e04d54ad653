import { joinRuns } from '../layout/styledText';
import { parseAsteriskEmphasis } from './emphasis';

/** A boneyard, or a note, which cannot hold an empty line. */
const COMMENT_PATTERN =
  /(?<!\\)\/\*(?:(?!\/\*)[^])*?\*\/|(?<!\\)\[\[(?:(?!\n\n|\[\[)[^])*?\]\]/g;
const COMMENT_PLACEHOLDER = '\ufffc';
const ESCAPE_PATTERN = /\\([!-/:-@[-`{-~])/g;
/** Escaped ASCII moves to this private-use range while emphasis is removed. */
const ESCAPE_OFFSET = 0xf700;
const ESCAPED_CHARACTER_PATTERN = /[\uf721-\uf77e]/g;

function shiftCharacter(character: string, offset: number): string {
  return String.fromCharCode(character.charCodeAt(0) + offset);
}

export function removeMarkup(text: string): string {
  if (!/[*_\\]/.test(text)) {
    return text.trim();
  }
  const escapedText = text.replace(ESCAPE_PATTERN, (_, character: string) =>
    shiftCharacter(character, ESCAPE_OFFSET),
  );
  // The second pass removes the outer level of nested emphasis.
  return joinRuns(
    parseAsteriskEmphasis(joinRuns(parseAsteriskEmphasis(escapedText))),
  )
    .replace(/_([^_]+)_/g, '$1')
    .replace(ESCAPED_CHARACTER_PATTERN, character =>
      shiftCharacter(character, -ESCAPE_OFFSET),
    )
    .trim();
}

/** A line that holds only a comment disappears, so it does not end a speech. */
export function removeComments(sourceLines: readonly string[]): string[] {
  return sourceLines
    .join('\n')
    .trimStart()
    .replace(COMMENT_PATTERN, COMMENT_PLACEHOLDER)
    .split('\n')
    .flatMap(line => {
      const text = line.replaceAll(COMMENT_PLACEHOLDER, '');
      return text !== line && text.trim() === '' ? [] : text;
    });
}

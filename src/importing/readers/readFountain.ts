import type { ImportTask } from '../ImportTask';
import {
  createRoleLine,
  type LayoutDocument,
  type LayoutLine,
  type LineRole,
} from '../layout/layoutDocument';
import { joinRuns, normalizeCharacters } from '../layout/styledText';
import { parseAsteriskEmphasis } from './emphasis';

const TITLE_PAGE_PATTERN =
  /^\s*(?:title|credit|authors?|source|draft date|date|contact|copyright|notes|revision):/i;
const TITLE_KEY_PATTERN = /^(\w[\w ]*):/;
const SCENE_HEADING_PATTERN = /^(?:INT|EXT|EST|INT\.?\/EXT|I\/E)[. ]/i;
const RUN_IN_LABEL_PATTERN = /^\p{L}[\p{L} .]{0,30}: ?\S|^\p{Lu}{2,30}\. \S/u;
/** A boneyard, or a note, which cannot hold an empty line. */
const COMMENT_PATTERN =
  /(?<!\\)\/\*(?:(?!\/\*)[^])*?\*\/|(?<!\\)\[\[(?:(?!\n\n|\[\[)[^])*?\]\]/g;
const COMMENT_PLACEHOLDER = '\ufffc';
const ESCAPE_PATTERN = /\\([!-/:-@[-`{-~])/g;
/** Escaped ASCII moves to this private-use range while emphasis is removed. */
const ESCAPE_OFFSET = 0xf700;
const ESCAPED_CHARACTER_PATTERN = /[\uf721-\uf77e]/g;

type Element = [role: LineRole, text: string];

export function hasFountainSyntax(text: string): boolean {
  return (
    TITLE_PAGE_PATTERN.test(text) ||
    /^(?:@\p{L}|\.\p{Lu}{2}|\/\*|\[\[)/mu.test(text)
  );
}

function shiftCharacter(character: string, offset: number): string {
  return String.fromCharCode(character.charCodeAt(0) + offset);
}

function removeMarkup(text: string): string {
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
function removeComments(sourceLines: readonly string[]): string[] {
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

function readTitlePage(sourceLines: readonly string[]): {
  lines: LayoutLine[];
  title?: string;
} {
  let key = '';
  const fields = sourceLines
    .map(line => {
      key = TITLE_KEY_PATTERN.exec(line)?.[1]?.toLowerCase() ?? key;
      const value = normalizeCharacters(line).replace(TITLE_KEY_PATTERN, '');
      return { key, text: removeMarkup(value) };
    })
    .filter(field => field.text !== '');
  return {
    lines: fields.map(field => createRoleLine('title-page', field.text)),
    title: fields.find(field => field.key === 'title')?.text,
  };
}

function parseForcedElement(text: string): Element | undefined {
  const content = text.slice(1);
  switch (text[0]) {
    case '!':
    case '~':
      return ['action', content];
    case '@':
      return ['character', content];
    case '>':
      return ['action', content.replace(/<$/, '')];
    case '.':
      return content.startsWith('.') ? undefined : ['scene', content];
    case '#':
      return ['section', text.replace(/^#+/, '')];
    case '=':
      // Synopses and page breaks are not part of the script.
      return ['action', ''];
    default:
      return undefined;
  }
}

function parseParagraphStart(text: string, hasNextLine: boolean): Element {
  if (SCENE_HEADING_PATTERN.test(text)) {
    return ['scene', text];
  }
  const [name = ''] = text.split('(', 1);
  const isCharacter =
    hasNextLine &&
    name === name.toUpperCase() &&
    name !== name.toLowerCase() &&
    !/(?:TO|IN):$/.test(text);
  return [isCharacter ? 'character' : 'action', text];
}

function parseSpeechLine(text: string): Element {
  return /^[*_]*\([^()]*(?:\([^()]*\)[^()]*)*\)[*_]*$/.test(text)
    ? ['parenthetical', text]
    : ['dialogue', text.replace(/^~/, '')];
}

/** Returns undefined if the speeches are not written in Fountain's way. */
export async function readFountain(
  sourceLines: readonly string[],
  task: ImportTask,
): Promise<LayoutDocument | undefined> {
  const bodyLines = [...removeComments(sourceLines), ''];
  const titleLineCount = TITLE_PAGE_PATTERN.test(bodyLines[0]!)
    ? bodyLines.findIndex(line => line.trim() === '')
    : 0;
  const { lines, title } = readTitlePage(bodyLines.splice(0, titleLineCount));
  let state: 'between' | 'speech' | 'action' = 'between';
  let syntaxCount = 0;
  let runInLabelCount = 0;

  await task.forEach(bodyLines, (sourceLine, index) => {
    const text = normalizeCharacters(sourceLine).trim();
    const hasText = (offset: number) =>
      Boolean(bodyLines[index + offset]?.trim());
    if (text === '') {
      // Two spaces keep a speech open, unless every line ends in spaces.
      const isSpeechOpen =
        state === 'speech' &&
        sourceLine === '  ' &&
        !bodyLines[index + 1]?.endsWith('  ');
      state = isSpeechOpen ? 'speech' : 'between';
      return;
    }
    const [role, content]: Element =
      state === 'speech'
        ? parseSpeechLine(text)
        : (parseForcedElement(text) ??
          (state === 'between'
            ? parseParagraphStart(text, hasText(1))
            : ['action', text]));
    if (role === 'character' || text.startsWith('!')) {
      syntaxCount++;
    } else if (role === 'action' && RUN_IN_LABEL_PATTERN.test(text)) {
      runInLabelCount++;
    }
    const plainText = removeMarkup(
      role === 'scene' ? content.replace(/#[\w.-]+#$/, '') : content,
    );
    const previousLine = lines.at(-1);
    if (plainText === '') {
      return;
    }
    if (
      state === 'action' &&
      role === 'action' &&
      previousLine?.role === 'action'
    ) {
      previousLine.text += `\n${plainText}`;
    } else {
      lines.push(createRoleLine(role, plainText));
    }
    if (state !== 'speech') {
      state =
        role === 'character'
          ? 'speech'
          : role === 'action'
            ? 'action'
            : 'between';
    }
  });
  return syntaxCount > runInLabelCount / 2
    ? { lines, title, isWrapped: false, indentTolerance: 0 }
    : undefined;
}

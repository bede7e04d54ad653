import type { ImportTask } from '../ImportTask';
import {
  createRoleLine,
  type LayoutDocument,
  type LayoutLine,
  type LineRole,
} from '../layout/layoutDocument';
import { normalizeCharacters } from '../layout/styledText';
import { removeComments, removeMarkup } from './fountainMarkup';

const TITLE_PAGE_PATTERN =
  /^\s*(?:title|credit|authors?|source|draft date|date|contact|copyright|notes|revision):/i;
const TITLE_KEY_PATTERN = /^(\w[\w ]*):/;
const SCENE_HEADING_PATTERN = /^(?:INT|EXT|EST|INT\.?\/EXT|I\/E)[. ]/i;
const RUN_IN_LABEL_PATTERN =
  /^\p{L}[\p{L} .]{0,30}: ?\S|^\p{Lu}\p{L}{1,30}\.(?:$| \S)/u;
const SCENE_NUMBER_PATTERN = /#[\w.-]+#$/;

type Element = [role: LineRole, text: string];

export function hasFountainSyntax(text: string): boolean {
  return (
    TITLE_PAGE_PATTERN.test(text) ||
    /^(?:@\p{L}|\.\p{Lu}{2}|\/\*|\[\[)/mu.test(text)
  );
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

/** Splits lines into paragraphs of normalized text. */
async function splitParagraphs(
  sourceLines: readonly string[],
  task: ImportTask,
): Promise<string[][]> {
  const paragraphs: string[][] = [[]];
  await task.forEach(sourceLines, (sourceLine, index) => {
    const text = normalizeCharacters(sourceLine).trim();
    // Two spaces keep a paragraph open, unless every line ends in spaces.
    const isJoiner =
      sourceLine === '  ' && !sourceLines[index - 1]?.endsWith('  ');
    if (text !== '') {
      paragraphs.at(-1)!.push(text);
    } else if (!isJoiner) {
      paragraphs.push([]);
    }
  });
  return paragraphs.filter(paragraph => paragraph.length > 0);
}

function parseParagraph(paragraph: readonly string[]): Element[] {
  const elements: Element[] = [];
  let isSpeech = false;
  paragraph.forEach((text, index) => {
    const previous = elements.at(-1);
    const followsAction = previous?.[0] === 'action';
    const element: Element = isSpeech
      ? parseSpeechLine(text)
      : (parseForcedElement(text) ??
        (followsAction
          ? ['action', text]
          : parseParagraphStart(text, index < paragraph.length - 1)));
    isSpeech ||= element[0] === 'character';
    if (followsAction && element[0] === 'action') {
      previous[1] += `\n${element[1]}`;
    } else if (element[1] !== '') {
      elements.push(element);
    }
  });
  return elements;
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
  const paragraphs = await splitParagraphs(bodyLines, task);
  // An export forces every element, so its capitals are not a screenplay convention.
  const isExport =
    title !== undefined && paragraphs.every(([text]) => /^[.@!]/.test(text!));
  let syntaxCount = 0;
  let runInLabelCount = 0;
  await task.forEach(paragraphs, paragraph => {
    const elements = parseParagraph(paragraph);
    if (isExport || elements.some(([role]) => role === 'character')) {
      syntaxCount++;
    } else {
      runInLabelCount += paragraph.filter(text =>
        RUN_IN_LABEL_PATTERN.test(text),
      ).length;
    }
    for (const [role, content] of elements) {
      const text = removeMarkup(
        role === 'scene' ? content.replace(SCENE_NUMBER_PATTERN, '') : content,
      );
      const hasExtension = role === 'character' && /[^\\][(^]/.test(content);
      if (text !== '') {
        lines.push({
          ...createRoleLine(role, text),
          isVerbatim: isExport && !hasExtension,
        });
      }
    }
  });
  // Other text can start with "Title:" too.
  return syntaxCount > Math.max(runInLabelCount / 2, lines.length / 100)
    ? { lines, title, isWrapped: false, indentTolerance: 0 }
    : undefined;
}

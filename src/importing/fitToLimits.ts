import sumBy from 'lodash/sumBy';
import type {
  ParsedLine,
  ParsedScene,
  ParsedScript,
} from '../types/parsedScript';
import { SCRIPT_LIMITS } from '../types/script';
import { createImportError } from './importErrors';
import type { ImportTask } from './ImportTask';

/** Returns where to end a part of `text`: after a sentence, a word or a whole character. */
function findSplitIndex(text: string, maxLength: number): number {
  const head = text.slice(0, maxLength);
  const index = ['. ', '\n', ' ']
    .map(separator => head.lastIndexOf(separator) + 1)
    .find(position => position > maxLength / 2);
  return index ?? maxLength - Number(/[\ud800-\udbff]$/.test(head));
}

function shortenText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? `${text.slice(0, findSplitIndex(text, maxLength - 1)).trim()}…`
    : text;
}

function splitText(text: string): string[] {
  const parts: string[] = [];
  let remainder = text.trim();
  while (remainder.length > SCRIPT_LIMITS.lineTextLength) {
    const index = findSplitIndex(remainder, SCRIPT_LIMITS.lineTextLength);
    parts.push(remainder.slice(0, index).trim());
    remainder = remainder.slice(index).trimStart();
  }
  return remainder ? [...parts, remainder] : parts;
}

function createAction(text: string): ParsedLine {
  return { kind: 'action', speakers: [], text };
}

function fitLine(line: ParsedLine): ParsedLine[] {
  const { speakersPerLine, characterNameLength } = SCRIPT_LIMITS;
  const speakers = line.speakers
    .slice(0, speakersPerLine)
    .map(name => shortenText(name, characterNameLength));
  const lines = splitText(line.text).map(text => ({ ...line, speakers, text }));
  const isLabelShortened = line.speakers.some(
    (name, index) => name !== speakers[index],
  );
  return isLabelShortened
    ? [...fitLine(createAction(line.speakers.join(', '))), ...lines]
    : lines;
}

async function fitScene(
  scene: ParsedScene,
  task: ImportTask,
): Promise<ParsedScene> {
  const heading = shortenText(scene.heading, SCRIPT_LIMITS.headingLength);
  const lines =
    heading === scene.heading
      ? scene.lines
      : [createAction(scene.heading), ...scene.lines];
  return { ...scene, heading, lines: (await task.map(lines, fitLine)).flat() };
}

/** Splits long lines, and shortens long headings and names, keeping their full text as action. */
export async function fitToLimits(
  script: ParsedScript,
  task: ImportTask,
): Promise<ParsedScript> {
  const scenes: ParsedScene[] = [];
  for (const scene of script.scenes) {
    scenes.push(await fitScene(scene, task));
  }
  const lineCount = sumBy(scenes, scene => scene.lines.length);
  if (lineCount === 0) {
    throw createImportError('import-empty', 'the script has no lines');
  }
  if (lineCount > SCRIPT_LIMITS.lineCount) {
    throw createImportError(
      'import-too-many-lines',
      `lineCount ${lineCount} exceeds ${SCRIPT_LIMITS.lineCount}`,
    );
  }
  return {
    ...script,
    title: shortenText(script.title, SCRIPT_LIMITS.titleLength),
    scenes,
  };
}

import escapeRegExp from 'lodash/escapeRegExp';
import uniq from 'lodash/uniq';
import without from 'lodash/without';
import type { ParsedLine } from '../../types/parsedScript';
import { lineTextSchema } from '../../types/script';
import type { ImportPreview } from './importPreview';

export interface LinePosition {
  sceneIndex: number;
  lineIndex: number;
}

function mapSpeeches(
  preview: ImportPreview,
  speakerName: string,
  transform: (line: ParsedLine) => ParsedLine,
): ImportPreview {
  const scenes = preview.script.scenes.map(scene => ({
    ...scene,
    lines: scene.lines.map(line =>
      line.speakers.includes(speakerName) ? transform(line) : line,
    ),
  }));
  return { ...preview, script: { ...preview.script, scenes } };
}

export function setTitle(preview: ImportPreview, title: string): ImportPreview {
  return { ...preview, script: { ...preview.script, title } };
}

export function replaceLine(
  preview: ImportPreview,
  { sceneIndex, lineIndex }: LinePosition,
  replacement: ParsedLine,
): ImportPreview {
  const replaceInLines = (lines: ParsedLine[]): ParsedLine[] =>
    lines.map((line, index) => (index === lineIndex ? replacement : line));
  const scenes = preview.script.scenes.map((scene, index) =>
    index === sceneIndex
      ? { ...scene, lines: replaceInLines(scene.lines) }
      : scene,
  );
  return { ...preview, script: { ...preview.script, scenes } };
}

export function confirmLine(line: ParsedLine): ParsedLine {
  return { ...line, isDoubtful: false };
}

export function convertToAction(line: ParsedLine): ParsedLine {
  return { ...confirmLine(line), kind: 'action', speakers: [] };
}

/** For a direction whose first words were misread as a speaker. */
export function convertToActionWithName(line: ParsedLine): ParsedLine {
  const prefixedText = `${line.speakers.join(' & ')} ${line.text}`;
  const text = lineTextSchema.safeParse(prefixedText).data ?? line.text;
  return { ...convertToAction(line), text };
}

/** Removes a leading `name` that is followed by a separator or is in capitals. */
function stripSpeakerPrefix(text: string, name: string): string {
  const separatedName = new RegExp(
    `^${escapeRegExp(name)}(\\s*[:.–—]|\\s+-)\\s+(?=\\S)`,
    'i',
  );
  const capitalizedName = new RegExp(
    `^${escapeRegExp(name.toUpperCase())}[:\\s]+(?=\\S)`,
  );
  return text.replace(
    separatedName.test(text) ? separatedName : capitalizedName,
    '',
  );
}

export function assignSpeaker(
  line: ParsedLine,
  speakerName: string,
): ParsedLine {
  return {
    ...confirmLine(line),
    kind: 'dialogue',
    speakers: [speakerName],
    text:
      line.kind === 'action'
        ? stripSpeakerPrefix(line.text, speakerName)
        : line.text,
  };
}

/** When `newName` is another character's, the two are merged. */
export function renameCharacter(
  preview: ImportPreview,
  oldName: string,
  newName: string,
): ImportPreview {
  const replaceName = (names: readonly string[]): string[] =>
    uniq(names.map(name => (name === oldName ? newName : name)));
  return {
    ...mapSpeeches(preview, oldName, line => ({
      ...line,
      speakers: replaceName(line.speakers),
    })),
    roleNames: replaceName(preview.roleNames),
  };
}

/** Turns the character's speeches into action; a joint speech keeps its other speakers. */
export function removeCharacter(
  preview: ImportPreview,
  name: string,
): ImportPreview {
  return {
    ...mapSpeeches(preview, name, line =>
      line.speakers.length > 1
        ? { ...line, speakers: without(line.speakers, name) }
        : convertToActionWithName(line),
    ),
    roleNames: without(preview.roleNames, name),
  };
}

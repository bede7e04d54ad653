import { formatCharacterNames, splitLineText } from '../../memory/lineText';
import { listNoteEntries, type Note } from '../../types/note';
import type { Line, ScriptContent } from '../../types/script';

/** Escapes Fountain's markup, and removes line breaks, which would end the element. */
function escapeMarkup(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[\\*_[\]^#]/g, '\\$&');
}

/** Keeps the line breaks of verse, but no empty row, which would end the element. */
function escapeRows(text: string): string[] {
  return text
    .split('\n')
    .map(escapeMarkup)
    .filter(row => row !== '');
}

function escapeParentheses(text: string): string {
  return escapeMarkup(text).replace(/[()]/g, '\\$&');
}

function formatNote(note: Note, prefix: string = ''): string {
  const entries = listNoteEntries(note).map(
    ({ label, text }) => `${label}: ${text}`,
  );
  // A note cannot contain its own delimiters, escaped or not.
  return `[[${escapeMarkup((prefix + entries.join(' | ')).replace(/\[/g, '(').replace(/]/g, ')'))} ]]`;
}

function formatLine(content: ScriptContent, line: Line): string {
  if (line.kind === 'action') {
    return escapeRows(line.text)
      .map(row => `!${row}`)
      .join('\n');
  }
  const rows = splitLineText(line.text).flatMap(({ kind, text }) =>
    kind === 'direction'
      ? `(${escapeMarkup(text)})`
      : escapeRows(text).map(row => row.replace(/^[(~!@>=.]/, '\\$&')),
  );
  return [
    `@${escapeParentheses(formatCharacterNames(content, line.characterIds))}`,
    ...rows,
  ].join('\n');
}

/** Forces every element's type, so that no reader has to guess it from letter case. */
export function formatFountain(
  content: ScriptContent,
  notesByLineId: ReadonlyMap<string, Note>,
): string {
  const cutLineNotes = [...notesByLineId.values()].filter(
    note => !content.linesById.has(note.lineId),
  );
  const paragraphs = [
    `Title: ${escapeMarkup(content.script.title)}`,
    ...content.scenes.flatMap(scene => [
      `.${escapeMarkup(scene.heading).replace(/^\./, '\\.')}`,
      ...(content.linesBySceneId.get(scene.id) ?? []).flatMap(line => {
        const note = notesByLineId.get(line.id);
        return note
          ? [formatLine(content, line), formatNote(note)]
          : [formatLine(content, line)];
      }),
    ]),
    ...cutLineNotes.map(note =>
      formatNote(
        note,
        `On the cut line “${note.lineExcerpt}” in ${note.sceneHeading}. `,
      ),
    ),
  ];
  return `${paragraphs.join('\n\n')}\n`;
}

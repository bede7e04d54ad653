import { strToU8, zipSync } from 'fflate';
import escape from 'lodash/escape';
import mapValues from 'lodash/mapValues';
import type { Paragraph, Run } from './conventions';

const TWIPS_PER_CHARACTER = 144;

export function writeZip(entries: Record<string, string>): Uint8Array {
  return zipSync(
    mapValues(entries, text => strToU8(text)),
    { mtime: '2020-01-01' },
  );
}

export function writeDocxBody(body: string, styles = ''): Uint8Array {
  return writeZip({
    'word/document.xml': `<w:document><w:body>${body}</w:body></w:document>`,
    'word/styles.xml': `<w:styles>${styles}</w:styles>`,
  });
}

function writeDocxRun({ text, style }: Run): string {
  const content = escape(text).replaceAll('\t', '</w:t><w:tab/><w:t>');
  return `<w:r><w:rPr>${style ? `<w:${style[0]}/>` : ''}</w:rPr><w:t>${content}</w:t></w:r>`;
}

export function writeDocx(paragraphs: Paragraph[]): Uint8Array {
  const body = paragraphs.map(
    ({ runs, hasGap, indent = 0, isCentered }) =>
      `<w:p><w:pPr><w:spacing w:before="${hasGap ? 240 : 0}"/>` +
      `<w:ind w:left="${indent * TWIPS_PER_CHARACTER}"/>` +
      `<w:jc w:val="${isCentered ? 'center' : 'left'}"/></w:pPr>` +
      `${runs.map(writeDocxRun).join('')}</w:p>`,
  );
  return writeDocxBody(body.join(''));
}

function writeOdtRun({ text, style }: Run): string {
  const content = escape(text).replaceAll('\t', '<text:tab/>');
  return style
    ? `<text:span text:style-name="${style}">${content}</text:span>`
    : content;
}

export function writeOdt(paragraphs: Paragraph[]): Uint8Array {
  const styles = new Map([
    ['bold', '<style:text-properties fo:font-weight="bold"/>'],
    ['italic', '<style:text-properties fo:font-style="italic"/>'],
  ]);
  const body = paragraphs.map(({ runs, hasGap, indent = 0, isCentered }) => {
    const name = `P-${hasGap}-${indent}-${isCentered}`;
    styles.set(
      name,
      `<style:paragraph-properties fo:margin-top="${hasGap ? 0.4 : 0}cm" ` +
        `fo:margin-left="${indent / 10}in" fo:text-align="${isCentered ? 'center' : 'start'}"/>`,
    );
    return `<text:p text:style-name="${name}">${runs.map(writeOdtRun).join('')}</text:p>`;
  });
  const definitions = [...styles].map(
    ([name, properties]) =>
      `<style:style style:name="${name}">${properties}</style:style>`,
  );
  return writeZip({
    mimetype: 'application/vnd.oasis.opendocument.text',
    'content.xml':
      `<office:document-content><office:automatic-styles>${definitions.join('')}</office:automatic-styles>` +
      `<office:body><office:text>${body.join('')}</office:text></office:body></office:document-content>`,
  });
}

function writeRtfRun({ text, style }: Run): string {
  const content = text
    .replaceAll('\t', '\\tab ')
    .replace(/[^ -~]/g, character => `\\u${character.charCodeAt(0)}?`);
  return style ? `{\\${style[0]} ${content}}` : content;
}

export function writeRtf(paragraphs: Paragraph[]): Uint8Array {
  const body = paragraphs.map(
    ({ runs, hasGap, indent = 0, isCentered }) =>
      `\\pard${hasGap ? '\\par' : ''}\\li${indent * TWIPS_PER_CHARACTER}` +
      `${isCentered ? '\\qc' : ''} ${runs.map(writeRtfRun).join('')}\\par\n`,
  );
  return strToU8(`{\\rtf1\\ansi{\\fonttbl{\\f0 Courier;}}\n${body.join('')}}`);
}

export function writeFdx(paragraphs: Paragraph[]): Uint8Array {
  const body = paragraphs.map(
    ({ type, runs }) =>
      `<Paragraph Type="${type}">\n<Text>${escape(runs[0].text)}</Text>\n</Paragraph>\n`,
  );
  return strToU8(
    `<?xml version="1.0"?>\n<FinalDraft><Content>\n${body.join('')}</Content></FinalDraft>`,
  );
}

export function writeFountain(paragraphs: Paragraph[]): Uint8Array {
  const body = paragraphs.map(
    ({ hasGap, runs }) => `${hasGap ? '\n' : ''}${runs[0].text}\n`,
  );
  return strToU8(`Title: The Last Ferry\n${body.join('')}`);
}

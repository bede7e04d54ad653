import type { ImportTask } from '../ImportTask';
import type { LayoutDocument } from '../layout/layoutDocument';
import {
  ParagraphCollector,
  type ParagraphFormat,
} from '../layout/ParagraphCollector';
import { StyleRegistry } from './StyleRegistry';
import { walkXml, type XmlAttributes } from './walkXml';
import { readZipEntries } from './zipArchive';

const TWIPS_PER_POINT = 20;
const DOCUMENT_DEFAULTS_ID = 'w:docDefaults';
/** Tracked deletions, earlier formats, tab stops, text boxes and phonetic guides. */
const SKIPPED_ELEMENTS = [
  'w:del',
  'w:moveFrom',
  'w:pPrChange',
  'w:rPrChange',
  'w:tabs',
  'mc:Fallback',
  'w:rt',
];

function applyProperty(
  format: ParagraphFormat,
  name: string,
  attributes: XmlAttributes,
): void {
  const value = attributes['w:val'];
  const isEnabled = value !== '0' && value !== 'false';
  const getPoints = (key: string, sign = 1): number | undefined => {
    const twips = Number(attributes[key]);
    return Number.isFinite(twips)
      ? (sign * twips) / TWIPS_PER_POINT
      : undefined;
  };
  switch (name) {
    case 'w:b':
      format.isBold = isEnabled;
      break;
    case 'w:i':
      format.isItalic = isEnabled;
      break;
    case 'w:caps':
      format.isUpperCase = isEnabled;
      break;
    case 'w:jc':
      format.alignment = value;
      break;
    case 'w:ind':
      format.leftIndent =
        getPoints('w:left') ?? getPoints('w:start') ?? format.leftIndent;
      format.firstLineIndent =
        getPoints('w:hanging', -1) ??
        getPoints('w:firstLine') ??
        format.firstLineIndent;
      break;
    case 'w:spacing':
      format.spaceBefore = getPoints('w:before') ?? format.spaceBefore;
      format.spaceAfter = getPoints('w:after') ?? format.spaceAfter;
      break;
  }
}

async function readStyles(
  xml: string,
  task: ImportTask,
): Promise<StyleRegistry> {
  const styles = new StyleRegistry();
  let style = styles.defineStyle(DOCUMENT_DEFAULTS_ID);
  await walkXml(
    xml,
    {
      onOpen(name, getAttributes) {
        const attributes = getAttributes();
        if (name === 'w:style') {
          style = styles.defineStyle(
            attributes['w:styleId'],
            DOCUMENT_DEFAULTS_ID,
          );
        } else if (name === 'w:basedOn') {
          style.parentId = attributes['w:val'];
        } else if (name === 'w:name') {
          style.format.styleName = attributes['w:val'];
        } else {
          applyProperty(style.format, name, attributes);
        }
      },
    },
    task,
  );
  return styles;
}

export async function readDocx(
  bytes: Uint8Array,
  documentEntryName: string,
  task: ImportTask,
): Promise<LayoutDocument> {
  const [stylesXml = '', documentXml = ''] = await readZipEntries(
    bytes,
    ['word/styles.xml', documentEntryName],
    task,
  );
  const styles = await readStyles(stylesXml, task);
  const collector = new ParagraphCollector();
  let paragraph: ParagraphFormat = {};
  let run: ParagraphFormat = {};

  const onOpen = (
    name: string,
    getAttributes: () => XmlAttributes,
    parentName?: string,
  ): void => {
    const attributes = getAttributes();
    switch (name) {
      case 'w:p':
      case 'w:pStyle':
        paragraph = styles.resolveFormat(attributes['w:val'] ?? 'Normal');
        break;
      case 'w:r':
      case 'w:rStyle':
        run = { ...paragraph, ...styles.resolveFormat(attributes['w:val']) };
        break;
      case 'w:tab':
        collector.addText('\t');
        break;
      case 'w:noBreakHyphen':
        collector.addText('-', run);
        break;
      case 'w:br':
      case 'w:cr':
        collector.addLineBreak();
        break;
      case 'w:tc':
        collector.startCell();
        break;
      default:
        if (parentName === 'w:pPr' || parentName === 'w:rPr') {
          applyProperty(
            parentName === 'w:pPr' ? paragraph : run,
            name,
            attributes,
          );
        }
    }
  };
  await walkXml(
    documentXml,
    {
      skippedElements: SKIPPED_ELEMENTS,
      onOpen,
      onText(text, parentName) {
        if (parentName === 'w:t') {
          collector.addText(text, run);
        }
      },
      onClose(name) {
        if (name === 'w:p') {
          collector.endParagraph(paragraph);
        } else if (name === 'w:tr') {
          collector.endRow();
        }
      },
    },
    task,
  );
  return collector.createDocument();
}

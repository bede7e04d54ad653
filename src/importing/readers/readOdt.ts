import clamp from 'lodash/clamp';
import type { ImportTask } from '../ImportTask';
import type { LayoutDocument } from '../layout/layoutDocument';
import {
  ParagraphCollector,
  type ParagraphFormat,
} from '../layout/ParagraphCollector';
import { StyleRegistry } from './StyleRegistry';
import { walkXml, type XmlAttributes } from './walkXml';
import { readZipEntries } from './zipArchive';

const MAX_SPACE_COUNT = 80;
const POINTS_BY_UNIT = new Map([
  ['in', 72],
  ['cm', 72 / 2.54],
  ['mm', 72 / 25.4],
  ['pt', 1],
]);
const LENGTH_PROPERTIES = [
  ['fo:margin-left', 'leftIndent'],
  ['fo:text-indent', 'firstLineIndent'],
  ['fo:margin-top', 'spaceBefore'],
  ['fo:margin-bottom', 'spaceAfter'],
] as const;
const TEXT_ELEMENTS = new Set(['text:p', 'text:h', 'text:span']);
/** Headers and footers, footnotes, comments, tracked deletions and image captions. */
const SKIPPED_ELEMENTS = [
  'office:master-styles',
  'text:note',
  'office:annotation',
  'text:tracked-changes',
  'svg:title',
  'svg:desc',
];

function applyProperties(
  format: ParagraphFormat,
  attributes: XmlAttributes,
): void {
  for (const [attributeName, property] of LENGTH_PROPERTIES) {
    const length = attributes[attributeName];
    if (length) {
      format[property] =
        parseFloat(length) * (POINTS_BY_UNIT.get(length.slice(-2)) ?? 0) || 0;
    }
  }
  const {
    'fo:text-align': alignment,
    'fo:font-weight': fontWeight,
    'fo:font-style': fontStyle,
    'fo:text-transform': textTransform,
  } = attributes;
  Object.assign(
    format,
    alignment && { alignment },
    fontWeight && {
      isBold: fontWeight === 'bold' || Number(fontWeight) >= 600,
    },
    fontStyle && { isItalic: fontStyle !== 'normal' },
    textTransform && { isUpperCase: textTransform === 'uppercase' },
  );
}

export async function readOdt(
  bytes: Uint8Array,
  task: ImportTask,
): Promise<LayoutDocument> {
  const styles = new StyleRegistry();
  const collector = new ParagraphCollector();
  const openFormats: ParagraphFormat[] = [];
  let styleFormat: ParagraphFormat = {};

  const onOpen = (
    name: string,
    getAttributes: () => XmlAttributes,
    parentName?: string,
  ): void => {
    const attributes = getAttributes();
    if (TEXT_ELEMENTS.has(name)) {
      openFormats.push({
        ...openFormats.at(-1),
        ...styles.resolveFormat(attributes['text:style-name']),
      });
    } else if (name === 'style:style') {
      const id = attributes['style:name'];
      styleFormat = styles.defineStyle(
        id,
        attributes['style:parent-style-name'],
      ).format;
      // An automatic style keeps the name of the style that it adjusts.
      if (parentName === 'office:styles') {
        styleFormat.styleName = attributes['style:display-name'] ?? id;
      }
    } else if (parentName === 'style:style') {
      applyProperties(styleFormat, attributes);
    } else if (name === 'text:s') {
      collector.addText(
        ' '.repeat(
          clamp(Number(attributes['text:c']) || 1, 1, MAX_SPACE_COUNT),
        ),
      );
    } else if (name === 'text:tab') {
      collector.addText('\t');
    } else if (name === 'text:line-break') {
      collector.addLineBreak();
    } else if (name === 'table:table-cell') {
      collector.startCell();
    }
  };
  const onText = (text: string): void => {
    if (openFormats.length > 0) {
      collector.addText(text.replace(/[ \t\r\n]+/g, ' '), openFormats.at(-1));
    }
  };
  const onClose = (name: string): void => {
    const format = TEXT_ELEMENTS.has(name) ? openFormats.pop() : undefined;
    if (format && name !== 'text:span') {
      collector.endParagraph(format);
    } else if (name === 'table:table-row') {
      collector.endRow();
    }
  };

  for (const xml of await readZipEntries(
    bytes,
    ['styles.xml', 'content.xml'],
    task,
  )) {
    await walkXml(
      xml,
      { skippedElements: SKIPPED_ELEMENTS, onOpen, onText, onClose },
      task,
    );
  }
  return collector.createDocument();
}

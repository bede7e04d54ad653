import type { ImportTask } from '../ImportTask';
import { createRoleLine, type LayoutDocument } from '../layout/layoutDocument';
import { ParagraphCollector } from '../layout/ParagraphCollector';
import { walkXml } from './walkXml';

const SKIPPED_ELEMENTS = [
  'ScriptNote',
  'SceneProperties',
  'HeaderAndFooter',
  'OmittedScene',
];

export async function readFdx(
  xml: string,
  task: ImportTask,
): Promise<LayoutDocument> {
  const body = new ParagraphCollector();
  const titlePage = new ParagraphCollector();
  const collectorsBySection = new Map([
    ['Content', body],
    ['TitlePage', titlePage],
  ]);
  let collector: ParagraphCollector | undefined;
  // Dual dialogue nests paragraphs in a paragraph.
  const styleNames: (string | undefined)[] = [];

  await walkXml(
    xml,
    {
      skippedElements: SKIPPED_ELEMENTS,
      onOpen(name, getAttributes, parentName) {
        if (parentName === 'FinalDraft') {
          collector = collectorsBySection.get(name);
        } else if (name === 'Paragraph') {
          styleNames.push(getAttributes().Type);
        }
      },
      onText(text, parentName) {
        if (parentName === 'Text') {
          collector?.addText(text);
        }
      },
      onClose(name) {
        if (name === 'Paragraph') {
          collector?.endParagraph({ styleName: styleNames.pop() });
        }
      },
    },
    task,
  );

  const document = body.createDocument();
  const hasRoles = document.lines.some(line => line.role);
  return {
    ...document,
    lines: [
      ...titlePage
        .createDocument()
        .lines.map(line => createRoleLine('title-page', line.text)),
      ...document.lines.map(line =>
        hasRoles && !line.role ? createRoleLine('action', line.text) : line,
      ),
    ],
  };
}

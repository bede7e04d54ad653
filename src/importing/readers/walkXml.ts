import { Parser } from 'htmlparser2';
import { createImportError } from '../importErrors';
import type { ImportTask } from '../ImportTask';
import { assertNestingDepth } from '../layout/sourceLimits';

const CHUNK_LENGTH = 32 * 1024;

export type XmlAttributes = Readonly<Record<string, string | undefined>>;

interface XmlVisitor {
  /** Elements to leave out, with their descendants. */
  skippedElements?: readonly string[];
  onOpen: (
    name: string,
    attributes: XmlAttributes,
    parentName?: string,
  ) => void;
  onText?: (text: string, parentName?: string) => void;
  onClose?: (name: string) => void;
}

/** Streams `xml` to `visitor` in chunks, so that no tree is built and the task can yield. */
export async function walkXml(
  xml: string,
  visitor: XmlVisitor,
  task: ImportTask,
): Promise<void> {
  const skippedElements = new Set(visitor.skippedElements);
  const openNames: string[] = [];
  let skippedDepth = 0;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (skippedDepth > 0 || skippedElements.has(name)) {
          skippedDepth++;
        } else {
          visitor.onOpen(name, attributes, openNames.at(-1));
        }
        assertNestingDepth(openNames.push(name));
      },
      ontext(text) {
        if (skippedDepth === 0) {
          visitor.onText?.(text, openNames.at(-1));
        }
      },
      onclosetag(name) {
        openNames.pop();
        if (skippedDepth > 0) {
          skippedDepth--;
        } else {
          visitor.onClose?.(name);
        }
      },
    },
    { xmlMode: true },
  );
  for (let start = 0; start < xml.length; start += CHUNK_LENGTH) {
    parser.write(xml.slice(start, start + CHUNK_LENGTH));
    await task.yieldControl();
  }
  if (openNames.length > 0) {
    throw createImportError(
      'import-corrupt',
      `element ${openNames.at(-1)} is not closed`,
    );
  }
}

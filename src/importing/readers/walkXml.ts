import { decodeXML } from 'entities/decode';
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
  // A chunk can end inside an entity, so text is decoded at the next tag.
  let pendingText = '';
  const flushText = (): void => {
    if (pendingText !== '') {
      visitor.onText?.(decodeXML(pendingText), openNames.at(-1));
      pendingText = '';
    }
  };
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        flushText();
        if (skippedDepth > 0 || skippedElements.has(name)) {
          skippedDepth++;
        } else {
          visitor.onOpen(name, attributes, openNames.at(-1));
        }
        assertNestingDepth(openNames.push(name));
      },
      ontext(text) {
        if (skippedDepth === 0) {
          pendingText += text;
        }
      },
      onclosetag(name) {
        flushText();
        openNames.pop();
        if (skippedDepth > 0) {
          skippedDepth--;
        } else {
          visitor.onClose?.(name);
        }
      },
    },
    // The tokenizer is much faster when it need not look for entities.
    { xmlMode: true, decodeEntities: false },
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

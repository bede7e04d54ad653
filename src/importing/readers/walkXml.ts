import { decodeXML } from 'entities/decode';
import { Parser } from 'saxen';
import { createImportError } from '../importErrors';
import type { ImportTask } from '../ImportTask';
import { assertNestingDepth } from '../layout/sourceLimits';

const MIN_CHUNK_LENGTH = 32 * 1024;
/** The parser rereads an unfinished token with each chunk, so their number is bounded. */
const MAX_CHUNK_COUNT = 200;

export type XmlAttributes = Readonly<Record<string, string | undefined>>;

interface XmlVisitor {
  /** Elements to leave out, with their descendants. */
  skippedElements?: readonly string[];
  onOpen: (
    name: string,
    getAttributes: () => XmlAttributes,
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
  // An optional part that an archive lacks, such as its styles, is empty.
  if (xml === '') {
    return;
  }
  const skippedElements = new Set(visitor.skippedElements);
  const openNames: string[] = [];
  let skippedDepth = 0;
  const parser = new Parser();
  parser.on('openTag', (name, getAttributes) => {
    if (skippedDepth > 0 || skippedElements.has(name)) {
      skippedDepth++;
    } else {
      visitor.onOpen(name, getAttributes, openNames.at(-1));
    }
    assertNestingDepth(openNames.push(name));
  });
  parser.on('text', text => {
    if (skippedDepth === 0) {
      visitor.onText?.(
        text.includes('&') ? decodeXML(text) : text,
        openNames.at(-1),
      );
    }
  });
  parser.on('closeTag', name => {
    openNames.pop();
    if (skippedDepth > 0) {
      skippedDepth--;
    } else {
      visitor.onClose?.(name);
    }
  });
  parser.on('error', error => {
    throw createImportError('import-corrupt', error.message);
  });
  const chunkLength = Math.max(
    MIN_CHUNK_LENGTH,
    Math.ceil(xml.length / MAX_CHUNK_COUNT),
  );
  for (let start = 0; start < xml.length; start += chunkLength) {
    parser.write(xml.slice(start, start + chunkLength));
    await task.yieldControl();
  }
  parser.end();
}

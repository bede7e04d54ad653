import { IMPORT_LIMITS } from '../importLimits';
import type { ImportTask } from '../ImportTask';
import { assertSourceLineCount } from '../layout/sourceLimits';
import { hasFountainSyntax, readFountain } from './readFountain';
import { readPlainText } from './readPlainText';
import type { SourceDocument } from './sourceDocument';

const LINE_BREAK_PATTERN = /\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/;

export async function readText(
  text: string,
  fileName: string,
  task: ImportTask,
): Promise<SourceDocument> {
  const sourceLines = text.split(
    LINE_BREAK_PATTERN,
    IMPORT_LIMITS.sourceLineCount + 1,
  );
  assertSourceLineCount(sourceLines.length);
  const isFountain =
    /\.(?:fountain|spmd)$/i.test(fileName) || hasFountainSyntax(text);
  const layout = isFountain ? await readFountain(sourceLines, task) : undefined;
  return layout
    ? { sourceType: 'fountain', layout }
    : { sourceType: 'text', layout: await readPlainText(sourceLines, task) };
}

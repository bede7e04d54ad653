import { createImportError } from '../importErrors';
import { IMPORT_LIMITS } from '../importLimits';

export function assertSourceLineCount(lineCount: number): void {
  if (lineCount > IMPORT_LIMITS.sourceLineCount) {
    throw createImportError(
      'import-too-many-lines',
      `lineCount ${lineCount} exceeds ${IMPORT_LIMITS.sourceLineCount}`,
    );
  }
}

export function assertNestingDepth(depth: number): void {
  if (depth > IMPORT_LIMITS.nestingDepth) {
    throw createImportError(
      'import-nested-too-deeply',
      `depth ${depth} exceeds ${IMPORT_LIMITS.nestingDepth}`,
    );
  }
}

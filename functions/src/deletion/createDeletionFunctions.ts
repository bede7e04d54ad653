import type { FunctionsContext } from '../FunctionsContext';

export function createDeletionFunctions(
  _context: FunctionsContext,
): Record<string, unknown> {
  return {};
}

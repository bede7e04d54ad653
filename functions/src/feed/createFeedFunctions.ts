import type { FunctionsContext } from '../FunctionsContext';

export function createFeedFunctions(
  _context: FunctionsContext,
): Record<string, unknown> {
  return {};
}

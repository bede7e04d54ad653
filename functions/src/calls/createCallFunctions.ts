import type { FunctionsContext } from '../FunctionsContext';

export function createCallFunctions(
  _context: FunctionsContext,
): Record<string, unknown> {
  return {};
}

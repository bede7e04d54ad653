import type { FunctionsContext } from '../FunctionsContext';

export function createMediaFunctions(
  _context: FunctionsContext,
): Record<string, unknown> {
  return {};
}

import type { FunctionsContext } from '../FunctionsContext';

export function createTroupeFunctions(
  _context: FunctionsContext,
): Record<string, unknown> {
  return {};
}

import type { FunctionsContext } from '../FunctionsContext';

export function createAnalysisFunctions(
  _context: FunctionsContext,
): Record<string, unknown> {
  return {};
}

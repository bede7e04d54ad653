import type { FunctionsContext } from '../FunctionsContext';

export function createVoiceFunctions(
  _context: FunctionsContext,
): Record<string, unknown> {
  return {};
}

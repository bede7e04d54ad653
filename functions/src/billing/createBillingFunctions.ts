import type { FunctionsContext } from '../FunctionsContext';

export function createBillingFunctions(
  _context: FunctionsContext,
): Record<string, unknown> {
  return {};
}

import type { CallContext } from './CallContext';

export function createCallContext(): CallContext {
  return {};
}

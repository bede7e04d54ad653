import type { FunctionsContext } from '../FunctionsContext';
import { createSignMediaUrl } from './signMediaUrl';

export function createMediaFunctions(
  context: FunctionsContext,
): Record<string, unknown> {
  return { signMediaUrl: createSignMediaUrl(context) };
}

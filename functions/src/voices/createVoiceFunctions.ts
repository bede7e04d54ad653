import type { FunctionsContext } from '../FunctionsContext';
import { createSynthesizeCue } from './synthesizeCue';

export function createVoiceFunctions(
  context: FunctionsContext,
): Record<string, unknown> {
  return { synthesizeCue: createSynthesizeCue(context) };
}

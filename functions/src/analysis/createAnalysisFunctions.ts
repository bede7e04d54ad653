import type { CoreContext } from '../shared/CoreContext';
import type { Callable } from '../shared/createCallable';
import { createAnalyzeLine } from './analyzeLine';
import { createWriteAdvice } from './writeAdvice';

export function createAnalysisFunctions(
  context: CoreContext,
): Record<string, Callable> {
  return {
    analyzeLine: createAnalyzeLine(context),
    writeAdvice: createWriteAdvice(context),
  };
}

import type { CoreContext } from './shared/CoreContext';

/** The outside parts that an entry point supplies to the functions. */
export type FunctionsContext = CoreContext;

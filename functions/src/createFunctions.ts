import { createEnsureAccount } from './account/ensureAccount';
import type { FunctionsContext } from './FunctionsContext';
import { createCompleteScriptUpload } from './scripts/completeScriptUpload';
import { createDeleteScript } from './scripts/deleteScript';
import { createEditScript } from './scripts/editScript';
import { applyGlobalOptions } from './shared/globalOptions';

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(
  context: FunctionsContext,
): Record<string, unknown> {
  applyGlobalOptions();
  return {
    ensureAccount: createEnsureAccount(context),
    completeScriptUpload: createCompleteScriptUpload(context),
    editScript: createEditScript(context),
    deleteScript: createDeleteScript(context),
  };
}

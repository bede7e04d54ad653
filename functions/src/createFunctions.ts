import { createEnsureAccount } from './account/ensureAccount';
import { createAnalysisFunctions } from './analysis/createAnalysisFunctions';
import { createBillingFunctions } from './billing/createBillingFunctions';
import { createCallFunctions } from './calls/createCallFunctions';
import { createDeletionFunctions } from './deletion/createDeletionFunctions';
import { createFeedFunctions } from './feed/createFeedFunctions';
import type { FunctionsContext } from './FunctionsContext';
import { createMediaFunctions } from './media/createMediaFunctions';
import { createCompleteScriptUpload } from './scripts/completeScriptUpload';
import { createDeleteScript } from './scripts/deleteScript';
import { createEditScript } from './scripts/editScript';
import { applyGlobalOptions } from './shared/globalOptions';
import { createTroupeFunctions } from './troupes/createTroupeFunctions';
import { createVoiceFunctions } from './voices/createVoiceFunctions';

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
    ...createMediaFunctions(context),
    ...createVoiceFunctions(context),
    ...createBillingFunctions(context),
    ...createAnalysisFunctions(context),
    ...createTroupeFunctions(context),
    ...createCallFunctions(context),
    ...createFeedFunctions(context),
    ...createDeletionFunctions(context),
  };
}

import { createBillingContext } from './billing/createBillingContext';
import { createCallContext } from './calls/createCallContext';
import { createFunctions } from './createFunctions';
import { createMediaContext } from './media/createMediaContext';
import { createCoreContext } from './shared/createCoreContext';
import { createVoiceContext } from './voices/createVoiceContext';

module.exports = createFunctions({
  ...createCoreContext(),
  ...createMediaContext(),
  ...createVoiceContext(),
  ...createBillingContext(),
  ...createCallContext(),
});

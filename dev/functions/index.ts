import { createCallContext } from '../../functions/src/calls/createCallContext';
import { createFunctions } from '../../functions/src/createFunctions';
import { createCoreContext } from '../../functions/src/shared/createCoreContext';
import { createVoiceContext } from '../../functions/src/voices/createVoiceContext';
import { createBillingContext } from './createBillingContext';
import { createMediaContext } from './createMediaContext';

module.exports = createFunctions({
  ...createCoreContext(),
  ...createMediaContext(),
  ...createVoiceContext(),
  ...createBillingContext(),
  ...createCallContext(),
});

import { createFunctions } from './createFunctions';
import { createCoreContext } from './shared/createCoreContext';

module.exports = createFunctions({
  ...createCoreContext(),
});

import { createFunctions } from '../../functions/src/createFunctions';
import { createCoreContext } from '../../functions/src/shared/createCoreContext';

module.exports = createFunctions({
  ...createCoreContext(),
});

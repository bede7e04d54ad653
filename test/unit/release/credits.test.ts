import { collectCredits } from '../../../scripts/release/credits';
import credits from '../../../src/assets/credits.json';

test('credits.json matches the output of `npm run credits`', () => {
  expect(credits).toEqual(collectCredits());
});

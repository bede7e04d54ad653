import { writeFileSync } from 'node:fs';
import { collectCredits } from './release/credits';

writeFileSync(
  'src/assets/credits.json',
  `${JSON.stringify(collectCredits(), null, 2)}\n`,
);

import { resolve } from 'node:path';
import { PREVIEW_URL } from '../dev/ports';
import { TEST_LOGINS } from '../dev/seed/logins';
import { seedEmulators } from '../dev/seed/seedEmulators';
import { runScript } from './stack/processes';
import { startStack } from './stack/startStack';

async function serveUntilInterrupted(): Promise<void> {
  await startStack({ dataDirectory: resolve('.dev-data'), isOptimized: false });
  await seedEmulators();
  for (const { email, password } of Object.values(TEST_LOGINS)) {
    console.log(`Test login: ${email} / ${password}`);
  }
  console.log(`Cuelight is ready at ${PREVIEW_URL}`);
  await new Promise(() => undefined);
}

runScript(serveUntilInterrupted, 0);

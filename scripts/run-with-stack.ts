// Usage: run-with-stack.ts COMMAND [ARGS...]
// Runs COMMAND against empty emulators and the optimized preview. With
// CUELIGHT_REUSE_STACK=1 it uses the stack that `npm run dev` already runs.
import { runCommand, runScript } from './stack/processes';

/** Keeps tests off the ports, and so off the data, of `npm run dev`. */
const TEST_PORT_OFFSET = 100;

runScript(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (command === undefined) {
    throw new Error('Expected a command as the first argument');
  }
  // The ports are read on import, so these modules load after the offset is set.
  if (process.env.CUELIGHT_REUSE_STACK) {
    Object.assign(
      process.env,
      (await import('../dev/ports')).emulatorEnvironment,
    );
  } else {
    process.env.EXPO_PUBLIC_PORT_OFFSET = String(
      Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0) + TEST_PORT_OFFSET,
    );
    await (
      await import('./stack/startStack')
    ).startStack({ isOptimized: true });
    process.env.CUELIGHT_REUSE_STACK = '1';
  }
  await runCommand(command, args);
});

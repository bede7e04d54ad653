import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 300000;
const SHUTDOWN_TIMEOUT_MS = 60000;
const POLL_INTERVAL_MS = 250;

const cleanupCallbacks: (() => Promise<unknown> | void)[] = [];
let isExiting = false;

export function registerCleanup(cleanUp: () => Promise<unknown> | void): void {
  cleanupCallbacks.push(cleanUp);
}

async function exitAfterCleanup(
  exitCode: number,
  message?: string,
): Promise<void> {
  if (isExiting) {
    return;
  }
  isExiting = true;
  if (message) {
    console.error(message);
  }
  await Promise.allSettled(cleanupCallbacks.map(async cleanUp => cleanUp()));
  process.exit(exitCode);
}

/** Runs a script's body, and stops every child process when it ends or is interrupted. */
export function runScript(
  body: () => Promise<unknown>,
  interruptExitCode: number = 130,
): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitAfterCleanup(interruptExitCode));
  }
  body().then(
    () => exitAfterCleanup(0),
    (error: unknown) =>
      exitAfterCleanup(
        1,
        error instanceof Error ? error.message : String(error),
      ),
  );
}

export async function runCommand(
  command: string,
  args: readonly string[],
): Promise<void> {
  const child = spawn(command, args, { stdio: 'inherit' });
  registerCleanup(() => void child.kill());
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`${command} exited with code ${exitCode}`);
  }
}

interface ServiceOptions {
  command: string;
  args: readonly string[];
  cwd?: string;
  env?: Record<string, string>;
  logPath: string;
  isReady(): Promise<boolean> | boolean;
}

export async function startService({
  command,
  args,
  cwd,
  env,
  logPath,
  isReady,
}: ServiceOptions): Promise<void> {
  const logFile = openSync(logPath, 'w');
  // In its own process group the child gets exactly one SIGINT; a second aborts the emulators' export.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', logFile, logFile],
  });
  const exited = once(child, 'exit');
  void exited.then(([exitCode]) =>
    exitAfterCleanup(
      1,
      `${command} exited with code ${exitCode}. See ${logPath}`,
    ),
  );
  registerCleanup(async () => {
    child.kill('SIGINT');
    await Promise.race([exited, sleep(SHUTDOWN_TIMEOUT_MS)]);
    process.kill(-child.pid!, 'SIGKILL');
  });

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isReady())) {
    if (Date.now() > deadline) {
      throw new Error(
        `${command} was not ready after ${STARTUP_TIMEOUT_MS} ms. See ${logPath}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import which from 'which';
import { HOST, ports } from '../../dev/ports';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_COMMANDS;
  const path = commands
    .map(command => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!path) {
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH.',
    );
  }
  return path;
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, HOST, () => server.close(() => resolve(true)));
  });
}

export async function checkPrerequisites(): Promise<void> {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java was not found. The Firestore emulator needs Java 17 or later on PATH.',
    );
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error('The Firebase CLI was not found. Put version 14 on PATH.');
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop what holds it, or set EXPO_PUBLIC_PORT_OFFSET=200.`,
      );
    }
  }
}

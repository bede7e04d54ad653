// Usage: run-phone.ts ios|android [React Native CLI options]
// Builds and starts the debug app, which loads dev/phone/index.tsx from `npm run dev`.
import { execFileSync, spawnSync } from 'node:child_process';
import { join } from 'node:path';
import which from 'which';
import { HOST, ports } from '../dev/ports';
import { runCommand, runScript } from './stack/processes';

function requireCommand(
  command: string,
  args: readonly string[],
  errorMessage: string,
): void {
  if (spawnSync(command, args).status !== 0) {
    throw new Error(errorMessage);
  }
}

function prepareIos(): void {
  requireCommand(
    'xcodebuild',
    ['-version'],
    'Xcode was not found. An iOS build needs macOS with Xcode 26.4 or later.',
  );
  requireCommand(
    'bundle',
    ['check'],
    'CocoaPods was not found. Run `bundle install` with Ruby 3.1 or later.',
  );
  process.env.RCT_METRO_PORT = String(ports.metro);
}

function findAdb(): string {
  const sdkDirectory = process.env.ANDROID_HOME;
  const adbPath =
    sdkDirectory &&
    which.sync(join(sdkDirectory, 'platform-tools', 'adb'), { nothrow: true });
  if (!adbPath) {
    throw new Error(
      'The Android SDK was not found. Set ANDROID_HOME to an SDK with platform-tools.',
    );
  }
  return adbPath;
}

function listDeviceSerials(adbPath: string): string[] {
  const output = execFileSync(adbPath, ['devices'], { encoding: 'utf8' });
  return output.match(/^.+(?=\tdevice\s*$)/gm) ?? [];
}

function prepareAndroid(): void {
  const adbPath = findAdb();
  requireCommand(
    'javac',
    ['-version'],
    'A JDK was not found. An Android build needs JDK 17 on PATH.',
  );
  const serials = listDeviceSerials(adbPath);
  if (serials.length === 0) {
    throw new Error(
      'No Android device was found. Start an emulator, or connect a phone and allow USB debugging.',
    );
  }
  // The servers bind to this computer's loopback address, which the device reaches through adb.
  for (const serial of serials) {
    for (const port of Object.values(ports)) {
      const socket = `tcp:${port}`;
      execFileSync(adbPath, ['-s', serial, 'reverse', socket, socket]);
    }
  }
}

async function requireMetro(): Promise<void> {
  const response = await fetch(`http://${HOST}:${ports.metro}/status`).catch(
    () => undefined,
  );
  if ((await response?.text()) !== 'packager-status:running') {
    throw new Error(
      `Metro is not running on port ${ports.metro}. Run \`npm run dev\` in another terminal first.`,
    );
  }
}

runScript(async () => {
  const [platform, ...options] = process.argv.slice(2);
  if (platform === 'ios') {
    prepareIos();
  } else if (platform === 'android') {
    prepareAndroid();
    options.push('--active-arch-only');
  } else {
    throw new Error(`Expected platform "ios" or "android", got "${platform}"`);
  }
  await requireMetro();
  await runCommand('react-native', [
    `run-${platform}`,
    '--no-packager',
    `--port=${ports.metro}`,
    ...options,
  ]);
});

// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import difference from 'lodash/difference';
import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { assertReleaseSources } from './release/assertReleaseSources';
import {
  PLATFORMS,
  listLocalModules,
  listNativeLibraries,
  type Platform,
} from './release/nativeLibraries';
import { EXPO_ENVIRONMENT } from './stack/metro';
import { runScript } from './stack/processes';

const ENTRY_PATH = 'index.js';
const OUTPUT_DIRECTORY = resolve('.cache/native');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermescPath = join(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc',
);

const exitController = new AbortController();
process.on('exit', () => exitController.abort());

/** Resolves with the tool's stdout. Its output is shown only if it fails. */
function runTool(command: string, args: readonly string[]): Promise<string> {
  const options = {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    maxBuffer: Infinity,
    signal: exitController.signal,
  };
  return new Promise((resolveOutput, reject) => {
    execFile(command, args, options, (error, stdout) =>
      error ? reject(new Error(error.message + stdout)) : resolveOutput(stdout),
    );
  });
}

async function runAutolinking<Result>(
  command: string,
  platform: Platform,
): Promise<Result> {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(await runTool('expo-modules-autolinking', args));
}

async function checkAutolinking(platform: Platform): Promise<void> {
  const { dependencies } = await runAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform,
  );
  const { modules } = await runAutolinking<{
    modules: { packageName: string }[];
  }>('resolve', platform);
  const unlinkedNames = difference(
    [...listNativeLibraries(platform), ...listLocalModules(platform)],
    Object.keys(dependencies),
    modules.map(({ packageName }) => packageName),
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`${platform}: not autolinked: ${unlinkedNames.join(', ')}`);
  }

  const { duplicates } = await runAutolinking<{
    duplicates: { name: string }[];
  }>('verify', platform);
  if (duplicates.length > 0) {
    const names = duplicates.map(({ name }) => name).join(', ');
    throw new Error(`${platform}: installed more than once: ${names}`);
  }
  console.log(`${platform}: every native library is autolinked once`);
}

async function checkCodegen(platform: Platform): Promise<void> {
  await runTool(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${join(OUTPUT_DIRECTORY, `${platform}-codegen`)}`,
    '--forceOutputPath',
  ]);
  console.log(`${platform}: codegen passed`);
}

async function buildBundle(platform: Platform): Promise<string> {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  // Gradle and Xcode also leave minification to hermesc.
  await runTool('expo', [
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', ENTRY_PATH],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  assertReleaseSources(
    ENTRY_PATH,
    sources.map(source => source.replace(/^\//, '')),
  );
  console.log(
    `${platform}: ${sources.length} modules, none from dev/ or test/`,
  );
  return bundlePath;
}

async function compileBundle(
  platform: Platform,
  bundlePath: string,
): Promise<void> {
  // The optimizer takes most of hermesc's time, and source errors are reported before it runs.
  const args = ['-emit-binary', '-O0', '-w', `-out=${bundlePath}.hbc`];
  await runTool(hermescPath, [...args, bundlePath]);
  console.log(`${platform}: hermesc compiled the bundle`);
}

async function checkPlatform(platform: Platform): Promise<void> {
  await checkAutolinking(platform);
  await checkCodegen(platform);
  await compileBundle(platform, await buildBundle(platform));
}

runScript(async () => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(PLATFORMS.map(checkPlatform));
});

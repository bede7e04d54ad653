import { context as createBuildContext } from 'esbuild';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { HOST, PROJECT_ID, ports } from '../../dev/ports';
import firebaseConfig from '../../test/firebase.json';
import { registerCleanup, startService } from './processes';

const PRELOAD_PATH = resolve('scripts/stack/disableKeepAlive.js');
/** The optimizing compiler and the parallel collector cost the emulator more CPU than they save. */
const JVM_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

async function watchFunctions(outputDirectory: string): Promise<void> {
  const build = await createBuildContext({
    entryPoints: ['dev/functions/index.ts'],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  // A watching esbuild process can outlive its parent.
  registerCleanup(() => build.dispose());
  await build.rebuild();
  await build.watch();
  writeFileSync(
    join(outputDirectory, 'package.json'),
    JSON.stringify({
      main: 'index.js',
      engines: { node: '20' },
      dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' },
    }),
  );
}

/** The CLI rejects paths outside its config's directory, so the config is written beside links. */
function writeConfig(runDirectory: string): void {
  symlinkSync(
    resolve('firestore.rules'),
    join(runDirectory, 'firestore.rules'),
  );
  const emulators = {
    ...firebaseConfig.emulators,
    ...Object.fromEntries(
      (
        ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const
      ).map(name => [name, { host: HOST, port: ports[name] }]),
    ),
    firestore: {
      host: HOST,
      port: ports.firestore,
      websocketPort: ports.firestoreWebsocket,
    },
  };
  writeFileSync(
    join(runDirectory, 'firebase.json'),
    JSON.stringify({
      emulators,
      firestore: { rules: 'firestore.rules' },
      functions: { source: 'functions' },
    }),
  );
}

export async function startEmulators(
  runDirectory: string,
  dataDirectory?: string,
): Promise<void> {
  await watchFunctions(join(runDirectory, 'functions'));
  writeConfig(runDirectory);

  // With the inspector on, all functions share one process instead of starting one each.
  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--inspect-functions=${ports.functionsInspector}`,
  ];
  if (dataDirectory !== undefined) {
    args.push(`--export-on-exit=${dataDirectory}`);
    if (existsSync(dataDirectory)) {
      args.push(`--import=${dataDirectory}`);
    }
  }

  // The CLI finds its hub through a file in TMPDIR, which two stacks must not share.
  const temporaryDirectory = join(
    tmpdir(),
    `cuelight-${process.getuid?.()}-${ports.hub}`,
  );
  mkdirSync(temporaryDirectory, { recursive: true });
  const logPath = join(runDirectory, 'emulators.log');
  await startService({
    command: 'firebase',
    args,
    cwd: runDirectory,
    env: {
      TMPDIR: temporaryDirectory,
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require ${JSON.stringify(PRELOAD_PATH)}`,
      JAVA_TOOL_OPTIONS: `${JVM_OPTIONS} ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      CI: 'true',
    },
    logPath,
    isReady() {
      const log = readFileSync(logPath, 'utf8');
      if (log.includes('Failed to load function definition')) {
        throw new Error(`The Cloud Functions failed to load. See ${logPath}`);
      }
      return log.includes('All emulators ready');
    },
  });
}

import { mkdirSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { startGrpcProxy } from '../../dev/firestore/grpcProxy';
import { startMediaServer } from '../../dev/media/mediaServer';
import { emulatorEnvironment, ports } from '../../dev/ports';
import { startPreviewServer } from '../../dev/server/previewServer';
import { startEmulators } from './emulators';
import { startMetro } from './metro';
import { checkPrerequisites } from './prerequisites';

interface StackOptions {
  /** Where the emulators keep their data between runs; omitted for tests. */
  dataDirectory?: string;
  isOptimized: boolean;
}

/** Starts the emulators, Metro and the preview server. Call it inside `runScript`. */
export async function startStack({
  dataDirectory,
  isOptimized,
}: StackOptions): Promise<void> {
  await checkPrerequisites();
  const runDirectory = resolve('.cache', `stack-${ports.preview}`);
  rmSync(runDirectory, { recursive: true, force: true });
  mkdirSync(runDirectory, { recursive: true });
  console.log(`Starting the emulators and Metro. Logs are in ${runDirectory}`);
  // The emulators' export replaces dataDirectory, so media is kept beside it.
  const mediaDirectory =
    dataDirectory === undefined
      ? join(runDirectory, 'media')
      : `${dataDirectory}-media`;
  await Promise.all([
    startEmulators(runDirectory, dataDirectory),
    startMetro(runDirectory, isOptimized),
    startGrpcProxy(),
    startPreviewServer(),
    startMediaServer(mediaDirectory, ports.mediaHost),
  ]);
  Object.assign(process.env, emulatorEnvironment);
}

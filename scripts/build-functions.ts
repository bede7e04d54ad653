import { copyFileSync, cpSync, existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import firebaseConfig from '../firebase.json';
import { buildFunctions } from './release/buildFunctions';
import { runScript } from './stack/processes';

const outputDirectory = firebaseConfig.functions.source;

/** The Firebase CLI reads .env and .env.PROJECT_ID from the directory that it deploys. */
function copyEnvironmentFiles(): void {
  for (const name of readdirSync('functions')) {
    if (name.startsWith('.env')) {
      copyFileSync(join('functions', name), join(outputDirectory, name));
    }
  }
}

function copyVoiceModels(): void {
  const sourceDirectory = join('functions', 'voice-models');
  if (existsSync(sourceDirectory)) {
    cpSync(sourceDirectory, join(outputDirectory, 'voice-models'), {
      recursive: true,
    });
  }
}

runScript(async () => {
  rmSync(outputDirectory, { recursive: true, force: true });
  await buildFunctions('functions/src/index.ts', outputDirectory);
  copyEnvironmentFiles();
  copyVoiceModels();
  console.log(`Built ${outputDirectory}`);
});

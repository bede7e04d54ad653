import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../../package.json';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

const SOURCE_DIRECTORIES: Record<Platform, string[]> = {
  ios: ['ios', 'apple'],
  android: ['android'],
};

function hasNativeCode(packageDirectory: string, platform: Platform): boolean {
  return SOURCE_DIRECTORIES[platform].some(directory =>
    existsSync(join(packageDirectory, directory)),
  );
}

/** Lists the app's direct dependencies that have native code for `platform`. */
export function listNativeLibraries(platform: Platform): string[] {
  return Object.keys(manifest.dependencies).filter(name =>
    hasNativeCode(join('node_modules', name), platform),
  );
}

/** Lists the app's own Expo modules that have native code for `platform`. */
export function listLocalModules(platform: Platform): string[] {
  const names = existsSync('modules') ? readdirSync('modules') : [];
  return names.filter(name => hasNativeCode(join('modules', name), platform));
}

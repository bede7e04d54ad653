import { build, type Metafile } from 'esbuild';
import { writeFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';
import functionsManifest from '../../functions/package.json';
import rootManifest from '../../package.json';
import { assertReleaseSources } from './assertReleaseSources';

const OUTPUT_FILE_NAME = 'index.js';
const rootVersions: Record<string, string> = {
  ...rootManifest.dependencies,
  ...rootManifest.devDependencies,
};

function getPackageName(specifier: string): string {
  const segmentCount = specifier.startsWith('@') ? 2 : 1;
  return specifier.split('/').slice(0, segmentCount).join('/');
}

function getRootVersion(packageName: string): string {
  const version = rootVersions[packageName];
  if (version === undefined) {
    throw new Error(
      `The functions import ${packageName}, which package.json does not list`,
    );
  }
  return version;
}

function deriveDependencies(metafile: Metafile): Record<string, string> {
  const packageNames = Object.values(metafile.outputs)
    .flatMap(output => output.imports)
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => getPackageName(path))
    .sort();
  return Object.fromEntries(
    packageNames.map(name => [name, getRootVersion(name)]),
  );
}

/** Writes a self-contained Node package. Modules behind `import()` are evaluated on first use. */
export async function buildFunctions(
  entryPath: string,
  outputDirectory: string,
): Promise<void> {
  const { metafile } = await build({
    entryPoints: [entryPath],
    outfile: join(outputDirectory, OUTPUT_FILE_NAME),
    bundle: true,
    platform: 'node',
    target: `node${functionsManifest.engines.node}`,
    packages: 'external',
    metafile: true,
  });
  assertReleaseSources(entryPath, Object.keys(metafile.inputs));

  const manifest = {
    ...functionsManifest,
    version: rootManifest.version,
    main: OUTPUT_FILE_NAME,
    dependencies: deriveDependencies(metafile),
  };
  writeFileSync(
    join(outputDirectory, 'package.json'),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
}

import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dependencies } from '../../../package.json';
import { buildFunctions } from '../../../scripts/release/buildFunctions';

let directory;

beforeEach(() => {
  mkdirSync('.cache', { recursive: true });
  directory = mkdtempSync('.cache/functions-');
});

afterEach(() => rmSync(directory, { recursive: true }));

function buildSources(sources) {
  for (const [fileName, source] of Object.entries(sources)) {
    writeFileSync(`${directory}/${fileName}`, source);
  }
  return buildFunctions(`${directory}/entry.ts`, `${directory}/lib`);
}

test("depends on exactly the imported packages, at the root's versions", async () => {
  await buildSources({
    'entry.ts': `import 'node:fs'; import 'lodash/chunk'; import('@exodus/bytes/hex.js');`,
  });
  const manifest = JSON.parse(
    readFileSync(`${directory}/lib/package.json`, 'utf8'),
  );
  expect(manifest.dependencies).toEqual({
    '@exodus/bytes': dependencies['@exodus/bytes'],
    lodash: dependencies.lodash,
  });
});

test('evaluates a module behind import() only on first use', async () => {
  await buildSources({
    'entry.ts': `console.log('entry'); import('./heavy');`,
    'heavy.ts': `console.log('heavy'); export {};`,
  });
  const output = execFileSync(process.execPath, [`${directory}/lib`]);
  expect(String(output)).toBe('entry\nheavy\n');
});

test('rejects a package that the root does not list', async () => {
  await expect(
    buildSources({ 'entry.ts': `import 'unlisted-package';` }),
  ).rejects.toThrow('unlisted-package');
});

test('rejects an import from dev/', async () => {
  await expect(
    buildSources({ 'entry.ts': `import '../../dev/ports';` }),
  ).rejects.toThrow('dev/ports.ts');
});

import { build } from 'esbuild';

/** Every module and package that index.js reaches without passing through `import()`. */
async function listStartupImports() {
  const { metafile } = await build({
    entryPoints: ['index.js'],
    bundle: true,
    packages: 'external',
    loader: { '.js': 'jsx' },
    metafile: true,
    write: false,
  });
  const paths = new Set(['index.js']);
  for (const path of paths) {
    const imports = metafile.inputs[path]?.imports ?? [];
    imports
      .filter(({ kind }) => kind !== 'dynamic-import')
      .forEach(entry => paths.add(entry.path));
  }
  return [...paths];
}

test('start-up loads neither the PDF reader, nor calls, nor charts', async () => {
  const packageNames = (await listStartupImports()).map(
    path => path.split('/')[0],
  );
  const heavyPackageNames = [
    'unpdf',
    'react-native-pdf',
    'react-native-webrtc',
    'react-native-incall-manager',
    'react-native-gifted-charts',
  ];

  expect(packageNames).toContain('react-native-keychain');
  expect(heavyPackageNames.filter(name => packageNames.includes(name))).toEqual(
    [],
  );
});

import { assertReleaseSources } from '../../../scripts/release/assertReleaseSources';

test.each(['dev/ports.ts', 'test/firebase.json'])('rejects %s', path => {
  expect(() => assertReleaseSources('index.js', ['index.js', path])).toThrow(
    path,
  );
});

test('accepts nested directories named dev or test', () => {
  const paths = [
    'index.js',
    'src/components/test/A.tsx',
    'node_modules/a/dev/b.js',
  ];
  expect(() => assertReleaseSources('index.js', paths)).not.toThrow();
});

test('rejects paths that are not relative to the root', () => {
  expect(() => assertReleaseSources('index.js', ['/app/index.js'])).toThrow(
    'Expected index.js',
  );
});

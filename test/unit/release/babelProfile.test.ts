import { transformSync } from '@babel/core';

function compileModule(engine) {
  return transformSync('export async function loadModule() {}', {
    filename: 'src/example.js',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine },
  }).code;
}

test('a bundle URL without transform.engine is compiled as a release is', () => {
  expect(compileModule(undefined)).toBe(compileModule('hermes'));
});

const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { packages } = require('./package-lock.json');

function isEsModulePackage(directory) {
  const manifestPath = join(__dirname, directory, 'package.json');
  return (
    existsSync(manifestPath) &&
    JSON.parse(readFileSync(manifestPath, 'utf8')).type === 'module'
  );
}

// Jest loads CommonJS only, so ES module packages must be transformed too.
const esModuleNames = Object.keys(packages)
  .filter(isEsModulePackage)
  .map(directory => directory.split('node_modules/').pop())
  .join('|');

// These packages ship Flow, JSX or worklets, which need Babel.
const REACT_NATIVE_PACKAGES =
  '@?expo[^/]*|[^/]*react-na[^/]*|@shopify|@notifee|@dr.pogodin';

const swcTransform = ['@swc/jest', { jsc: { target: 'es2022' } }];

const nodeProject = {
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  transform: { '\\.m?[jt]sx?$': swcTransform },
  transformIgnorePatterns: [
    `/node_modules/(?!.*node_modules/)(?!(${esModuleNames})/)`,
  ],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['<rootDir>/test/{rules,functions,integration}/**/*.test.ts'],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test'],
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      transform: {
        // Metro resolves import() itself, so the Babel preset leaves it as it is.
        '^(?!.*/node_modules/).*\\.[jt]sx?$': [
          'babel-jest',
          { plugins: ['@babel/plugin-transform-dynamic-import'] },
        ],
        [`/node_modules/(${REACT_NATIVE_PACKAGES})/.*\\.m?[jt]sx?$`]:
          'babel-jest',
        '\\.m?[jt]sx?$': swcTransform,
      },
      transformIgnorePatterns: [
        `/node_modules/(?!.*node_modules/)(?!(${esModuleNames}|@?firebase|${REACT_NATIVE_PACKAGES})/)`,
      ],
    },
  ],
};

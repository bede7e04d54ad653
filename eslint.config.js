const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

// A layer may import only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'device',
  'importing',
  'rehearsal',
  'memory',
  'theme',
  'constants',
  'types',
];
const PURE_LAYERS = ['importing', 'rehearsal', 'memory', 'types'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
    message: 'Imports must point down the layers in docs/architecture.md.',
  })),
  {
    target: [
      './App.tsx',
      ...LAYERS.filter(layer => layer !== 'device').map(
        layer => `./src/${layer}`,
      ),
    ],
    from: './src/device/native',
    message: 'Only entry points may import native implementations.',
  },
  {
    target: ['./src', './functions', './App.tsx', './index.js'],
    from: ['./dev', './test', './scripts', './bench'],
    message: 'Shipped code must not import development code.',
  },
];

module.exports = [
  {
    ignores: [
      '.cache/',
      '.expo/',
      'android/',
      'ios/',
      'functions/lib/',
      'test-results/',
    ],
  },
  // The project has no Flow code, and the Flow plugin does not load in ESLint 9.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-void': 'off',
      'react/react-in-jsx-scope': 'off',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowImportNames: ['LucideIcon'],
              message:
                'Import lucide-react-native/icons/<name>: the index loads every icon.',
            },
            {
              name: 'date-fns',
              message:
                'Import date-fns/<function>: the index loads every function.',
            },
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Use ConfirmSheet.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['App.tsx', '{src,functions,dev,scripts}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'toSorted',
          message: 'Hermes lacks it. Use lodash/sortBy.',
        },
      ],
    },
  },
  {
    files: PURE_LAYERS.map(layer => `src/${layer}/**/*.ts`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@?firebase|node:)',
              message: 'This layer is pure TypeScript.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', '{test,bench,scripts}/**'],
    languageOptions: { globals: globals.node },
  },
];

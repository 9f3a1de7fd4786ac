const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['store'],
  ['services'],
  ['db', 'lib', 'adapters'],
  ['utils', 'config', 'i18n', 'types', 'generated'],
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: [...toPaths(LAYERS.slice(0, index + 1).flat()), './App.tsx'],
    message: `The layer order is: ${LAYERS.map((names) => names.join(', ')).join(' > ')}.`,
  })),
  {
    target: ['./App.tsx', './src/!(adapters)/**', './src/adapters/*.ts'],
    from: './src/adapters/native',
    message: 'Only entry points import native adapters. Use the Adapters interface.',
  },
  {
    target: ['./index.ts', './App.tsx', './src'],
    from: ['./dev', './test', './e2e', './bench', './src/__tests__'],
    message: 'The app must build without development and test code.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    'server',
    'src/generated',
    '**/dist',
    '**/.expo',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // tsc reports these, and each makes ESLint parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 300],
      'no-warning-comments': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'TSAsExpression > TSAsExpression > TSUnknownKeyword',
          message: 'Narrow or validate the value instead of casting through unknown.',
        },
        {
          selector:
            'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(skip|only|todo|fixme)$/]',
          message: 'Every test runs.',
        },
      ],
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-console': 'error',
    },
  },
  {
    files: ['e2e/support/screenCatalogue.ts'],
    // Playwright collects tests synchronously, which rules out `import()`.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.{test.ts,test.tsx,bench.tsx}', 'dev/contract/**'];

// A directory imports from the rows below its own. Within a row, it imports only types.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['sections'],
  ['components'],
  ['hooks', 'ui'],
  ['stores'],
  ['services'],
  ['api', 'database', 'platform', 'i18n', 'theme'],
  ['domain'],
];

const DEV_IMPORT = {
  regex: '^@dev/|^[./]+/(dev|e2e|bench)/',
  message: 'The phone app must not import development tooling.',
};

const NATIVE_ADAPTER_IMPORT = {
  regex: 'platform/native/',
  message: 'Only index.js imports the native adapters.',
};

function restrictLayerImports(directory, layerIndex) {
  const createPattern = (targets, allowTypeImports) => ({
    // Route types are shared by everything that navigates.
    regex: `^(@/|(\\.\\./)+)(?!navigation/routes$)(${targets.join('|')})(/|$)`,
    message: `${directory}/ must not import from this directory.`,
    allowTypeImports,
  });
  const forbidden =
    directory === 'ui'
      ? LAYERS.flat().filter(name => name !== 'ui' && name !== 'theme')
      : ['App', ...LAYERS.slice(0, layerIndex).flat()];
  const siblings = LAYERS[layerIndex].filter(name => name !== directory);
  const patterns = [
    DEV_IMPORT,
    NATIVE_ADAPTER_IMPORT,
    createPattern(forbidden, false),
    ...(siblings.length > 0 ? [createPattern(siblings, true)] : []),
  ];
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '.data',
    '.expo',
    'android',
    'build',
    'coverage',
    'ios',
    'server',
    'src/api/generated.ts',
    'test-results',
  ]),
  js.configs.recommended,
  {
    rules: { eqeqeq: 'error' },
  },
  {
    files: ['**/*.{js,mjs}'],
    extends: [tseslint.configs.base],
    languageOptions: {
      globals: { ...globals.node, ...globals.jest, __DEV__: 'readonly' },
    },
    // Unlike the core rule, this one counts a use in JSX.
    rules: {
      'no-unused-vars': 'off',
      '@typescript-eslint/no-unused-vars': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.dev.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      // Event handlers and early returns read better without braces.
      '@typescript-eslint/no-confusing-void-expression': 'off',
      // An adapter is async without an await, so that an exception becomes a rejection.
      '@typescript-eslint/require-await': 'off',
      // Store actions and adapter callbacks are declared as methods, and never use `this`.
      '@typescript-eslint/unbound-method': 'off',
      // Spreading a string counts code points, as the server does.
      '@typescript-eslint/no-misused-spread': ['error', { allow: ['string'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
    },
  },
  {
    // Unit tests have no type annotations.
    files: TEST_FILES,
    extends: [tseslint.configs.disableTypeChecked],
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['index.js', 'src/*.tsx'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT] }] },
  },
  LAYERS.flatMap((directories, layerIndex) =>
    directories.map(directory => restrictLayerImports(directory, layerIndex)),
  ),
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
);

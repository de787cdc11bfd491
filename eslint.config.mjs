import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const inApp = (...folders) => folders.map((folder) => `./mobile/src/${folder}`);

/** Imports run one way: nothing in `target` may import from `from`. */
const layers = [
  { target: './core/src', from: ['./mobile', './server', './dev', './test'] },
  { target: './server/src', from: ['./mobile', './dev', './test'] },
  { target: './mobile', from: ['./server', './dev', './test'] },
  { target: './dev', from: './test' },
  { target: inApp('components', 'hooks'), from: inApp('screens', 'shell') },
  { target: inApp('store', 'api'), from: inApp('screens', 'shell', 'navigation', 'components', 'hooks') },
  {
    target: inApp('storage', 'services', 'theme', 'format'),
    from: inApp('screens', 'shell', 'navigation', 'components', 'hooks', 'store', 'api'),
  },
];

const tests = ['test/**', 'core/test/**', '**/*.test.*'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results', 'mobile/{ios,android}']),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'], react: { version: '19.2' } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layers }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler and knip check these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // `async` is the plainest way to meet an interface that returns a promise.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  { files: ['test/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
);

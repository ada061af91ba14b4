import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const APP_FILES = ['apps/mobile/**', 'apps/preview/**'];
const TEST_FILES = ['**/test/**', 'e2e/**'];
const SOURCE_FILES = [
  '{apps,packages}/*/{src,dev,scripts}/**/*.{ts,tsx}',
  'apps/*/index.tsx',
  '{scripts,benchmarks}/**/*.ts',
];

const MISSING_IN_HERMES = [
  ...['toSorted', 'formatRange', 'formatToParts'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  { object: 'Array', property: 'fromAsync' },
  ...['supportedValuesOf', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes lacks it, so it would crash on the phone.' }));

const IMPORT_ZONES = [
  {
    target: './apps/*/src/**',
    from: ['./apps/*/dev/**', './apps/*/test/**'],
    message: 'Fakes are passed in by a dev entry.',
  },
  { target: './packages/**', from: './apps/**', message: 'Packages do not import apps.' },
  {
    target: './apps/mobile/src/ui/**',
    from: './apps/mobile/src/features/**',
    message: 'Shared components do not import features.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/{android,ios}/', 'screenshots/', 'test-results/']),
  expoConfig,
  typescriptEslint.configs.recommended.map(({ rules }) => ({ files: ['**/*.{ts,tsx}'], rules: rules ?? {} })),
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // The compiler and the bundlers resolve every import already.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { name: 'moment-timezone', message: 'Use @repo/time.' }],
    },
  },
  {
    files: SOURCE_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['packages/time/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: [...APP_FILES, 'packages/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  // Server JSX is rendered once to a string, by hono/jsx.
  {
    ignores: APP_FILES,
    rules: { 'react/jsx-key': 'off', 'react/no-unknown-property': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
);

import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/*/test/**', 'e2e/**'];
const HERMES_FILES = ['apps/mobile/{index.ts,src/**}', 'packages/**'];

function listDirectories(path) {
  const entries = readdirSync(new URL(path, import.meta.url), { withFileTypes: true });
  return entries.filter((entry) => entry.isDirectory()).map((entry) => `${path}/${entry.name}`);
}

/** Within an app, imports go from composition to features to the other directories. */
function buildLayerZones(source, compositionNames) {
  const features = `${source}/features`;
  const composition = compositionNames.map((name) => `${source}/${name}`);
  const foundation = listDirectories(source).filter((path) => ![features, ...composition].includes(path));
  const featureDirectories = listDirectories(features);
  return [
    { target: foundation, from: [features, ...composition], message: 'Shared code cannot import a feature.' },
    { target: features, from: composition, message: 'A feature cannot import the composition layer.' },
    ...featureDirectories.map((feature) => ({
      target: [...composition, ...featureDirectories.filter((path) => path !== feature)],
      from: feature,
      except: ['./index.ts'],
      message: 'Import a feature through its index.ts.',
    })),
  ];
}

const IMPORT_ZONES = [
  { target: 'packages', from: ['apps', 'dev', 'e2e', 'bench'], message: 'A package cannot import an app or tooling.' },
  { target: 'packages/domain', from: 'packages/api', message: 'The domain cannot import the API.' },
  { target: 'apps', from: ['dev', 'e2e', 'bench'], message: 'Only tests can import development tooling.' },
  ...listDirectories('apps').map((app) => ({
    target: listDirectories('apps').filter((path) => path !== app),
    from: app,
    message: 'Apps share code through packages.',
  })),
  ...buildLayerZones('apps/server/src', ['main.ts', 'create-server.ts', 'create-worker.ts', 'commands']),
  ...buildLayerZones('apps/mobile/src', ['App.tsx', 'navigation']),
  ...buildLayerZones('apps/admin/src', ['main.tsx', 'App.tsx', 'navigation']),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'e2e/screenshots', 'e2e/test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'func-style': ['error', 'declaration', { allowArrowFunctions: true }],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { console: 'readonly', process: 'readonly', URL: 'readonly' } },
  },
  {
    // Expo and Jest load these configuration files as CommonJS.
    files: ['apps/mobile/{,test/}*.js', 'dev/preview/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unnecessary-condition': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['apps/mobile/src/**', '**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Hermes lacks these, and neither Jest nor the type checker notices.
    files: HERMES_FILES.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'document', 'Iterator', 'localStorage', 'window'],
      'no-restricted-imports': [
        'error',
        {
          patterns: ['node:*'],
          paths: ['date-fns', 'date-fns/locale', 'lucide-react-native', '@expo-google-fonts/inter'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import single modules: Metro bundles everything that a barrel exports.',
          })),
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { property: 'groupBy' },
        { property: 'formatToParts' },
        { object: 'AbortSignal', property: 'timeout' },
        { object: 'Intl', property: 'PluralRules' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
);

import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/test/**'];

const DEVICE_MODULES = {
  group: [
    'expo-*',
    '!expo-router',
    '!expo-status-bar',
    'burnt',
    '@maplibre/*',
    '@react-native-community/*',
    '@sentry/*',
    'react-native-blob-util',
    'react-native-pdf',
    'react-native-vision-camera',
  ],
  message: 'Only adapters/ imports device modules. Use a port.',
};
const WATERMELON = {
  group: ['@nozbe/watermelondb'],
  message: 'Only database/, sync/, adapters/ and queries.ts use it.',
};
const UNSHAKEN_BARRELS = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale)$',
  allowTypeImports: true,
  message: 'Metro bundles all of an index module. Import the subpath.',
};

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

function createAppZones(app, otherApp, sharedDirectories) {
  const source = `./apps/${app}/src`;
  const sharedPaths = sharedDirectories.map((directory) => `${source}/${directory}`);
  return [
    { target: source, from: `./apps/${otherApp}`, message: 'The two apps share code through the domain package.' },
    {
      target: source,
      from: [`./apps/${app}/dev`, `./apps/${app}/test`],
      message: 'src/ must work without dev/ and test/.',
    },
    {
      target: [...sharedPaths, `${source}/features`, `${source}/app`],
      from: `${source}/adapters`,
      message: 'Only entry points import adapters.',
    },
    {
      target: sharedPaths,
      from: `${source}/features`,
      message: 'Features import shared directories, never the reverse.',
    },
  ];
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/locales/', '**/generatedTableTypes.ts', '**/expo-env.d.ts']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...createAppZones('server', 'mobile', [
              'database',
              'documents',
              'http',
              'logging',
              'ports',
              'realtime',
              'tasks',
            ]),
            ...createAppZones('mobile', 'server', ['api', 'database', 'i18n', 'ports', 'session', 'sync', 'ui']),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'vitest.config.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['apps/*/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]', message: 'An entry point chooses the implementation.' },
        { selector: "BinaryExpression > Literal[value='web']", message: 'An entry point chooses the implementation.' },
      ],
    },
  },
  {
    files: ['packages/domain/src/**'],
    rules: restrictImports({
      regex: '^(?!\\.|valibot$|big\\.js$|date-fns/)',
      message: 'The domain package imports no framework and does no I/O.',
    }),
  },
  {
    files: ['apps/mobile/{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['apps/mobile/src/**'], rules: restrictImports(UNSHAKEN_BARRELS, DEVICE_MODULES, WATERMELON) },
  {
    files: [
      'apps/mobile/src/{database,sync}/**',
      'apps/mobile/src/**/queries.ts',
      'apps/mobile/src/ports/DatabaseDriver.ts',
    ],
    rules: restrictImports(UNSHAKEN_BARRELS, DEVICE_MODULES),
  },
  { files: ['apps/mobile/src/adapters/**'], rules: restrictImports(UNSHAKEN_BARRELS) },
  { files: ['apps/mobile/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);

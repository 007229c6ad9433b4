import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import imports from 'eslint-plugin-import';
import typescript from 'typescript-eslint';

const APP = 'apps/mobile';
const SERVER = 'apps/server/src';
const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing.ts', `${APP}/jest/**`, 'e2e/**'];

/** Each layer may import those after it, and none before it. */
const layers = (root, order) =>
  order.slice(1).map((layer, at) => ({
    target: layer.map((name) => `${root}/${name}`),
    from: order.slice(0, at + 1).flatMap((above) => above.map((name) => `${root}/${name}`)),
    message: `Imports point one way: ${order.map((names) => names.join(', ')).join(' → ')}.`,
  }));

/** A folder of the server that may import no other but these. */
const standsOn = (folder, below) => ({
  target: `${SERVER}/${folder}`,
  from: SERVER,
  except: [folder, ...below],
  message: 'Imports point one way: features → ledger → platform → contract.',
});

const ZONES = [
  standsOn('platform', []),
  standsOn('ledger', ['platform']),
  standsOn('gateways', ['platform']),
  ...layers(SERVER, [['splits', 'draws', 'allowances'], ['transfers'], ['chat']]),
  ...layers(APP, [
    ['app'],
    ['components/pages'],
    ['components/shared'],
    ['hooks'],
    ['services'],
    ['lib'],
  ]),
];

/** The workspaces that each one's source may import. Only tests reach the testkit. */
const WORKSPACE_IMPORTS = {
  'packages/contract': [],
  'apps/mobile': ['contract'],
  'apps/server': ['contract'],
  'apps/sandbox': ['contract'],
  'apps/cli': ['contract', 'server', 'sandbox'],
};

export default defineConfig(
  globalIgnores(['**/{dist,.expo,.data,test-results}', `${APP}/{android,ios}`]),
  {
    files: [`${APP}/**/*.{js,ts,tsx}`],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: `${APP}/tsconfig.json` } } },
    // These parse every imported package to find what the compiler finds anyway.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{js,ts}'],
    ignores: [`${APP}/**`],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: { console: 'readonly', process: 'readonly' } },
    plugins: { import: imports },
    settings: { 'import/resolver': { node: { extensions: ['.ts'] } } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages,bench,evidence,scripts}/**/*.ts'],
    ignores: [`${APP}/**`, ...TESTS],
    languageOptions: {
      parserOptions: { project: 'tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: [`{${APP},${SERVER}}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: ZONES }],
    },
  },
  Object.entries(WORKSPACE_IMPORTS).map(([workspace, allowed]) => ({
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['@wallet/*', ...allowed.map((name) => `!@wallet/${name}`)] },
      ],
    },
  })),
  prettier
);

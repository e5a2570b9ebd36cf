import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Each layer of the app may import only from those after it. */
const appLayers = ['screens', 'components', 'hooks', 'store', 'services', '{theme,utils,locales}'];

function forbidImports(files, group, message) {
  return {
    files,
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const layerRules = appLayers.map((layer, depth) =>
  forbidImports(
    [`mobile/${layer}/**`],
    ['**/server/**', ...appLayers.slice(0, depth).map((above) => `@/${above}/**`)],
    `Imports run one way: ${appLayers.join(' → ')}.`,
  ),
);

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'mobile/ios',
    'mobile/android',
    '**/test-results',
  ]),
  { files: ['mobile/**'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['mobile/**'],
    plugins: { '@typescript-eslint': typescript.plugin },
    languageOptions: { parser: typescript.parser },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: ['mobile/theme/**', 'mobile/app.config.ts', ...tests],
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
  {
    files: ['mobile/**'],
    // The type checker already resolves every import.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  forbidImports(['domain/**'], ['**/server/**', '**/mobile/**', 'node:*'], 'The domain is pure.'),
  forbidImports(['server/**'], ['**/mobile/**'], 'The server does not know the app.'),
  layerRules,
);

import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const TOOLING = ['dev', 'test', 'bench'];

function forbidImports(workspace, forbidden) {
  const names = forbidden.join('|');
  const pattern = {
    regex: `^(@whichdoor/|(\\.\\./)+)(${names})(/|$)`,
    message: `${workspace} ships, so it may not import from ${forbidden.join(', ')}.`,
  };
  return {
    files: [`${workspace}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results']),
  expo,
  {
    settings: {
      react: { version: '19.2' },
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      curly: ['error', 'multi-line'],
      'max-depth': ['error', 3],
      'no-nested-ternary': 'error',
      // The compiler and the test runners resolve imports; these rules would do it again, slowly.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@whichdoor/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.strict],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  forbidImports('core', ['mobile', 'server', ...TOOLING]),
  forbidImports('mobile', ['server', ...TOOLING]),
  forbidImports('server', ['mobile', ...TOOLING]),
);

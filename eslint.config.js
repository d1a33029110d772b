import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message, allowTypeImports: true }] }],
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'test-results']),
  {
    files: ['mobile/**'],
    extends: [expo],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  {
    ignores: ['mobile/**'],
    extends: [typescript.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  { files: ['mobile/**/*.{js,cjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['core/src/**'],
    ignores: tests,
    rules: forbidImports(['node:*', 'react*', 'expo*', '@carryover/*'], 'The core is pure TypeScript.'),
  },
  {
    files: ['mobile/{app,components,lib}/**'],
    ignores: tests,
    rules: forbidImports(['zod', '**/schemas/*', '**/backend/**'], 'This would put server code in the app.'),
  },
);

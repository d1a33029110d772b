import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message, allowTypeImports: true }] }],
});

// The types and the browser tests accept all of these, and a phone does not.
const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'indexedDB',
  'crypto',
];
const TOO_NEW_FOR_HERMES = [
  'toSorted',
  'groupBy',
  'fromAsync',
  'Segmenter',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
];
const OUTSIDE_TEXT = 'JSXElement:not([openingElement.name.name=/Text$|^Check$/])';
const phoneRules = {
  'no-restricted-globals': [
    'error',
    ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Use it in a .web file.' })),
  ],
  'no-restricted-properties': [
    'error',
    ...TOO_NEW_FOR_HERMES.map((property) => ({ property, message: 'Hermes may lack it.' })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `${OUTSIDE_TEXT} > JSXExpressionContainer > :matches(Literal, TemplateLiteral), ${OUTSIDE_TEXT} > JSXText[value=/\\S|^ +$/]`,
      message: 'On a phone, text and even a space must be inside <Text>.',
    },
  ],
};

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
  {
    files: ['core/src/**', 'mobile/{app,components,lib}/**'],
    ignores: [...tests, '**/*.web.*'],
    rules: phoneRules,
  },
);

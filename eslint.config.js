import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import accessibility from 'eslint-plugin-react-native-a11y';
import globals from 'globals';
import typescript from 'typescript-eslint';

function restrictImports(...patterns) {
  const unshippedCode = {
    regex: '^\\.{1,2}/(.*/)?(dev|test|tools)/',
    message: 'Shipped code must not import from dev/, test/ or tools/.',
  };
  return { 'no-restricted-imports': ['error', { patterns: [unshippedCode, ...patterns] }] };
}

export default defineConfig(
  globalIgnores(['**/out', '.data', '.cache', 'app/android', 'app/ios']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importPlugin },
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      'import-x/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['core/**'],
    rules: restrictImports({
      regex: '^(node:|react|@katori/)|/(app|server)/',
      message: 'core is pure TypeScript: no I/O, React or workspace imports.',
    }),
  },
  {
    files: ['server/**'],
    rules: restrictImports({
      regex: '^@katori/app|/app/src/',
      message: 'server must not import app.',
    }),
  },
  {
    files: ['app/App.tsx', 'app/src/**'],
    plugins: { 'react-hooks': reactHooks, 'react-native-a11y': accessibility },
    rules: {
      ...accessibility.configs.basic.rules,
      'react-native-a11y/has-accessibility-hint': 'off',
      // It does not recognise `role` and `aria-label`, or the default role of our Touchable.
      'react-native-a11y/has-valid-accessibility-descriptors': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-console': 'error',
      ...restrictImports({
        regex: '^(node:|@katori/server)|/server/src/',
        message: 'app must not import server or Node modules.',
      }),
    },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in constants/colors.ts.',
        },
      ],
    },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['app/*.js', '**/*.cjs', 'test/phone/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);

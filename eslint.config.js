import reactNative from '@react-native/eslint-config/flat';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';
import { importRules } from './scripts/importRules.js';

export default defineConfig(
  {
    ignores: [
      '**/dist',
      '**/coverage',
      'test-results',
      'app/android',
      'app/ios',
    ],
  },
  {
    files: ['app/**/*.{js,ts,tsx}'],
    extends: [reactNative],
    languageOptions: { parserOptions: { requireConfigFile: false } },
  },
  {
    files: ['**/*.{js,ts,mts}'],
    ignores: ['app/**/*.{js,ts}'],
    extends: [typescript.configs.recommended],
    rules: { curly: 'error', eqeqeq: ['error', 'smart'] },
  },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  importRules,
);

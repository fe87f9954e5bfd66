const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const product = [
  './index.ts',
  './app.config.ts',
  './contract',
  './modules',
  './plugins',
  './server',
  './src',
];
const layer = (name) => `./src/features/*/${name}/**`;

// `target` may not import `from`.
const zones = [
  { target: product, from: ['./dev', './test'] },
  { target: './contract', from: ['./src', './server', './modules'] },
  { target: './server', from: ['./src', './modules'] },
  { target: './src', from: './server' },
  { target: ['./src/core', './modules'], from: './src/features' },
  { target: ['./src/core', './src/features'], from: './src/app' },
  { target: layer('domain'), from: [layer('data'), layer('presentation')] },
  { target: layer('data'), from: layer('presentation') },
];

const tests = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.build', '**/.expo', 'ios', 'android'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/features/*/domain/**', 'contract/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|zustand|ky$|node:)',
              message: 'Rules are plain TypeScript: no React and no I/O.',
            },
          ],
        },
      ],
    },
  },
]);

import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const apps = {
  group: ['@cwg/server', '@cwg/mobile', '**/apps/**'],
  message: 'Imports point from apps to packages.',
};
const node = { group: ['node:*'], message: 'This code also runs on the phone.' };
const presentation = {
  group: ['**/presentation/*'],
  message: 'Imports point from presentation to application to data.',
};
const application = { ...presentation, group: ['**/application/*'] };
const data = {
  group: ['**/data/*', '@/infrastructure/*'],
  message: 'Screens reach data through the application layer.',
};
const features = { group: ['@/features/**'], message: 'Shared parts know no feature.' };

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test-results/'] },
  expo,
  {
    settings: {
      react: { version: '19.2' },
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
    },
    rules: {
      eqeqeq: 'error',
      // These misread type-only and CommonJS exports; tsc checks the same things.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  forbid(['packages/grib/src/**', 'apps/server/src/**'], apps),
  forbid(['apps/server/src/{http,database}/*.ts'], apps, {
    regex: '^\\.\\./(?!settings$)',
    message: 'Features stand on this folder, so it imports none of them.',
  }),
  forbid(['packages/{advice,contracts}/src/**'], apps, node),
  {
    files: ['packages/advice/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The advice has no clock.' },
        { object: 'Math', property: 'random', message: 'The advice is deterministic.' },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'localStorage'] },
  },
  {
    files: ['apps/mobile/src/features/*/{application,presentation}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: ":function[async=true] CallExpression[callee.object.name='router']",
          message: "A late reply must not move the rider: navigate in useTask's `next`.",
        },
      ],
    },
  },
  forbid(['apps/mobile/src/{components,theme,localization,infrastructure}/**'], node, features),
  forbid(['apps/mobile/src/features/*/data/**'], node, presentation, application),
  forbid(['apps/mobile/src/features/*/application/**'], node, presentation),
  forbid(['apps/mobile/src/features/*/presentation/**', 'apps/mobile/src/app/**'], node, data),
]);

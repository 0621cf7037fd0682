const { dirname, join } = require('node:path');

const project = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Node's build, so that the app's calls are real HTTP.
      '^axios$': join(dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
    },
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      'node_modules/(?!\\.pnpm|(jest-)?react-native|@react-native|expo|@expo|@tamagui|standard-navigation|suncalc|simplify-js)',
    ],
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };

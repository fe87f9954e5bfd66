const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(contract|modules)/(.*)$': '<rootDir>/$1/$2',
};

// These packages ship ES modules or untranspiled source.
const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  '@bacons',
  'standard-navigation',
  'ky/',
  'p-queue/',
  'p-timeout/',
];

const common = {
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/(dist|.cache|.build)/'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
};

const screensOn = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
});

module.exports = {
  // With a cold cache, the first screen test transforms all of React Native.
  testTimeout: 240_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
    },
    screensOn('ios'),
    screensOn('android'),
  ],
};

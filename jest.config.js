const iosPreset = require('jest-expo/ios/jest-preset');

// Packages that publish ES modules or untranspiled source. Each entry is a name prefix.
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'react-redux',
  'immer',
  'uuid',
  'htmlparser2',
  'entities',
  'dom(handler|utils|elementtype|-serializer)',
];

const ADAPTER_TESTS = '<rootDir>/src/__tests__/adapters/';

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/bench'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  clearMocks: true,
};

const createPhoneProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx', `${ADAPTER_TESTS}**/*.test.ts`],
  testEnvironment: '<rootDir>/test/setup/PhoneEnvironment.js',
  resolver: '<rootDir>/test/setup/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/shared.ts', '<rootDir>/test/setup/phone.ts'],
});

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  testPathIgnorePatterns: [ADAPTER_TESTS],
  transform: iosPreset.transform,
  globals: { __DEV__: true },
  setupFilesAfterEnv: ['<rootDir>/test/setup/shared.ts', '<rootDir>/test/setup/node.ts'],
};

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};

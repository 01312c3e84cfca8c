const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@kingstinct',
  'gifted-charts-core',
  'kdbush',
  'standard-navigation',
  'uuid',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/{src,plugins}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@generated/(.*)$': '<rootDir>/generated/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULES.join('|')})`,
    '/node_modules/react-native-(worklets|reanimated)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 60_000,
  maxWorkers: Math.max(2, require('node:os').availableParallelism() - 1),
};

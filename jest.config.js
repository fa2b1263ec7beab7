// The phone is in Chicago and the server's times are in UTC, so a mix-up of the two fails a test.
process.env.TZ = 'America/Chicago';

const aliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(assets|contract|server|dev|test)/(.*)$': '<rootDir>/$1/$2',
};

const inNode = (displayName, testMatch) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  moduleNameMapper: aliases,
  transform: { '\\.tsx?$': '@swc/jest' },
});

const onPhone = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,phone}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/fakes/native-modules.ts'],
    moduleNameMapper: {
      ...aliases,
      // Under Jest nothing answers React Native's XMLHttpRequest, so axios uses Node's HTTP.
      '^axios$': require.resolve('axios'),
      // The entry that Metro takes. Jest would take the CommonJS one, whose worklets do not run.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|standard-navigation|nativewind|lucide-react-native|sonner-native|@shopify/flash-list|@gorhom)',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
};

module.exports = {
  // The first screen test of a run compiles every route.
  testTimeout: 120_000,
  projects: [
    inNode('unit', ['<rootDir>/**/__tests__/*.test.ts']),
    inNode('server', ['<rootDir>/test/{server,faults}/**/*.test.ts']),
    onPhone('ios'),
    onPhone('android'),
    inNode('journeys', ['<rootDir>/test/journeys/*.test.ts']),
  ],
};

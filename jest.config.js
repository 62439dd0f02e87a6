// The fixtures' dates are in UTC, and the app reads the device's zone. The workers inherit this value.
process.env.TZ = 'UTC';

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['app', 'src', 'core', 'test'].map((directory) => `<rootDir>/${directory}`),
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  setupFilesAfterEnv: ['native-mocks', 'setup'].map((name) => `<rootDir>/test/screens/support/${name}.ts`),
  cacheDirectory: '<rootDir>/.cache/jest',
  clearMocks: true,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.mjs$': 'babel-jest',
    // The preset's transform, plus a plugin for `import()`, which Jest's CommonJS runtime does not support.
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|standard-navigation|nativewind|lucide-react-native|country-to-currency))',
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/screens/support/compile-styles.cjs',
  // The default is one less than the core count, which would leave one of two cores idle.
  maxWorkers: 2,
  testTimeout: 120_000,
};

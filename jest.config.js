const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['app', 'src', 'core', 'test'].map((folder) => `<rootDir>/${folder}`),
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  cacheDirectory: '<rootDir>/.cache/jest',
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
    '/node_modules/(?!(@?react-native|@?expo|standard-navigation|nativewind|lucide-react-native))',
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };

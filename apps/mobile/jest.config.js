function createProject(platform) {
  // Watch plugins are a global option, which Jest warns about in a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/support/TestEnvironment.js',
    resolver: '<rootDir>/test/support/resolveModule.js',
    setupFiles: [...preset.setupFiles, '<rootDir>/test/support/waitForStableDate.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpTestFile.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    // These packages ship JSX, Flow or ES modules.
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|lucide-react-native|burnt|@sentry/react-native|@maplibre))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  testTimeout: 180_000,
};

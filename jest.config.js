function createProject(platform, testDirectory) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${testDirectory}/**/*.test.{ts,tsx}`],
    // The package's react-native export condition points at ES modules, which Jest cannot load.
    moduleNameMapper: {
      '^lucide-react-native/(icons/.+)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
  };
}

module.exports = {
  // Adapter tests run once per platform. The other suites do not depend on the platform.
  projects: [createProject('ios', 'test/unit'), createProject('android', 'test/unit/phone')],
  testTimeout: 120_000,
};

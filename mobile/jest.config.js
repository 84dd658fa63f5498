function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro resolves the source. Babel cannot find the worklets in the CommonJS build.
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/../test/app/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // Tests run on fake timers. This limit only has to cover Babel's first pass over lazy imports.
  testTimeout: 600_000,
};

const project = (platform) => {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/native-mocks.tsx'],
    moduleNameMapper: { '\\.css$': '<rootDir>/src/testing/no-styles.ts', '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(nativewind|uuid|@shopify/flash-list|'),
    ),
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };

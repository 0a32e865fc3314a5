module.exports = {
  testTimeout: 60_000,
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    clearMocks: true,
  })),
}

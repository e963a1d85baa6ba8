const createScreenProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/screens/'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};

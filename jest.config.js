const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Returns the preset's Babel transform with React Compiler on, as it is in the app. */
function createScriptTransform(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform[SCRIPT_PATTERN];
  return [transformer, { ...options, caller: { ...options.caller, supportsReactCompiler: true } }];
}

/** A file named `*.android.test.js` or `*.ios.test.js` runs on that platform only. */
const createScreenProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/screens/+([a-zA-Z])?(.${platform}).test.js`],
  transform: { [SCRIPT_PATTERN]: createScriptTransform(platform) },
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

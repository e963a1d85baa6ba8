const { defineConfig } = require('@playwright/test');

const { EXPO_ENVIRONMENT, PHONE_VIEWPORT, findChromium } = require('./e2e/support/environment');

const PORT = 8190;
/** If set, the tests use the build already served there instead of making one. */
const externalUrl = process.env.E2E_BASE_URL;

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: externalUrl ?? `http://localhost:${PORT}`,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: externalUrl
    ? undefined
    : {
        command: `npm run build:web && npx expo serve dev/dist --port ${PORT}`,
        port: PORT,
        env: EXPO_ENVIRONMENT,
        timeout: 600_000,
      },
});

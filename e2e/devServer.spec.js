const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:net');

const { expect, test } = require('@playwright/test');

const { EXPO_ENVIRONMENT, PROJECT_DIRECTORY } = require('./support/environment');
const { submitEditor } = require('./support/flows');
const { expectStockCounts } = require('./support/locators');

/** Covers bundling the app with an empty Metro cache. */
const STARTUP_TIMEOUT_MS = 300_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

let serverProcess;
let serverUrl;

test.beforeAll(async () => {
  const port = await findFreePort();
  serverUrl = `http://localhost:${port}`;
  // `detached` creates a process group, so that one signal stops both npm and Expo.
  serverProcess = spawn('npm', ['run', 'dev', '--', '--port', String(port)], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
});

test.afterAll(async () => {
  if (serverProcess.exitCode !== null) return;
  process.kill(-serverProcess.pid);
  await once(serverProcess, 'exit');
});

test('npm run dev serves an app that saves a thread without console errors', async ({
  page,
  request,
}) => {
  test.setTimeout(STARTUP_TIMEOUT_MS);
  const errorMessages = [];
  page.on('pageerror', (error) => errorMessages.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errorMessages.push(message.text());
  });
  await expect(() => request.get(`${serverUrl}/status`, { failOnStatusCode: true })).toPass();

  await page.goto(serverUrl);
  await submitEditor(page, 'Add thread', { Code: '310', 'Owned skeins': 2 });
  await expectStockCounts(page, 'DMC 310', { owned: 2, reserved: 0, available: 2 });
  expect(errorMessages).toEqual([]);
});

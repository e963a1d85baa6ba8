const { existsSync } = require('node:fs');
const path = require('node:path');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');
const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Keeps the Expo CLI offline and noninteractive. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}

module.exports = { EXPO_ENVIRONMENT, PHONE_VIEWPORT, PROJECT_DIRECTORY, findChromium };

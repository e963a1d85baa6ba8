// Checks the iOS and Android release configuration. Needs no platform SDK and no network.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DomUtils, parseDocument } from 'htmlparser2';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const BILLING_ENTRY = 'modules/store-billing/index.ts';
const BILLING_CLASSES = {
  apple: 'AppStoreBillingModule',
  android: 'app.skeinery.storebilling.PlayBillingModule',
};

/** An allowlist, so that a permission added by a new dependency also fails the check. */
const ALLOWED_PERMISSIONS = {
  ios: ['NSPhotoLibraryUsageDescription'],
  android: ['android.permission.INTERNET', 'com.android.vending.BILLING'],
};

function reportCheck(hasPassed, description) {
  console.log(`${hasPassed ? 'ok  ' : 'FAIL'} ${description}`);
  if (!hasPassed) process.exitCode = 1;
}

function formatList(values) {
  return values.join(', ') || 'none';
}

/** Runs an executable from node_modules/.bin and returns its stdout. */
function runCommand(name, args) {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', name), args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runAutolinking(command, platform) {
  return JSON.parse(
    runCommand('expo-modules-autolinking', [command, '--platform', platform, '--json']),
  );
}

/** Returns the source paths of the release bundle, relative to `PROJECT_ROOT`. */
function listBundleSources(platform) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'skeinery-release-'));
  try {
    // --no-bytecode: the Hermes compiler has no Linux Arm binary.
    const options = ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
    runCommand('expo', ['export', '--platform', platform, ...options]);
    return readdirSync(outputDirectory, { recursive: true })
      .filter((fileName) => fileName.endsWith('.map'))
      .map((fileName) => JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8')))
      .flatMap((sourceMap) => sourceMap.sources)
      .map((source) => source.replace(/^\//, ''));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function checkBundle(platform) {
  const sources = listBundleSources(platform);
  const devSources = sources.filter((source) => source.startsWith('dev/'));
  // Finding BILLING_ENTRY also confirms the path format that the dev/ filter relies on.
  reportCheck(sources.includes(BILLING_ENTRY), `${platform} bundle includes ${BILLING_ENTRY}`);
  reportCheck(
    devSources.length === 0,
    `${platform} bundle has ${sources.length} sources; from dev/: ${formatList(devSources)}`,
  );
}

function checkAutolinking(platform, linkedClasses) {
  const expectedClass = BILLING_CLASSES[platform];
  reportCheck(
    linkedClasses.includes(expectedClass),
    `${platform} autolinking finds ${expectedClass}`,
  );
}

/** Returns the attributes of each `uses-permission` element in a library's main manifest. */
function readLibraryPermissions(sourceDirectory) {
  const manifestPath = path.join(sourceDirectory, 'src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];
  const document = parseDocument(readFileSync(manifestPath, 'utf8'), { xmlMode: true });
  const elements = DomUtils.getElementsByTagName(
    (name) => name.startsWith('uses-permission'),
    document,
  );
  return elements.map((element) => element.attribs);
}

/** Merges the permissions of the app and its libraries, and applies `tools:node="remove"`. */
function listAndroidPermissions(appManifest, expoProjects) {
  const { dependencies } = runAutolinking('react-native-config', 'android');
  const reactNativeProjects = Object.values(dependencies).flatMap(
    ({ platforms }) => platforms.android ?? [],
  );
  const appEntries = appManifest['uses-permission'].map((element) => element.$);
  const libraryEntries = [...expoProjects, ...reactNativeProjects].flatMap(({ sourceDir }) =>
    readLibraryPermissions(sourceDir),
  );

  const permissions = new Set(
    [...appEntries, ...libraryEntries].map((entry) => entry['android:name']),
  );
  for (const entry of appEntries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  }
  return [...permissions].sort();
}

function checkPermissions(platform, permissions) {
  const forbidden = permissions.filter((name) => !ALLOWED_PERMISSIONS[platform].includes(name));
  reportCheck(
    forbidden.length === 0,
    `${platform} permissions: ${formatList(permissions)}; forbidden: ${formatList(forbidden)}`,
  );
}

function checkIosRelease(config) {
  checkBundle('ios');

  const linkedModules = runAutolinking('resolve', 'apple').modules.flatMap(
    ({ modules }) => modules,
  );
  checkAutolinking(
    'apple',
    linkedModules.map((linkedModule) => linkedModule.class),
  );

  const { infoPlist, privacyManifests } = config.ios;
  const usageDescriptionKeys = Object.keys(infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  checkPermissions('ios', usageDescriptionKeys);
  reportCheck(
    privacyManifests?.NSPrivacyTracking === false &&
      privacyManifests.NSPrivacyCollectedDataTypes?.length === 0,
    'ios privacy manifest declares no tracking and no collected data',
  );
}

function checkAndroidRelease(config) {
  checkBundle('android');

  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(
    ({ projects }) => projects ?? [],
  );
  const linkedModules = expoProjects.flatMap(({ modules }) => modules);
  checkAutolinking(
    'android',
    linkedModules.map(({ classifier }) => classifier),
  );

  // `expo config --type introspect` reports the generated manifest only under this key.
  const { manifest } = config._internal.modResults.android.manifest;
  checkPermissions('android', listAndroidPermissions(manifest, expoProjects));
  reportCheck(
    manifest.application[0].$['android:allowBackup'] === 'true',
    'android system backup is enabled',
  );
}

const appConfig = JSON.parse(runCommand('expo', ['config', '--type', 'introspect', '--json']));
checkIosRelease(appConfig);
checkAndroidRelease(appConfig);

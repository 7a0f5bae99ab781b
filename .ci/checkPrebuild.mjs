// Generates the native projects in a temporary copy and checks their capabilities and permissions.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

import {
  createTemporaryDirectory,
  PROJECT_ROOT,
  queryAutolinking,
  runPackageBinary,
} from './expoProject.mjs';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

const USAGE_TEXT_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription', // Upload validation requires it of every HealthKit app.
  'NSPhotoLibraryAddUsageDescription', // "Save Image" in the share sheet.
  'NSPhotoLibraryUsageDescription',
];

/** expo-dev-launcher adds this key, and a build phase that removes it from release builds. */
const DEVELOPMENT_USAGE_TEXT_KEY = 'NSLocalNetworkUsageDescription';

const ANDROID_RELEASE_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CALENDAR',
  'android.permission.RECEIVE_BOOT_COMPLETED', // Restores reminders after a reboot.
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.WRITE_CALENDAR', // expo-calendar requests it with READ_CALENDAR.
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
  'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
  'android.permission.health.READ_HEART_RATE_VARIABILITY',
  'android.permission.health.READ_RESTING_HEART_RATE',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_STEPS',
  'com.android.vending.BILLING',
];

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
  configPlugins.AndroidConfig.Manifest;

function generateNativeProjects() {
  const directory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runPackageBinary('expo', ['prebuild', '--no-install'], directory);
  return directory;
}

function readPlist(directory, fileName) {
  return plist.default.parse(readFileSync(path.join(directory, fileName), 'utf8'));
}

function readUsageTexts(iosDirectory, language) {
  const filePath = path.join(iosDirectory, `Supporting/${language}.lproj/InfoPlist.strings`);
  const matches = readFileSync(filePath, 'utf8').matchAll(/^"?(\w+)"? = "(.+)";$/gm);
  return Object.fromEntries(Array.from(matches, ([, key, text]) => [key, text]));
}

function checkIosCapabilities(iosDirectory) {
  const entitlements = readPlist(iosDirectory, 'Daycrest.entitlements');
  assert.deepEqual({ ...entitlements }, { 'com.apple.developer.healthkit': true });

  const info = readPlist(iosDirectory, 'Info.plist');
  assert.deepEqual(info.UIBackgroundModes, ['processing']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);

  const privacyManifest = readPlist(iosDirectory, 'PrivacyInfo.xcprivacy');
  assert.equal(privacyManifest.NSPrivacyTracking, false);
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
}

function checkIosUsageTexts(iosDirectory) {
  const defaultTexts = Object.fromEntries(
    Object.entries(readPlist(iosDirectory, 'Info.plist')).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_TEXT_KEY,
    ),
  );
  assert.deepEqual(Object.keys(defaultTexts).sort(), USAGE_TEXT_KEYS);
  assert.deepEqual(readUsageTexts(iosDirectory, 'en'), defaultTexts);

  for (const language of ['de', 'uk']) {
    const texts = readUsageTexts(iosDirectory, language);
    for (const key of USAGE_TEXT_KEYS) {
      const isTranslated = texts[key] && texts[key] !== defaultTexts[key];
      assert.ok(isTranslated, `${key} has no translation for language ${language}`);
    }
  }
}

/** Covers npm packages and local modules. Maven artifacts are known only to a Gradle build. */
function listLibraryManifests() {
  const { modules } = queryAutolinking('resolve', 'android');
  const { dependencies } = queryAutolinking('react-native-config', 'android');
  const projects = [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

/** `manifestPaths` is in ascending priority, as the Gradle manifest merger applies them. */
async function mergePermissions(manifestPaths) {
  const permissions = new Set();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await configPlugins.XML.readXMLAsync({ path: manifestPath });
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

async function checkAndroidPermissions(androidDirectory) {
  const getManifestPath = (sourceSet) =>
    path.join(androidDirectory, sourceSet, 'AndroidManifest.xml');
  const sharedPaths = [...listLibraryManifests(), getManifestPath('main')];

  const releasePermissions = await mergePermissions([...sharedPaths, getManifestPath('release')]);
  assert.deepEqual(releasePermissions, ANDROID_RELEASE_PERMISSIONS);

  const debugPermissions = await mergePermissions([...sharedPaths, getManifestPath('debug')]);
  assert.ok(
    debugPermissions.includes('android.permission.INTERNET'),
    'The debug variant needs android.permission.INTERNET to reach Metro',
  );
}

async function checkAndroidBackup(androidDirectory) {
  const manifestPath = path.join(androidDirectory, 'main/AndroidManifest.xml');
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath));
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rulesPath = path.join(androidDirectory, 'main/res/xml/data_extraction_rules.xml');
  assert.match(readFileSync(rulesPath, 'utf8'), /<device-transfer>\s*<exclude/);
}

const projectDirectory = generateNativeProjects();
const iosDirectory = path.join(projectDirectory, 'ios/Daycrest');
const androidDirectory = path.join(projectDirectory, 'android/app/src');
checkIosCapabilities(iosDirectory);
checkIosUsageTexts(iosDirectory);
await checkAndroidPermissions(androidDirectory);
await checkAndroidBackup(androidDirectory);
console.log('The native projects have the expected capabilities, usage texts and permissions.');

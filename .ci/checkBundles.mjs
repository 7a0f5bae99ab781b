// Exports the production bundles, checks that they hold no development code, and prints their sizes.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sumBy, uniq } from 'es-toolkit';

import { createTemporaryDirectory, PROJECT_ROOT, runPackageBinary } from './expoProject.mjs';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_DIRECTORIES = ['dev/', 'test/', 'bench/'];
const OTHER_PLATFORM_LIBRARY = {
  ios: 'node_modules/react-native-health-connect/',
  android: 'node_modules/@kingstinct/react-native-healthkit/',
};

const outputDirectory = createTemporaryDirectory();

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths) {
  const byteCount = sumBy(relativePaths, (file) => statSync(path.join(outputDirectory, file)).size);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkSources(platform, bundlePath) {
  const sourcePaths = readOutputJson(`${bundlePath}.map`).sources.map((source) =>
    source.startsWith(`${PROJECT_ROOT}/`)
      ? path.relative(PROJECT_ROOT, source)
      : source.replace(/^\//, ''),
  );
  // Fails if the source map's path format changes, which would make the next check pass vacuously.
  assert.ok(sourcePaths.includes('index.ts'), `The ${platform} source map does not list index.ts`);

  const forbiddenPrefixes = [...DEVELOPMENT_DIRECTORIES, OTHER_PLATFORM_LIBRARY[platform]];
  const forbiddenPaths = sourcePaths.filter((source) =>
    forbiddenPrefixes.some((prefix) => source.startsWith(prefix)),
  );
  assert.ok(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains ${forbiddenPaths.join(', ')}`,
  );
}

const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// React Native ships the Hermes compiler for x86-64 only on Linux.
const bytecodeArgs =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
runPackageBinary('expo', [
  'export',
  ...platformArgs,
  ...bytecodeArgs,
  '--source-maps',
  '--output-dir',
  outputDirectory,
]);

const { fileMetadata } = readOutputJson('metadata.json');
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  checkSources(platform, bundle);
  const assetPaths = uniq(assets.map((asset) => asset.path));
  console.log(
    `${platform}: bundle ${formatTotalSize([bundle])}, ${assetPaths.length} assets ${formatTotalSize(assetPaths)}`,
  );
}

const { readdirSync } = require('node:fs');
const { join, sep } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const APP_DIRECTORY = join(__dirname, 'app');

// Start-up needs few modules under these paths. Their imports stay eager, so `useIdlePreload`
// evaluates a whole screen or the whole planner by reading one export.
const EAGER_PATH_PATTERNS = [
  /^Screens\/(?!Home\/|Plan\/)/,
  /^Screens\/Plan\/BlockEdit\//,
  /^Components\/Fields\//,
  /^Domain\/Plan\/(Rebuild|Solver)\//,
];

const eagerPaths = readdirSync(APP_DIRECTORY, { recursive: true })
  .filter((path) => EAGER_PATH_PATTERNS.some((pattern) => pattern.test(path.replaceAll(sep, '/'))))
  .map((path) => join(APP_DIRECTORY, path));

const config = getDefaultConfig(__dirname);

// Inline requires evaluate a module on first use, which keeps unopened screens out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: { blockList: Object.fromEntries(eagerPaths.map((path) => [path, true])) },
  },
});

module.exports = config;

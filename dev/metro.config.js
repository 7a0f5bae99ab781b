const { dirname } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [dirname(__dirname)];
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

module.exports = config;

/** Bundles the app for the browser, with the dictionary and SQLite as assets. */
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('bin', 'db', 'wasm');

module.exports = withNativeWind(config, {
  input: path.join(__dirname, '../apps/mobile/global.css'),
  configPath: path.join(__dirname, 'tailwind.config.cjs'),
  disableTypeScriptGeneration: true,
});

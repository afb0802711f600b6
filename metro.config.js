const { getDefaultConfig } = require('expo/metro-config');

const { applySharedMetroOptions } = require('./scripts/metroOptions');

const config = applySharedMetroOptions(getDefaultConfig(__dirname));
// The address is inlined into index.ts, and Metro's cache key does not include it.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? config.cacheVersion;

module.exports = config;

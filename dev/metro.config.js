const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { applySharedMetroOptions } = require('../scripts/metroOptions');

// dev/ is the project root here. Re-exporting the root config would serve the production entry.
const config = applySharedMetroOptions(getDefaultConfig(__dirname));
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;

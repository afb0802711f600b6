const { getDefaultConfig } = require('expo/metro-config');

const { applySharedMetroOptions } = require('./scripts/metroOptions');

module.exports = applySharedMetroOptions(getDefaultConfig(__dirname));

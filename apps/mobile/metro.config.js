const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Build settings are written into the transformed files, which Metro would otherwise reuse.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

// On two cores Metro would use only one.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;

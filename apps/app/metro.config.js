const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// Cached output holds absolute paths, so two checkouts must not share the system's one cache.
config.cacheVersion = module.path;

module.exports = config;

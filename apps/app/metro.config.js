const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// Cached output holds absolute paths, so two checkouts must not share the system's one cache.
config.cacheVersion = module.path;

// Yjs asks for a WebCrypto polyfill on a phone, and needs only its randomness.
config.resolver.resolveRequest = (context, name, platform) =>
  name === 'isomorphic-webcrypto/src/react-native'
    ? { type: 'sourceFile', filePath: require.resolve('./src/platform/webcrypto-for-yjs.ts') }
    : context.resolveRequest(context, name, platform);

module.exports = config;

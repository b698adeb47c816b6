const config = require('../../apps/app/metro.config.js');

const { resolveRequest } = config.resolver;
const randomness = { type: 'sourceFile', filePath: require.resolve('./guest/expo-crypto.ts') };

// The app's own build, but for the one native module that shared code reaches without a port.
config.resolver.resolveRequest = (context, name, platform) =>
  name === 'expo-crypto' ? randomness : resolveRequest(context, name, platform);
config.watchFolders.push(require('node:path').dirname(module.path));

module.exports = config;

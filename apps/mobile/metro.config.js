const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// fiber's native entry would select three.cjs, which calls `process.emitWarning` as it loads.
// React Native has no such function.
const THREE_MODULE = path.join(path.dirname(require.resolve('three')), 'three.module.js');

config.resolver.resolveRequest = (context, name, platform) =>
  name === 'three'
    ? { type: 'sourceFile', filePath: THREE_MODULE }
    : context.resolveRequest(context, name, platform);

module.exports = config;

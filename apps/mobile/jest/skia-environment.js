const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const startCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's test environment, with the real CanvasKit behind Skia. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await startCanvasKit();
  }
};

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Adds CanvasKit for Skia's mock. Skia's own environment lacks the react-native export condition. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
  }
};

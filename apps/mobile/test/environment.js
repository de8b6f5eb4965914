const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TestEnvironment } = require('jest-environment-node');

const canvasKitPromise = initializeCanvasKit();

/** Provides CanvasKit to Skia. Skia's own environment compiles it for each test file and never tears the sandbox down. */
module.exports = class CanvasKitEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};

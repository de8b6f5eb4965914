const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TestEnvironment } = require('jest-environment-node');

const canvasKitPromise = initializeCanvasKit();
/** Shared by the test files that one worker runs, one after another. */
const workerState = {};

/** Provides CanvasKit to Skia. Skia's own environment compiles it for each test file and never tears the sandbox down. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.workerState = workerState;
  }
};

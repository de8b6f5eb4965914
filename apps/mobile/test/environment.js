const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TestEnvironment } = require('jest-environment-node');

const canvasKitPromise = initializeCanvasKit();
/** Shared by the test files that one worker runs, one after another. */
const workerState = {};

// Jest allows a worker 500 ms to exit, and a normal exit can spend them on freeing the heap.
if (process.send) {
  process.once('beforeExit', () => process.exit());
}

/** Provides CanvasKit to Skia. Skia's own environment compiles it for each test file and never tears the sandbox down. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  /** The timers that the test file has started. Jest leaves them running, which would keep the worker alive. */
  timers = [];
  isTornDown = false;

  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.workerState = workerState;
    for (const functionName of ['setTimeout', 'setInterval']) {
      const startTimer = this.global[functionName];
      this.global[functionName] = (...parameters) => {
        const timer = startTimer(...parameters);
        this.timers.push(timer);
        return this.isTornDown ? timer.close() : timer;
      };
    }
  }

  async teardown() {
    this.isTornDown = true;
    this.timers.forEach((timer) => timer.close());
    await super.teardown();
  }
};

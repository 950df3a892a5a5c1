const { setFlagsFromString } = require('node:v8');
const { runInNewContext } = require('node:vm');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

// Jest warns unless a worker exits within 0.5 s, and freeing 2 GB takes about that long. So a worker collects each test
// file's garbage, and skips Node's disposal of the heap. That hides no leak: `beforeExit` needs an empty event loop.
setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');
process.once('beforeExit', () => process.exit());

module.exports = class TestEnvironment extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    collectGarbage();
    await super.setup();
    // The Expo preset replaces `fetch` with a stub, so Node's own is handed to `setUpTestFile.ts`.
    this.global.nodeGlobals = { fetch, Response, AbortController, WebSocket };
    this.global.setTimeout = (...parameters) => {
      // A timer that a late callback starts after the teardown must not keep the worker alive.
      const timer = setTimeout(...parameters).unref();
      this.#timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    // WatermelonDB starts a 1.5 s timer for each write that has to wait, and never clears it.
    for (const timer of this.#timers) clearTimeout(timer);
    await super.teardown();
  }
};

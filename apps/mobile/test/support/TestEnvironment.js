const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

// Jest gives a worker 0.5 s to exit, and Node can take longer than that to dispose of a large heap. This skips the
// disposal. It hides no leak, because the event fires only when nothing keeps the process alive.
process.once('beforeExit', () => process.exit());

module.exports = class TestEnvironment extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    // The Expo preset replaces `fetch` with a stub, so Node's own is handed to `setUpTestFile.ts`.
    this.global.nodeGlobals = { fetch, Response, AbortController, WebSocket };
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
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

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

/** The Expo preset replaces `fetch` with a stub, so Node's own is handed to `setUpTestFile.ts`. */
module.exports = class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, Response, AbortController, WebSocket };
  }
};

import watermelonLogger from '@nozbe/watermelondb/utils/common/logger';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

for (const [name, value] of Object.entries(globalThis.nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// React Native's preset makes this a mock, which would record each of React's calls for every component render.
performance.now = Date.now;

watermelonLogger.silence();
configure({ asyncUtilTimeout: 20_000 });

// The app syncs in the background as it does on a phone, so state changes outside act() are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

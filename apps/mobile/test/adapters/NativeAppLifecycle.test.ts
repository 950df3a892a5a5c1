import { AppState } from 'react-native';
import { NativeAppLifecycle } from '../../src/adapters/NativeAppLifecycle';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the state %s as isInForeground %s', (state, isInForeground) => {
  const listener = jest.fn();
  new NativeAppLifecycle().subscribeToForeground(listener);
  const [, reportState] = AppState.addEventListener.mock.lastCall;

  reportState(state);

  expect(listener).toHaveBeenCalledWith(isInForeground);
});

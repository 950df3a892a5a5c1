import { addEventListener } from '@react-native-community/netinfo';
import { NativeNetwork } from '../../src/adapters/NativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

const cellular = { type: 'cellular', isConnected: true };

function countNotifications(states) {
  const listener = jest.fn();
  new NativeNetwork().subscribeToConnectivity(listener);
  const [reportState] = addEventListener.mock.lastCall;
  states.forEach((state) => reportState(state));
  return listener.mock.calls.length;
}

test('reports losing and regaining the connection', () => {
  expect(countNotifications([cellular, { type: 'none', isConnected: false }, cellular])).toBe(2);
});

test('ignores the initial state and a change of details', () => {
  expect(countNotifications([cellular, { ...cellular, details: { cellularGeneration: '3g' } }])).toBe(0);
});

test('rejects a request that was aborted while its response was being delivered', async () => {
  const controller = new AbortController();
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response('{}'));
  const request = new NativeNetwork().sendRequest('https://server.example/sync', { signal: controller.signal });

  controller.abort();

  await expect(request).rejects.toThrow('request was aborted');
});

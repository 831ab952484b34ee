import { setImmediate } from 'node:timers/promises';

import { AppState, DeviceEventEmitter } from 'react-native';

import { createNativeConnectivity } from '@services/native/connectivity';

// States as iOS reports them: without `isInternetReachable`.
const WIFI = { type: 'wifi', isConnected: true, details: {} };
const CELLULAR = { type: 'cellular', isConnected: true, details: {} };
const OFFLINE = { type: 'none', isConnected: false, details: {} };

const mockGetCurrentState = jest.fn();

jest.mock(
  '@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
  () => ({
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: () => mockGetCurrentState(),
  }),
);

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('Unexpected request'));

const emitNativeState = (state: object) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

const subscribeOnWifi = async () => {
  mockGetCurrentState.mockResolvedValue(WIFI);
  const listener = jest.fn();
  const unsubscribe = createNativeConnectivity().subscribe(listener);
  await setImmediate();
  return { listener, unsubscribe };
};

test('reports the current state once', async () => {
  const { listener } = await subscribeOnWifi();

  expect(listener.mock.calls).toEqual([[{ isConnected: true, isWifi: true }]]);
});

test.each([
  { state: CELLULAR, expected: { isConnected: true, isWifi: false } },
  { state: OFFLINE, expected: { isConnected: false, isWifi: false } },
])('reports a change to $state.type', async ({ state, expected }) => {
  const { listener } = await subscribeOnWifi();

  emitNativeState(state);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('ignores a change of signal strength', async () => {
  const { listener } = await subscribeOnWifi();

  emitNativeState({ ...WIFI, details: { strength: 40 } });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a change that happened while the app was suspended', async () => {
  const { listener } = await subscribeOnWifi();
  mockGetCurrentState.mockResolvedValue(OFFLINE);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await setImmediate();

  expect(listener).toHaveBeenLastCalledWith({
    isConnected: false,
    isWifi: false,
  });
});

test('stops reporting after unsubscribing', async () => {
  const { listener, unsubscribe } = await subscribeOnWifi();

  unsubscribe();
  emitNativeState(OFFLINE);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('sends no reachability request', async () => {
  await subscribeOnWifi();

  expect(fetchSpy).not.toHaveBeenCalled();
});

import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import {createNetworkMonitor} from '@bhunadi/mobile/src/services/NetworkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

let listener;

beforeEach(() => {
  listener = jest.fn();
  createNetworkMonitor().addListener(listener);
});

test.each([
  [{isConnected: false}, true],
  [{isConnected: null}, false],
  [{isConnected: true, isInternetReachable: false}, false],
])('reports %j as isOffline %s', (state, isOffline) => {
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenLastCalledWith(isOffline);
});

test('reports the current state on return to the foreground', async () => {
  NetInfo.refresh.mockResolvedValue({isConnected: false});
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  await emitAppState('active');

  expect(listener).toHaveBeenLastCalledWith(true);
});

import NetInfo from '@react-native-community/netinfo';
import { systemNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns off the reachability requests to a third party', () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall ?? [];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as online %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  systemNetwork.addOnlineListener(listener);
  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(isOnline);
});

import { addNetworkStateListener } from 'expo-network';
import { lifecycle } from './lifecycle';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));

test('a change of network is told, and a change of its bandwidth is not', () => {
  const events = [];
  lifecycle.subscribe((event) => events.push(event));
  const [[report]] = addNetworkStateListener.mock.calls;
  const cellular = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
  const portal = { type: 'WIFI', isConnected: true, isInternetReachable: false };
  const none = { type: 'NONE', isConnected: false, isInternetReachable: false };

  [cellular, cellular, cellular].forEach((state) => report(state));
  expect(events.splice(0)).toEqual(['online']);
  [portal, { ...portal, isInternetReachable: true }, none, none].forEach((state) => report(state));
  expect(events).toEqual(['online', 'online', 'offline']);
});

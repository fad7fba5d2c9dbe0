import NetInfo from '@react-native-community/netinfo';
import { createConnectivityService } from '../../../platform/shared/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const connectivity = createConnectivityService('https://preboard.test');
const [[configuration]] = NetInfo.configure.mock.calls;

test('the probe goes to our own server on both platforms', () => {
  expect(configuration).toMatchObject({
    reachabilityUrl: 'https://preboard.test/ping',
    useNativeReachability: false,
  });
});

test.each([
  [204, true],
  [200, false],
])(
  'a probe answered with %i means reachable = %s',
  async (status, expected) => {
    expect(await configuration.reachabilityTest({ status })).toBe(expected);
  },
);

test.each([
  [{ isConnected: false, isInternetReachable: null }, [[false]]],
  [{ isConnected: true, isInternetReachable: false }, [[false]]],
  [{ isConnected: true, isInternetReachable: true }, [[true]]],
  [{ isConnected: true, isInternetReachable: null }, []],
])('state %j is reported as %j', (state, expectedCalls) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(handleState =>
    handleState(state),
  );
  connectivity.subscribe(listener);
  expect(listener.mock.calls).toEqual(expectedCalls);
});

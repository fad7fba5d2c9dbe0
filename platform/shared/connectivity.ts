import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../../src/services/connectivity';

const PROBE_TIMEOUT_MS = 10_000;

export function createConnectivityService(apiUrl: string): ConnectivityService {
  // The default probe calls Google. A Wi-Fi login page answers 200 or a redirect, never 204.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/ping`,
    reachabilityTest: async response => response.status === 204,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    useNativeReachability: false,
  });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        if (isConnected === false) {
          listener(false);
        } else if (typeof isInternetReachable === 'boolean') {
          listener(isInternetReachable);
        }
      }),
  };
}

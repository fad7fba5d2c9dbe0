import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  configure,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../../App';
import { createFakeApi } from '../../../dev/app/fakeApi';
import { FAKE_SESSION_TOKEN } from '../../../dev/app/fakeApiData';
import { sampleAirports } from '../../../dev/sampleData';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { selectAirport } from '../../../src/store/airportStore';
import { resetStores } from './zustandMock';
import { createTestServices } from './testServices';

configure({ asyncUtilTimeout: 20_000 });

type TestContext = ReturnType<typeof createFakeApi> & {
  services: ReturnType<typeof createTestServices>;
};

interface RenderOptions {
  /** The link that launches the app, without the scheme, such as "cart". */
  path?: string;
  /** Null for a fresh install. */
  airportCode?: string | null;
  isSignedIn?: boolean;
  /** Runs before the first render, to change the data, the mocks or the stores. */
  prepare?(context: TestContext): unknown;
}

async function launchApp(services: TestContext['services']) {
  await renderAsync(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Starts the app again on the same device storage. */
export async function relaunchApp(services: TestContext['services']) {
  await screen.unmountAsync();
  await launchApp(services);
}

/** Launches the whole app on the fake API, with empty device storage. */
export async function renderApp({
  path,
  airportCode = 'JFK',
  isSignedIn = false,
  prepare,
}: RenderOptions = {}) {
  resetStores();
  await AsyncStorage.clear();
  selectAirport(
    sampleAirports.find(({ code }) => code === airportCode) ?? null,
  );
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue(path ? `preboard://${path}` : null);

  const { api, controls } = createFakeApi();
  const services = createTestServices(
    api,
    isSignedIn ? FAKE_SESSION_TOKEN : null,
  );
  const context = { api, controls, services };
  await prepare?.(context);

  await launchApp(services);

  return {
    ...context,
    /** Changes both the device's connectivity and the API's reachability. */
    setOffline: (isOffline: boolean) =>
      act(async () => {
        controls.setFaults({ fail: isOffline });
        for (const [listener] of services.connectivity.subscribe.mock.calls) {
          listener(!isOffline);
        }
      }),
  };
}

export function getCurrentRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

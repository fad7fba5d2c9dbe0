import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { FAKE_SESSION_TOKEN } from '../../dev/app/fakeApiData';
import { ApiError, createOfflineError } from '../../src/api/ApiError';
import { enterText, pressButton, pressControl } from './support/interactions';
import {
  getCurrentRouteName,
  relaunchApp,
  renderApp,
} from './support/renderApp';
import { renderWithOrder } from './support/renderWithOrder';

function renderProfile() {
  return renderApp({ path: 'account/profile', isSignedIn: true });
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByText('Your Preboard account');
}

async function readDeviceStorage() {
  return JSON.stringify(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );
}

describe('profile', () => {
  test('saves the name and the phone', async () => {
    const { controls } = await renderProfile();
    await enterText('Name', ' Test Traveler ');
    await enterText('Phone for pickup', '(212) 555-0142');

    await pressButton('Save');

    await waitFor(() => expect(getCurrentRouteName()).not.toBe('Profile'));
    expect(controls.data.user).toMatchObject({
      name: 'Test Traveler',
      phone: '(212) 555-0142',
    });
  });

  test('shows the error of an invalid phone', async () => {
    await renderProfile();
    await enterText('Phone for pickup', '555');
    await pressButton('Save');
    expect(await screen.findByText(/7 to 15 digits/)).toBeOnTheScreen();
  });

  test('keeps the typed text when saving fails', async () => {
    const { setOffline } = await renderProfile();
    await enterText('Name', 'Test Traveler');
    await setOffline(true);

    await pressButton('Save');

    expect(await screen.findByText(/can't reach Preboard/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test Traveler');
  });

  test('asks before discarding unsaved text', async () => {
    await renderProfile();
    await enterText('Name', 'Test Traveler');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(getCurrentRouteName()).toBe('Profile');
  });
});

test('the notification switch saves the setting', async () => {
  const { controls } = await renderApp({ path: 'account', isSignedIn: true });
  await pressControl('switch', /Notifications/);
  await waitFor(() => expect(controls.data.user.pushEnabled).toBe(false));
});

describe('sign-out', () => {
  test('clears the device while offline', async () => {
    const { order, services, setOffline } = await renderWithOrder(
      {},
      { path: 'account' },
    );
    await screen.findByLabelText(/^Track order/);
    expect(await readDeviceStorage()).toContain(order.id);
    await setOffline(true);

    await signOut();

    expect(await readDeviceStorage()).not.toContain(order.id);
    expect(services.secureStorage.deleteToken).toHaveBeenCalled();
    expect(services.receiptFiles.deleteAllFiles).toHaveBeenCalled();
  });

  test('is offered when the account fails to load', async () => {
    const { services } = await renderApp({
      path: 'account',
      isSignedIn: true,
      prepare: ({ api }) =>
        jest
          .spyOn(api.account, 'getAccount')
          .mockRejectedValue(createOfflineError()),
    });
    await screen.findByText('No connection');

    await signOut();

    expect(services.secureStorage.deleteToken).toHaveBeenCalled();
  });

  test('is completed at launch if only the token was removed', async () => {
    const { order, services } = await renderWithOrder({}, { path: 'account' });
    await screen.findByLabelText(/^Track order/);

    services.secureStorage.readToken.mockResolvedValue(null);
    await relaunchApp(services);

    await screen.findByText('Your Preboard account');
    expect(await readDeviceStorage()).not.toContain(order.id);
  });

  test('discards a response that arrives afterwards', async () => {
    let resolveRequest;
    const pendingResponse = new Promise(resolve => (resolveRequest = resolve));
    const { order } = await renderWithOrder(
      {},
      {
        path: 'account',
        prepare: ({ api }) =>
          jest.spyOn(api.orders, 'listOrders').mockReturnValue(pendingResponse),
      },
    );
    await signOut();

    await act(async () =>
      resolveRequest({ orders: [order], nextCursor: null }),
    );

    expect(await readDeviceStorage()).not.toContain(order.id);
  });
});

describe('after an offline sign-out', () => {
  async function signOutOffline() {
    const app = await renderApp({ path: 'account', isSignedIn: true });
    await screen.findByText('Sign out');
    await app.setOffline(true);
    await signOut();
    return {
      ...app,
      revokeSession: jest.spyOn(app.api.auth, 'revokeSession'),
      readPendingToken: app.services.secureStorage.pendingRevocation.readToken,
    };
  }

  test('reconnecting revokes the session and deletes its token', async () => {
    const { readPendingToken, revokeSession, setOffline } =
      await signOutOffline();

    await setOffline(false);

    expect(revokeSession).toHaveBeenCalledWith(FAKE_SESSION_TOKEN);
    expect(await readPendingToken()).toBeNull();
  });

  test('the next launch revokes the session, and starts as a guest', async () => {
    const { api, controls, revokeSession, services } = await signOutOffline();

    controls.setFaults({ fail: false });
    await relaunchApp(services);

    expect(revokeSession).toHaveBeenCalledWith(FAKE_SESSION_TOKEN);
    expect(api.getToken()).toBeNull();
  });

  test.each([
    ['a 401 deletes the token', 'unauthorized', 401, null],
    ['a 500 keeps it for a retry', 'internal_error', 500, FAKE_SESSION_TOKEN],
  ])('%s', async (_name, code, status, expectedToken) => {
    const { readPendingToken, revokeSession, setOffline } =
      await signOutOffline();
    revokeSession.mockRejectedValue(new ApiError(code, 'Refused.', status));

    await setOffline(false);

    expect(revokeSession).toHaveBeenCalledTimes(1);
    expect(await readPendingToken()).toBe(expectedToken);
  });
});

describe('favorites', () => {
  test('the heart saves a restaurant', async () => {
    const { controls } = await renderApp({ isSignedIn: true });
    await pressButton('Add Runway Burger to favorites');
    await screen.findByLabelText('Remove Runway Burger from favorites');
    expect(controls.data.favorites).toMatchObject([{ name: 'Runway Burger' }]);
  });

  test('a failed change is reverted and reported', async () => {
    const { setOffline } = await renderApp({ isSignedIn: true });
    await screen.findByLabelText('Add Runway Burger to favorites');
    await setOffline(true);

    await pressButton('Add Runway Burger to favorites');

    expect(await screen.findByText(/can't reach Preboard/)).toBeOnTheScreen();
    expect(
      await screen.findByLabelText('Add Runway Burger to favorites'),
    ).toBeOnTheScreen();
  });
});

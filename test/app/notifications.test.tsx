import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { pressButton } from './support/interactions';
import { relaunchApp } from './support/renderApp';
import { renderWithOrder } from './support/renderWithOrder';

function findOrderBar(status: string) {
  return screen.findByLabelText(new RegExp(`^Track order.*${status}`));
}

async function renderAccountTab(prepare?) {
  const app = await renderWithOrder({}, { path: 'account', prepare });
  await findOrderBar('Waiting');
  return {
    ...app,
    confirmNotification: jest.spyOn(app.api.orders, 'confirmNotification'),
  };
}

function denyPermission({ services }) {
  services.push.getPermission.mockResolvedValue('denied');
}

beforeEach(() => {
  AppState.currentState = 'active';
});

test('Ready notifies from any screen and is confirmed to the server', async () => {
  const { services, order, publishOrderChange, confirmNotification } =
    await renderAccountTab();

  await publishOrderChange({ status: 'ready' });

  expect(services.push.onReady).toHaveBeenCalledWith(order.id, {
    title: 'Your order from Runway Burger is ready',
    body: expect.stringContaining(order.pickupCode),
  });
  expect(confirmNotification).toHaveBeenCalledWith(order.id, 'ready');
});

test('Ready notifies once, despite a repeated message and a restart', async () => {
  const { services, publishOrderChange } = await renderAccountTab();
  await publishOrderChange({ status: 'ready' });

  await relaunchApp(services);
  await findOrderBar('Ready');
  await publishOrderChange({ status: 'ready' });

  expect(services.push.onReady).toHaveBeenCalledTimes(1);
});

test('the notification setting suppresses it', async () => {
  const { services, publishOrderChange } = await renderAccountTab(
    ({ controls }) => {
      controls.data.user.pushEnabled = false;
    },
  );

  await publishOrderChange({ status: 'ready' });

  await findOrderBar('Ready');
  expect(services.push.onReady).not.toHaveBeenCalled();
});

test('a rejection that happened offline is announced on reconnect', async () => {
  const { services, publishOrderChange, setOffline } = await renderAccountTab();
  await setOffline(true);
  await publishOrderChange({ status: 'rejected', statusReason: 'No buns.' });

  await setOffline(false);

  await waitFor(() =>
    expect(services.push.onRejected).toHaveBeenCalledTimes(1),
  );
  expect(services.push.onRejected.mock.calls[0][1].body).toContain('No buns.');
});

test("the user's own cancellation is not announced", async () => {
  const { services, publishOrderChange } = await renderAccountTab();
  await publishOrderChange({ status: 'cancelled' });
  expect(services.push.onRejected).not.toHaveBeenCalled();
});

test('without permission, an open app shows a flash message', async () => {
  const { publishOrderChange } = await renderAccountTab(denyPermission);
  await publishOrderChange({ status: 'ready' });
  expect(
    await screen.findByText('Your order from Runway Burger is ready'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Show code K7M4PX/)).toBeOnTheScreen();
});

test("on the order's tracking screen, the flash message has no body", async () => {
  const { publishOrderChange } = await renderWithOrder(
    {},
    { prepare: denyPermission },
  );
  await screen.findByLabelText('QR code for pickup');

  await publishOrderChange({ status: 'ready' });

  await screen.findByText('Your order from Runway Burger is ready');
  expect(screen.queryByText(/^Show code/)).toBeNull();
});

test('without permission, a background app sends no confirmation', async () => {
  const { publishOrderChange, confirmNotification } = await renderAccountTab(
    denyPermission,
  );
  AppState.currentState = 'background';

  await publishOrderChange({ status: 'ready' });

  await findOrderBar('Ready');
  expect(confirmNotification).not.toHaveBeenCalled();
});

test('a tap on a notification opens its order', async () => {
  const { services, order } = await renderAccountTab();
  const [tapListener] = services.push.subscribeToTaps.mock.lastCall;

  await act(async () => tapListener(order.id));

  expect(await screen.findByLabelText('QR code for pickup')).toBeOnTheScreen();
});

test('a tap that launched the app opens its order', async () => {
  await renderWithOrder(
    {},
    {
      path: '',
      prepare: ({ services, controls }) =>
        services.push.subscribeToTaps.mockImplementationOnce(listener => {
          listener(controls.data.orders[0].id);
          return () => {};
        }),
    },
  );

  expect(await screen.findByLabelText('QR code for pickup')).toBeOnTheScreen();
});

test('tracking suggests notifications until they are allowed', async () => {
  await renderWithOrder({}, { prepare: denyPermission });
  await pressButton('Enable notifications');
  await waitFor(() =>
    expect(screen.queryByText('Notifications are off')).toBeNull(),
  );
});

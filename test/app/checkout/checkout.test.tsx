import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '../../../core/time';
import { buildFakeOrder } from '../../../dev/app/fakeApiData';
import { ApiError, createOfflineError } from '../../../src/api/ApiError';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { setCartPickupAt, useCartStore } from '../../../src/store/cartStore';
import {
  saveCheckoutAttempt,
  useCheckoutStore,
} from '../../../src/store/checkoutStore';
import { fillCart } from '../support/cart';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const PAY_LABEL = 'Pay $13.07';
const STORED_KEY = 'stored-key';
const SLOT_FULL_ERROR = new ApiError('slot_full', 'That time is full.', 409);
const SAVED_CARD = {
  id: 'saved-card',
  type: 'card',
  label: 'Visa',
  last4: '4242',
};

function renderCheckout(prepare?) {
  return renderApp({
    path: 'checkout',
    isSignedIn: true,
    prepare(context) {
      fillCart();
      jest.spyOn(context.api.orders, 'createOrder');
      context.services.payments.requestApproval.mockResolvedValue({
        state: 'approved',
        token: 'test-approve',
      });
      return prepare?.(context);
    },
  });
}

/** Launches the app with a payment that was sent `ageMs` ago and has `outcome` on the server. */
function renderAfterRestart(outcome, ageMs = 0) {
  return renderCheckout(({ api, controls: { data } }) => {
    jest.spyOn(api.orders, 'getCheckoutOutcome').mockResolvedValue(outcome);
    return saveCheckoutAttempt({
      idempotencyKey: STORED_KEY,
      userId: data.user.id,
      sentAt: data.now - ageMs,
    });
  });
}

function addSavedCard({ controls }) {
  controls.data.savedMethods = [SAVED_CARD];
}

function findEnabledPayButton() {
  return screen.findByRole('button', { name: PAY_LABEL, disabled: false });
}

async function pressPay() {
  fireEvent.press(await findEnabledPayButton());
}

function waitForTracking() {
  return screen.findByLabelText(/^Pickup code/);
}

describe('paying', () => {
  test('approval is requested for the total, with the choice to save', async () => {
    const { services } = await renderCheckout();
    await pressControl('checkbox', /Save my card/);
    await pressPay();
    await waitForTracking();
    expect(services.payments.requestApproval).toHaveBeenCalledWith(
      { type: 'card', amountCents: 1307, saveMethod: true },
      expect.anything(),
    );
  });

  test('a saved card is preselected and needs no approval', async () => {
    const { api, services } = await renderCheckout(addSavedCard);
    await pressPay();
    await waitForTracking();
    expect(api.orders.createOrder.mock.calls[0][0].payment.token).toBe(
      SAVED_CARD.id,
    );
    expect(services.payments.requestApproval).not.toHaveBeenCalled();
  });

  test('the tabs keep their state', async () => {
    await renderCheckout(addSavedCard);
    await findEnabledPayButton();
    act(() =>
      navigationRef.navigate('Tabs', { screen: 'Offers' }, { pop: true }),
    );
    act(() => navigationRef.navigate('Checkout'));
    const [tabsRoute] = navigationRef.getRootState().routes;

    await pressPay();
    await waitForTracking();

    expect(navigationRef.getRootState().routes[0].state).toEqual(
      tabsRoute.state,
    );
  });

  test('two taps in one frame send one order', async () => {
    const { api } = await renderCheckout(addSavedCard);
    const payButton = await findEnabledPayButton();
    act(() => {
      fireEvent.press(payButton);
      fireEvent.press(payButton);
    });
    await waitForTracking();
    expect(api.orders.createOrder).toHaveBeenCalledTimes(1);
  });

  test('a decline shows its reason and keeps the cart', async () => {
    await renderCheckout(({ services }) =>
      services.payments.requestApproval.mockResolvedValue({
        state: 'approved',
        token: 'test-decline',
      }),
    );
    await pressPay();
    expect(await screen.findByText('Your card was declined.')).toBeVisible();
    expect(useCartStore.getState().lines).toHaveLength(1);
  });

  test('a closed restaurant says when it will confirm', async () => {
    await renderCheckout(({ controls }) => {
      controls.data.now = Date.parse('2027-01-11T23:00:00-05:00');
      fillCart('First Flight Diner', ['Buttermilk Pancakes']);
      setCartPickupAt('2027-01-12T10:30:00.000Z');
    });
    expect(
      await screen.findByText(/confirm your order by Tue, Jan 12, 5:10 AM EST/),
    ).toBeVisible();
  });

  test('an offer that fits the cart is applied in one tap', async () => {
    await renderCheckout();
    await pressButton('Use WELCOME10');
    expect(
      await screen.findByRole('button', { name: 'Pay $11.76' }),
    ).toBeEnabled();
    expect(screen.getByText('WELCOME10 applied')).toBeVisible();
  });

  test('Pay is disabled while offline', async () => {
    const { setOffline } = await renderCheckout();
    await findEnabledPayButton();
    await setOffline(true);
    expect(screen.getByRole('button', { name: PAY_LABEL })).toBeDisabled();
  });

  test.each([
    ['a network failure', createOfflineError(), 1],
    ['a 500', new ApiError('internal_error', 'Failed.', 500), 1],
    ['a full slot', SLOT_FULL_ERROR, 1],
    ['a 422', new ApiError('coupon_reserved', 'Reserved.', 422), 1],
    ['a decline', new ApiError('payment_declined', 'Declined.', 402), 2],
  ])(
    'the key changes only after a stored failure: %s',
    async (_name, error, expectedKeyCount) => {
      const { api } = await renderCheckout(addSavedCard);
      api.orders.createOrder.mockRejectedValueOnce(error);
      await pressPay();
      await pressPay();
      await waitForTracking();
      const keys = api.orders.createOrder.mock.calls.map(([, key]) => key);
      expect(keys).toHaveLength(2);
      expect(new Set(keys).size).toBe(expectedKeyCount);
    },
  );

  test('an order that a duplicate places after a refusal is opened', async () => {
    const { api } = await renderCheckout(addSavedCard);
    api.orders.createOrder.mockRejectedValueOnce(SLOT_FULL_ERROR);
    await pressPay();
    await screen.findByText(SLOT_FULL_ERROR.message);
    await api.orders.createOrder(...api.orders.createOrder.mock.calls[0]);
    expect(await waitForTracking()).toBeOnTheScreen();
  });

  test.each([
    ['undetermined', 1],
    ['denied', 0],
  ])(
    'with notifications %s, an order requests permission %i times',
    async (permission, expectedCount) => {
      const { services } = await renderCheckout(context =>
        context.services.push.getPermission.mockResolvedValue(permission),
      );
      await pressPay();
      await waitForTracking();
      expect(services.push.requestPermission).toHaveBeenCalledTimes(
        expectedCount,
      );
    },
  );
});

describe('after a restart during a payment', () => {
  test('Pay is not offered while the payment is pending', async () => {
    await renderAfterRestart({ state: 'pending' });
    expect(await screen.findByText('Checking your payment')).toBeVisible();
    expect(screen.queryByRole('button', { name: PAY_LABEL })).toBeNull();
  });

  test('a failed payment shows its reason', async () => {
    const error = { code: 'payment_abandoned', message: 'It timed out.' };
    await renderAfterRestart({ state: 'failed', error });
    expect(await screen.findByText(error.message)).toBeOnTheScreen();
  });

  test('a payment that was not received is retried with the stored key', async () => {
    const { api } = await renderAfterRestart({ state: 'not_received' });
    await pressPay();
    await waitForTracking();
    expect(api.orders.createOrder.mock.calls[0][1]).toBe(STORED_KEY);
  });

  test('an attempt that expires leaves its key to the next payment', async () => {
    const { api } = await renderAfterRestart(
      { state: 'not_received' },
      HOUR_MS,
    );
    await waitFor(() => expect(useCheckoutStore.getState().attempt).toBeNull());
    await pressPay();
    await waitForTracking();
    expect(api.orders.createOrder.mock.calls[0][1]).toBe(STORED_KEY);
  });

  test('a cart that differs from the placed order is kept', async () => {
    const order = buildFakeOrder({ lines: [] });
    await renderAfterRestart({ state: 'placed', order });
    await waitFor(() => expect(useCheckoutStore.getState().attempt).toBeNull());
    expect(useCartStore.getState().lines).toHaveLength(1);
  });

  test("another user's key is not used", async () => {
    const { api } = await renderCheckout(({ controls }) =>
      saveCheckoutAttempt({
        idempotencyKey: STORED_KEY,
        userId: 'other-user',
        sentAt: controls.data.now,
      }),
    );
    await pressPay();
    await waitForTracking();
    expect(api.orders.createOrder.mock.calls[0][1]).not.toBe(STORED_KEY);
  });
});

describe('saved payment methods', () => {
  async function removeSavedCard() {
    // pressButton would await the handler, which resolves only after the dialog closes.
    fireEvent.press(await screen.findByLabelText('Remove Visa ending in 4242'));
    await pressButton('Remove');
  }

  function renderPaymentMethods() {
    return renderApp({
      path: 'account/payment-methods',
      isSignedIn: true,
      prepare: addSavedCard,
    });
  }

  test('removing the last method shows the empty state', async () => {
    await renderPaymentMethods();
    await removeSavedCard();
    expect(await screen.findByText('No saved payment methods')).toBeVisible();
  });

  test('a failed removal is shown and keeps the method', async () => {
    const { api } = await renderPaymentMethods();
    jest
      .spyOn(api.payments, 'removePaymentMethod')
      .mockRejectedValue(
        new ApiError('internal_error', 'Removal failed.', 500),
      );
    await removeSavedCard();
    expect(await screen.findByText('Removal failed.')).toBeOnTheScreen();
    expect(screen.getByText('Ending in 4242')).toBeVisible();
  });
});

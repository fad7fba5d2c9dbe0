import { act, screen } from '@testing-library/react-native';
import { buildFakeOrder } from '../../dev/app/fakeApiData';
import { clearCart, useCartStore } from '../../src/store/cartStore';
import { fillCart } from './support/cart';
import { pressButton } from './support/interactions';
import { updateClassicBurger } from './support/menuData';
import {
  getCurrentRouteName,
  relaunchApp,
  renderApp,
} from './support/renderApp';
import { renderWithOrder, TRACKING_PATH } from './support/renderWithOrder';

const COLLECTED = { status: 'collected' } as const;
const RECEIPT_PATH = `${TRACKING_PATH}/receipt`;

function listCartItemNames() {
  return useCartStore.getState().lines.map(line => line.name);
}

describe('Orders', () => {
  test('shows the empty state', async () => {
    await renderApp({ path: 'orders', isSignedIn: true });
    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  });

  test('moves an order from Active to Past when it is collected', async () => {
    const { publishOrderChange } = await renderWithOrder(
      {},
      { path: 'orders' },
    );
    await screen.findByText('Active');

    await publishOrderChange(COLLECTED);

    expect(await screen.findByText('Past')).toBeOnTheScreen();
    expect(screen.queryByText('Active')).toBeNull();
  });

  test('shows an order left Ready for four hours as not collected', async () => {
    await renderWithOrder(
      { status: 'ready', pickupAt: '2027-01-11T12:55:00Z' },
      { path: 'orders' },
    );
    expect(await screen.findByText('Not collected')).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    await renderWithOrder(
      { status: 'rejected' },
      {
        path: 'orders',
        prepare({ controls }) {
          for (let index = 0; index < 20; index++) {
            controls.data.orders.unshift(
              buildFakeOrder({ ...COLLECTED, id: `order-${index}` }),
            );
          }
        },
      },
    );

    expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  });
});

describe('Receipt', () => {
  test('shows the note, the discount and a refund', async () => {
    await renderWithOrder(
      {
        status: 'cancelled',
        note: 'No onions',
        couponCode: 'WELCOME10',
        discountCents: 120,
        totalCents: 1176,
        payment: {
          type: 'paypal',
          label: 'PayPal',
          last4: null,
          state: 'refunded',
        },
      },
      { path: RECEIPT_PATH },
    );
    expect(await screen.findByText('No onions')).toBeOnTheScreen();
    expect(screen.getByText('-$1.20')).toBeOnTheScreen();
    expect(screen.getByText(/\$11.76 was refunded/)).toBeOnTheScreen();
  });

  test('shares the PDF that it downloaded', async () => {
    const { services } = await renderWithOrder(COLLECTED, {
      path: RECEIPT_PATH,
    });
    await pressButton(/PDF receipt/);
    await pressButton('Share PDF');

    const [fileName] = services.receiptFiles.downloadFile.mock.lastCall;
    expect(services.receiptFiles.shareFile).toHaveBeenCalledWith(fileName);
  });

  test('opens a saved PDF offline', async () => {
    const { services, setOffline } = await renderWithOrder(COLLECTED, {
      path: RECEIPT_PATH,
    });
    await screen.findByText('PDF receipt');
    services.receiptFiles.hasFile.mockResolvedValue(true);
    await setOffline(true);

    await pressButton(/PDF receipt/);

    expect(await screen.findByTestId('receipt-viewer')).toBeOnTheScreen();
    expect(services.receiptFiles.downloadFile).not.toHaveBeenCalled();
  });
});

describe('Reorder', () => {
  test("asks before replacing another restaurant's cart", async () => {
    await renderWithOrder(COLLECTED, {
      path: RECEIPT_PATH,
      prepare: () => fillCart('Red-Eye Noodles', ['Pork Dumplings']),
    });
    await pressButton(/^Reorder/);
    await pressButton('Keep my cart');
    expect(listCartItemNames()).toEqual(['Pork Dumplings']);
  });

  test('works offline after a restart, from the stored menu', async () => {
    const { services, setOffline } = await renderWithOrder(COLLECTED, {
      path: RECEIPT_PATH,
    });
    await pressButton(/^Reorder/);
    await screen.findByText('Your cart');
    await act(async () => clearCart());
    await relaunchApp(services);
    await setOffline(true);

    await pressButton(/^Reorder/);

    await screen.findByText('Your cart');
    expect(listCartItemNames()).toContain('Classic Burger');
  });

  test('leaves the cart alone when nothing is available', async () => {
    await renderWithOrder(COLLECTED, {
      path: RECEIPT_PATH,
      prepare({ controls }) {
        fillCart('Red-Eye Noodles', ['Pork Dumplings']);
        updateClassicBurger(controls, { soldOut: true });
      },
    });
    await pressButton(/^Reorder/);

    expect(
      await screen.findByText('Classic Burger is sold out.'),
    ).toBeOnTheScreen();
    expect(listCartItemNames()).toEqual(['Pork Dumplings']);
  });

  test('Order again stops at the Cart when a price has changed', async () => {
    await renderWithOrder(COLLECTED, {
      path: '',
      prepare: ({ controls }) =>
        updateClassicBurger(controls, { priceCents: 1400 }),
    });
    await pressButton(/^Order again/);

    expect(
      await screen.findByText(/Prices have changed since/),
    ).toBeOnTheScreen();
    expect(getCurrentRouteName()).toBe('Cart');
  });

  test('Order again omits an order while an identical one is active', async () => {
    await renderWithOrder(COLLECTED, {
      path: '',
      prepare({ controls }) {
        const [line] = controls.data.orders[0].lines;
        controls.data.orders.push(
          buildFakeOrder({ id: 'active' }),
          buildFakeOrder({
            ...COLLECTED,
            id: 'double',
            lines: [{ ...line, quantity: 2 }],
          }),
        );
      },
    });
    await screen.findByLabelText(/^Track order/);
    expect(await screen.findByLabelText(/^Order again/)).toHaveTextContent(
      /2 × Classic Burger/,
    );
  });

  test('Order again asks before replacing other items from the same restaurant', async () => {
    await renderWithOrder(COLLECTED, {
      path: '',
      prepare: () => fillCart('Runway Burger', ['Hot Dog']),
    });
    await pressButton(/^Order again/);
    await pressButton('Keep my cart');
    expect(listCartItemNames()).toEqual(['Hot Dog']);
  });
});

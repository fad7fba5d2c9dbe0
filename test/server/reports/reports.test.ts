import Papa from 'papaparse';
import { copyOrder } from '../../support/copyOrder';
import {
  createSignedInStaff,
  createSignedInUser,
  insertCoupon,
  insertMenuItem,
  insertRestaurant,
} from '../../support/fixtures';
import {
  placeOrder,
  setOrderStatus,
  submitOrder,
  submitOrderStatus,
} from '../../support/orders';
import { DEFAULT_TEST_TIME, startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const DEFAULT_RANGE = { from: '2027-01-11', to: '2027-01-12' };

let server, item, manager, traveler;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  await server.setTime(DEFAULT_TEST_TIME);
  const restaurant = await insertRestaurant(server);
  item = await insertMenuItem(server, restaurant.id);
  manager = await createSignedInStaff(server, 'manager', restaurant.id);
  traveler = await createSignedInUser(server);
});

async function getReport(path, params = {}) {
  const query = new URLSearchParams({ ...DEFAULT_RANGE, ...params });
  return (
    await manager.get(
      `/partner/restaurants/${item.restaurantId}/${path}?${query}`,
    )
  ).body;
}

async function listCsvRows() {
  const csv = (await getReport('reports/payments.csv')).toString();
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

async function placeAcceptedOrder(overrides = {}) {
  return setOrderStatus(
    manager,
    await placeOrder(traveler, item, overrides),
    'accepted',
  );
}

function waitForRefund(order) {
  return waitUntil(
    async () =>
      (await manager.get(`/partner/orders/${order.id}`)).body.payment.state ===
      'refunded',
  );
}

async function refundOrder(order, reason = 'Out of stock') {
  await setOrderStatus(manager, order, 'cancelled', reason);
  await waitForRefund(order);
}

describe('daily figures', () => {
  test('they total accepted orders, and leave out orders that were never charged', async () => {
    const coupon = await insertCoupon(server);
    await placeAcceptedOrder();
    await placeAcceptedOrder({
      couponCode: coupon.code,
      expectedTotalCents: 1176,
    });
    await placeOrder(traveler, item);
    await setOrderStatus(
      manager,
      await placeOrder(traveler, item),
      'rejected',
      'Busy',
    );

    expect((await getReport('reports/sales')).totals).toMatchObject({
      orderCount: 2,
      subtotalCents: 2400,
      discountCents: 120,
      taxCents: 203,
      refundCents: 0,
      netCents: 2483,
    });
  });

  test.each([
    ['in winter', '2027-01-12T04:30:00Z', '2027-01-11'],
    ['as daylight saving starts', '2027-03-15T04:30:00Z', '2027-03-15'],
  ])(
    'a sale near midnight %s counts on the airport date',
    async (_season, time, expectedDate) => {
      await server.setTime(time);
      await placeAcceptedOrder();

      const { days } = await getReport('reports/sales', { to: '2027-03-31' });

      expect(days.filter(day => day.orderCount > 0)).toMatchObject([
        { date: expectedDate },
      ]);
    },
  );

  test('a refund counts on its own day, and leaves the day of the sale unchanged', async () => {
    const order = await placeAcceptedOrder();
    await server.setTime('2027-01-12T17:00:00Z');
    await refundOrder(order);

    expect((await getReport('reports/sales')).days).toMatchObject([
      { orderCount: 1, refundCents: 0, netCents: 1307 },
      {
        orderCount: 0,
        refundCents: 1307,
        refundedTaxCents: 107,
        netCents: -1307,
      },
    ]);
  });

  test('a charge that lands after the cancellation offsets its refund', async () => {
    const order = await placeOrder(traveler, item);
    const { capturePayment } = server.paymentProcessor;
    jest
      .spyOn(server.paymentProcessor, 'capturePayment')
      .mockImplementationOnce(async request => {
        await setOrderStatus(manager, order, 'cancelled', 'Out of stock');
        return capturePayment(request);
      });
    await submitOrderStatus(manager, order, 'accepted');
    await waitForRefund(order);

    expect((await getReport('reports/sales')).totals).toMatchObject({
      refundCents: 1307,
      netCents: 0,
    });
  });

  test('they give the time to accept and the time to ready', async () => {
    const order = await placeOrder(traveler, item);
    await server.setTime('2027-01-11T17:02:00Z');
    await setOrderStatus(manager, order, 'accepted');
    await server.setTime('2027-01-11T17:11:00Z');
    const { statusHistory } = await setOrderStatus(manager, order, 'ready');
    const [, acceptedAt, , readyAt] = statusHistory.map(({ at }) =>
      Date.parse(at),
    );

    const { totals } = await getReport('reports/sales');

    expect(Math.round(totals.averageAcceptSeconds / 60)).toBe(2);
    expect(totals.averageReadySeconds).toBeCloseTo(
      (readyAt - acceptedAt) / 1000,
      -1,
    );
  });

  test.each([
    [{ to: '2027-04-13' }, 'at most 92 days'],
    [{ to: '2027-01-10' }, 'cannot be after'],
    [{ to: '2027-02-30' }, 'a complete date'],
  ])('the range %j is refused', async (params, expectedMessage) => {
    expect((await getReport('reports/sales', params)).message).toContain(
      expectedMessage,
    );
  });
});

describe('payments CSV', () => {
  test("its total equals the daily figures and the processor's ledger", async () => {
    const orders = [
      await placeAcceptedOrder(),
      await placeAcceptedOrder(),
      await placeAcceptedOrder(),
    ];
    orders.push(await placeOrder(traveler, item));
    await refundOrder(orders[0]);
    const ledgerCents = server.paymentProcessor
      .listLedger()
      .filter(
        ({ orderId, state }) =>
          state === 'captured' && orders.some(({ id }) => id === orderId),
      )
      .reduce((sum, entry) => sum + entry.amountCents, 0);

    const csvCents = (await listCsvRows()).reduce(
      (sum, row) => sum + Math.round(row.Total * 100),
      0,
    );

    expect(ledgerCents).toBe(2614);
    expect(csvCents).toBe(ledgerCents);
    expect((await getReport('reports/sales')).totals.netCents).toBe(
      ledgerCents,
    );
  });

  test('a file of several batches lists each order once', async () => {
    const minuteOffsets = Array.from({ length: 1199 }, (_, index) => index + 1);
    await copyOrder(server, (await placeAcceptedOrder()).id, minuteOffsets);

    const orderIds = (await listCsvRows()).map(row => row['Order ID']);

    expect(orderIds).toHaveLength(1200);
    expect(new Set(orderIds).size).toBe(1200);
  });

  test('it lists an order with a zero total, without a method', async () => {
    const coupon = await insertCoupon(server, { value: 100 });
    await placeAcceptedOrder({
      couponCode: coupon.code,
      expectedTotalCents: 0,
    });

    expect(await listCsvRows()).toMatchObject([
      { Total: '0.00', Coupon: coupon.code, Method: '' },
    ]);
  });

  test('it is in airport time', async () => {
    await server.setTime('2027-01-12T04:30:00Z');
    await placeAcceptedOrder();

    expect(await listCsvRows()).toMatchObject([
      { Date: '2027-01-11', Time: expect.stringMatching(/^23:30/) },
    ]);
  });

  test('its text cannot run as a formula', async () => {
    await refundOrder(await placeAcceptedOrder(), '=1+1');

    expect((await listCsvRows())[1]).toMatchObject({
      Total: '-13.07',
      'Refund reason': "'=1+1",
    });
  });
});

describe('order history', () => {
  async function searchOrderIds(params = {}) {
    return (await getReport('orders', params)).orders.map(order => order.id);
  }

  test("it leaves out declined checkouts and other restaurants' orders", async () => {
    const order = await placeOrder(traveler, item);
    await submitOrder(traveler, item, {
      payment: { type: 'card', token: 'test-decline' },
    });
    const otherItem = await insertMenuItem(
      server,
      (
        await insertRestaurant(server)
      ).id,
    );
    const otherOrder = await placeOrder(traveler, otherItem);

    expect(await searchOrderIds()).toEqual([order.id]);
    expect(await searchOrderIds({ query: otherOrder.id })).toEqual([]);
  });

  test.each([
    ['pickup code', order => order.pickupCode.toLowerCase()],
    ['id', order => order.id],
    ['name without accents', () => 'alvarez JOSE'],
    ['phone without separators', () => '2125550142'],
  ])('it finds an order by its %s', async (_field, getQuery) => {
    await placeOrder(traveler, item);
    await traveler.patch('/account', {
      name: 'José Álvarez',
      phone: '(212) 555-0142',
    });
    const order = await placeOrder(traveler, item);

    expect(await searchOrderIds({ query: getQuery(order) })).toEqual([
      order.id,
    ]);
  });

  test('it filters by status', async () => {
    await placeOrder(traveler, item);
    const acceptedOrder = await placeAcceptedOrder();

    expect(await searchOrderIds({ status: 'accepted' })).toEqual([
      acceptedOrder.id,
    ]);
  });

  test('pages of simultaneous orders hold each order once', async () => {
    await copyOrder(server, (await placeAcceptedOrder()).id, Array(59).fill(0));

    const firstPage = await getReport('orders');
    const lastPage = await getReport('orders', {
      cursor: firstPage.nextCursor,
    });

    const orderIds = [...firstPage.orders, ...lastPage.orders].map(
      order => order.id,
    );
    expect([
      orderIds.length,
      new Set(orderIds).size,
      lastPage.nextCursor,
    ]).toEqual([60, 60, null]);
  });
});

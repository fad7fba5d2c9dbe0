import { buildDailyHours } from '../../support/fixtures';
import {
  buildScheduledPickup,
  placeOrder,
  setOrderStatus,
  submitOrder,
  submitOrderStatus,
} from '../../support/orders';
import { runConcurrently } from '../../support/runConcurrently';
import {
  advanceMinutes,
  crew,
  expectError,
  fetchOrder,
  item,
  listLedgerStates,
  listMailSubjects,
  manager,
  openRestaurant,
  server,
  setUpOrderTests,
  traveler,
  waitForDueJobs,
  waitForPaymentState,
} from './orderTestContext';

setUpOrderTests();

async function missOrders(orderCount) {
  await runConcurrently(orderCount, () => placeOrder(traveler, item));
  await advanceMinutes(10.1);
  await waitForDueJobs();
}

describe('the acceptance deadline', () => {
  test('an order is still placed after nine minutes', async () => {
    const order = await placeOrder(traveler, item);
    await advanceMinutes(9);
    await waitForDueJobs();

    expect((await fetchOrder(order)).status).toBe('placed');
  });

  test('an order is rejected after ten minutes, and its hold released', async () => {
    const order = await placeOrder(traveler, item);
    await advanceMinutes(10);

    expect((await waitForPaymentState(order, 'voided')).status).toBe(
      'rejected',
    );
    expect(await listLedgerStates()).toEqual(['voided']);
  });

  test('an accepted order is left alone', async () => {
    const order = await setOrderStatus(
      crew,
      await placeOrder(traveler, item),
      'accepted',
    );
    await advanceMinutes(11);
    await waitForDueJobs();

    expect(await fetchOrder(order)).toEqual(order);
  });

  test('an acceptance after the deadline is refused, even ahead of the job', async () => {
    const order = await placeOrder(traveler, item);
    jest
      .spyOn(server.clock, 'now')
      .mockReturnValue(Date.parse(order.acceptDeadlineAt));

    expectError(
      await submitOrderStatus(crew, order, 'accepted'),
      409,
      'order_closed',
    );
    expect(await listLedgerStates()).toEqual(['voided']);
  });

  test("a job that runs ahead of the server's clock is scheduled again", async () => {
    const order = await placeOrder(traveler, item);
    await server.db
      .updateTable('pgboss.job')
      .set({ startAfter: new Date(0) })
      .where('data', '@>', { orderId: order.id })
      .execute();
    await waitForDueJobs();
    await advanceMinutes(10);

    expect((await waitForPaymentState(order, 'voided')).status).toBe(
      'rejected',
    );
  });

  test('for an order placed while closed, the ten minutes start at opening', async () => {
    await openRestaurant({ hours: buildDailyHours('05:00', '11:00') });
    const order = await placeOrder(
      traveler,
      item,
      buildScheduledPickup('2027-01-12T10:30:00Z'),
    );

    await server.setTime('2027-01-12T10:09:00Z');
    await waitForDueJobs();
    expect((await fetchOrder(order)).status).toBe('placed');

    await advanceMinutes(1);
    expect((await waitForPaymentState(order, 'voided')).status).toBe(
      'rejected',
    );
  });
});

describe('missed orders', () => {
  test('three in a row pause the restaurant', async () => {
    await missOrders(3);

    expectError(await submitOrder(traveler, item), 409, 'not_taking_orders');
  });

  test('the manager gets one mail about the pause, and crew none', async () => {
    await missOrders(6);

    expect(listMailSubjects(manager)).toEqual([
      'Orders are paused at Test Kitchen',
    ]);
    expect(listMailSubjects(crew)).toEqual([]);
  });

  test('an answered order restarts the count', async () => {
    await missOrders(2);
    await setOrderStatus(crew, await placeOrder(traveler, item), 'rejected');
    await missOrders(2);

    expect((await submitOrder(traveler, item)).status).toBe(200);
  });
});

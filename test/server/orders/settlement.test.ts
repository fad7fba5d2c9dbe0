import {
  placeOrder,
  setOrderStatus,
  submitCancellation,
  submitOrder,
  submitOrderStatus,
} from '../../support/orders';
import { runConcurrently } from '../../support/runConcurrently';
import { waitUntil } from '../../support/waitUntil';
import {
  advanceMinutes,
  countOutcomes,
  crew,
  expectError,
  fetchBoardOrders,
  fetchOrder,
  interceptProcessor,
  item,
  listLedgerStates,
  manager,
  REFUSED_RESULT,
  setUpOrderTests,
  traveler,
  UNKNOWN_RESULT,
  waitForDueJobs,
  waitForPaymentState,
} from './orderTestContext';

// Interruptions are logged as errors.
setUpOrderTests({ logLevel: 'silent' });

const KEY = 'checkout-1';

// An exception skips the code that saves the result and releases the lease, as a crash does.
const simulateCrash = () => Promise.reject(new Error('Simulated crash'));
const INTERRUPTIONS = [
  ['a timeout before the work', async () => UNKNOWN_RESULT],
  [
    'a timeout after the work',
    callOriginal => callOriginal().then(() => UNKNOWN_RESULT),
  ],
  ['a crash before the work', simulateCrash],
  [
    'a crash after the work',
    callOriginal => callOriginal().then(simulateCrash),
  ],
] as const;

/** Interrupts `methodName` during `sendRequest`, then lets the lease expire. */
async function interruptRequest(methodName, interrupt, sendRequest) {
  const spy = interceptProcessor(methodName, interrupt);
  await sendRequest();
  spy.mockRestore();
  await advanceMinutes(0.6);
}

function waitForCheckoutState(state) {
  return waitUntil(async () => {
    const { body } = await traveler.get(`/checkouts/${KEY}`);
    return body.state === state && body;
  });
}

describe.each(INTERRUPTIONS)('after %s', (_name, interrupt) => {
  test('a checkout ends with one order and one hold', async () => {
    await interruptRequest('authorizePayment', interrupt, () =>
      submitOrder(traveler, item, {}, KEY),
    );
    await waitForCheckoutState('placed');

    expect(await listLedgerStates()).toEqual(['authorized']);
  });

  test('an acceptance reaches the requested status with one charge', async () => {
    const order = await placeOrder(traveler, item);
    await interruptRequest('capturePayment', interrupt, () =>
      submitOrderStatus(crew, order, 'preparing'),
    );

    expect((await waitForPaymentState(order, 'captured')).status).toBe(
      'preparing',
    );
    expect(await listLedgerStates()).toEqual(['captured']);
  });

  test('a cancellation releases the hold', async () => {
    const order = await placeOrder(traveler, item);
    await interruptRequest('voidPayment', interrupt, () =>
      submitCancellation(traveler, order),
    );
    await waitForPaymentState(order, 'voided');

    expect(await listLedgerStates()).toEqual(['voided']);
  });

  test('a refund goes through', async () => {
    const order = await setOrderStatus(
      crew,
      await placeOrder(traveler, item),
      'accepted',
    );
    await interruptRequest('refundPayment', interrupt, () =>
      submitOrderStatus(manager, order, 'cancelled', 'The grill broke'),
    );
    await waitForPaymentState(order, 'refunded');

    expect(await listLedgerStates()).toEqual(['refunded']);
  });
});

describe('an authorization with no known result', () => {
  test('is reported as pending, and its order stays hidden', async () => {
    interceptProcessor('lookUpPayment', async () => UNKNOWN_RESULT);
    const payment = { type: 'card', token: 'test-timeout' };

    expectError(
      await submitOrder(traveler, item, { payment }, KEY),
      409,
      'payment_pending',
    );
    expect((await traveler.get(`/checkouts/${KEY}`)).body).toEqual({
      state: 'pending',
    });
    expect((await traveler.get('/orders')).body.orders).toEqual([]);
    expect(await fetchBoardOrders()).toEqual([]);
  });

  test('is looked up, not sent again, when the processor has it', async () => {
    const authorize = interceptProcessor('authorizePayment', callOriginal =>
      callOriginal().then(() => UNKNOWN_RESULT),
    );
    await submitOrder(traveler, item, {}, KEY);
    await waitForCheckoutState('placed');

    expect(authorize).toHaveBeenCalledTimes(1);
  });

  test('is released by a job when the server crashed and the traveler never returns', async () => {
    interceptProcessor('authorizePayment', callOriginal =>
      callOriginal().then(simulateCrash),
    );
    await submitOrder(traveler, item);
    await advanceMinutes(11);
    await waitForDueJobs();

    expect(await listLedgerStates()).toEqual(['voided']);
  });

  test('is released when it lands after the checkout was abandoned', async () => {
    let deliverAuthorization;
    interceptProcessor('authorizePayment', async callOriginal => {
      deliverAuthorization = callOriginal;
      return UNKNOWN_RESULT;
    });
    await submitOrder(traveler, item, {}, KEY);
    await advanceMinutes(2);
    const { error } = await waitForCheckoutState('failed');
    await waitForDueJobs();

    await deliverAuthorization();
    await advanceMinutes(1);
    await waitUntil(async () => (await listLedgerStates()).includes('voided'));

    expect(error.code).toBe('payment_abandoned');
  });
});

describe('a capture', () => {
  let order;
  beforeEach(async () => {
    order = await placeOrder(traveler, item);
  });

  test('with no known result leaves the order placed', async () => {
    interceptProcessor('capturePayment', async () => UNKNOWN_RESULT);

    expectError(
      await submitOrderStatus(crew, order, 'accepted'),
      409,
      'payment_pending',
    );
    expect((await fetchOrder(order)).status).toBe('placed');
  });

  test('that stays unknown past the deadline rejects the order', async () => {
    interceptProcessor('capturePayment', async () => UNKNOWN_RESULT);
    await submitOrderStatus(crew, order, 'accepted');
    await advanceMinutes(12);

    expect((await waitForPaymentState(order, 'voided')).status).toBe(
      'rejected',
    );
  });

  test('that is refused rejects the order and releases the hold', async () => {
    interceptProcessor('capturePayment', async () => REFUSED_RESULT);

    expectError(
      await submitOrderStatus(crew, order, 'accepted'),
      409,
      'order_closed',
    );
    expect((await waitForPaymentState(order, 'voided')).status).toBe(
      'rejected',
    );
  });

  test('that succeeds after the traveler cancelled is refunded', async () => {
    let cancellation;
    interceptProcessor('capturePayment', async callOriginal => {
      cancellation = submitCancellation(traveler, order);
      await waitUntil(
        async () => (await fetchOrder(order)).status === 'cancelled',
      );
      return callOriginal();
    });

    expectError(
      await submitOrderStatus(crew, order, 'accepted'),
      409,
      'order_closed',
    );
    expect((await cancellation).status).toBe(200);
    expect((await waitForPaymentState(order, 'refunded')).status).toBe(
      'cancelled',
    );
  });

  test('whose lease expired cannot overwrite what the next attempt saved', async () => {
    interceptProcessor('capturePayment', async callOriginal => {
      const result = await callOriginal();
      await advanceMinutes(1);
      await waitForPaymentState(order, 'captured');
      return result;
    });

    await submitOrderStatus(crew, order, 'accepted');
    await waitForDueJobs();

    expect(await listLedgerStates()).toEqual(['captured']);
  });
});

test('checkouts waiting on the processor hold no database connection', async () => {
  const checkoutCount = 30;
  let waitingCount = 0;
  interceptProcessor('authorizePayment', async callOriginal => {
    waitingCount++;
    await waitUntil(() => waitingCount === checkoutCount);
    return callOriginal();
  });

  const responses = await runConcurrently(checkoutCount, () =>
    submitOrder(traveler, item),
  );

  expect(countOutcomes(responses)).toEqual({ placed: checkoutCount });
});

import { createSignedInStaff } from '../../support/fixtures';
import { placeOrder, setOrderStatus } from '../../support/orders';
import { waitUntil } from '../../support/waitUntil';
import {
  crew,
  expectError,
  fetchOrder,
  interceptProcessor,
  item,
  manager,
  REFUSED_RESULT,
  server,
  setUpOrderTests,
  traveler,
  UNKNOWN_RESULT,
  waitForPaymentState,
} from './orderTestContext';

setUpOrderTests();

let operator, order;
beforeEach(async () => {
  operator = await createSignedInStaff(server, 'operator');
  order = await setOrderStatus(
    crew,
    await placeOrder(traveler, item),
    'accepted',
  );
});

async function cancelWithRefundResult(result) {
  const refund = interceptProcessor('refundPayment', async () => result);
  await setOrderStatus(manager, order, 'cancelled', 'The grill broke');
  return refund;
}

async function findListedPayment() {
  const { body } = await operator.get('/operator/payments');
  return body.payments.find(payment => payment.id === order.paymentId);
}

function submitAction(action, body?) {
  return operator.post(`/operator/payments/${order.paymentId}/${action}`, body);
}

test("a refused refund is listed with the processor's code", async () => {
  await cancelWithRefundResult(REFUSED_RESULT);

  expect(await findListedPayment()).toMatchObject({
    state: 'refunding',
    amountCents: 1307,
    attentionReason: 'The processor refused the refund (TRANSACTION_REFUSED).',
  });
});

test('a refund with no known result is listed only once that lasts', async () => {
  await cancelWithRefundResult(UNKNOWN_RESULT);
  expect(await findListedPayment()).toBeUndefined();

  await waitUntil(
    async () => (await submitAction('retry')).body.attemptCount >= 9,
  );
  expect((await findListedPayment()).attentionReason).toBe(
    'The processor has not confirmed the refund.',
  );
});

test('a retry that succeeds takes the payment off the list', async () => {
  (await cancelWithRefundResult(REFUSED_RESULT)).mockRestore();

  expect((await submitAction('retry')).body.state).toBe('refunded');
  expect(await findListedPayment()).toBeUndefined();
});

test('a listed payment is still retried without the operator', async () => {
  (await cancelWithRefundResult(REFUSED_RESULT)).mockRestore();
  await waitForPaymentState(order, 'refunded');

  expect(await findListedPayment()).toBeUndefined();
});

test('resolving ends the retries and shows the traveler the refund', async () => {
  await cancelWithRefundResult(REFUSED_RESULT);

  const { body } = await submitAction('resolve', {
    note: 'Refunded in the dashboard',
  });

  expect(body).toMatchObject({ attentionReason: null, nextAttemptAt: null });
  expect((await fetchOrder(order)).payment.state).toBe('refunded');
});

test('a payment that needs no attention cannot be resolved', async () => {
  expectError(
    await submitAction('resolve', { note: 'Done' }),
    409,
    'payment_settled',
  );
});

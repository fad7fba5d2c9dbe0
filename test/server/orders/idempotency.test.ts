import { createSignedInUser } from '../../support/fixtures';
import { submitOrder } from '../../support/orders';
import { runConcurrently } from '../../support/runConcurrently';
import {
  countOutcomes,
  crew,
  DECLINED_PAYMENT,
  expectError,
  item,
  listLedgerStates,
  listStoredOrders,
  server,
  setUpOrderTests,
  traveler,
  updateRow,
} from './orderTestContext';

setUpOrderTests();

const KEY = 'checkout-1';

async function fetchOutcome(client = traveler) {
  return (await client.get(`/checkouts/${KEY}`)).body;
}

describe('repeating POST /orders', () => {
  test('20 identical calls at once all get the one order, with one hold', async () => {
    const responses = await runConcurrently(20, () =>
      submitOrder(traveler, item, {}, KEY),
    );
    const [{ id }] = await listStoredOrders();

    expect(responses.map(response => response.body.id)).toEqual(
      Array(20).fill(id),
    );
    expect(await listLedgerStates()).toEqual(['authorized']);
  });

  test('returns the order even after its item sold out', async () => {
    const first = await submitOrder(traveler, item, {}, KEY);
    await updateRow('menuItems', item.id, { soldOut: true });

    expect((await submitOrder(traveler, item, {}, KEY)).body).toEqual(
      first.body,
    );
  });

  test('repeats a decline without trying the card again', async () => {
    await submitOrder(traveler, item, DECLINED_PAYMENT, KEY);

    expectError(
      await submitOrder(traveler, item, DECLINED_PAYMENT, KEY),
      402,
      'payment_declined',
    );
    expect(await listLedgerStates()).toEqual(['declined']);
  });

  test('refuses the same key with different contents', async () => {
    await submitOrder(traveler, item, {}, KEY);
    const response = await submitOrder(
      traveler,
      item,
      { note: 'No onions' },
      KEY,
    );

    expectError(response, 409, 'idempotency_key_reused');
    expect(await listLedgerStates()).toEqual(['authorized']);
  });

  test('keys of different users are independent', async () => {
    await submitOrder(traveler, item, {}, KEY);
    const otherTraveler = await createSignedInUser(server);

    const response = await submitOrder(otherTraveler, item, {}, KEY);

    expect(response.body.userId).toBe(otherTraveler.user.id);
  });
});

test('one approval pays for one order, whatever the keys', async () => {
  const { value } = await server.paymentProcessor.createPayment(
    { userId: traveler.user.id, type: 'card', amountCents: 1307 },
    { saveMethod: false },
  );
  server.paymentProcessor.approvePayment(value.processorReference);
  const payment = { type: 'card', token: value.processorReference };

  const responses = await runConcurrently(5, () =>
    submitOrder(traveler, item, { payment }),
  );

  expect(countOutcomes(responses)).toEqual({
    placed: 1,
    payment_token_invalid: 4,
  });
});

describe('GET /checkouts/:key', () => {
  test('reports an unused key as not received', async () => {
    expect(await fetchOutcome()).toEqual({ state: 'not_received' });
  });

  test('returns the order whose response was lost', async () => {
    const { body: order } = await submitOrder(traveler, item, {}, KEY);

    expect(await fetchOutcome()).toEqual({ state: 'placed', order });
  });

  test('returns the reason of a decline', async () => {
    const { body: error } = await submitOrder(
      traveler,
      item,
      DECLINED_PAYMENT,
      KEY,
    );

    expect(await fetchOutcome()).toEqual({ state: 'failed', error });
  });

  test("does not reveal another user's checkout", async () => {
    await submitOrder(traveler, item, {}, KEY);

    expect(await fetchOutcome(crew)).toEqual({ state: 'not_received' });
  });
});

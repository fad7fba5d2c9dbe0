import { loadOrderRecord } from '../../../server/orders/orderRecords';
import { placeOrder } from '../../support/orders';
import { runConcurrently } from '../../support/runConcurrently';
import { item, server, setUpOrderTests, traveler } from './orderTestContext';

setUpOrderTests();

let firstOrder, secondOrder;

beforeEach(async () => {
  [firstOrder, secondOrder] = await runConcurrently(2, () =>
    placeOrder(traveler, item, { note: 'Original' }),
  );
});

function updateOrder(order, orderColumns) {
  return server.context.updateOrder(server.db, {
    orderId: order.id,
    expectedVersion: order.version,
    orderColumns: { ...orderColumns, version: order.version + 1 },
    paymentColumns: { state: order.payment.state },
    event: null,
  });
}

async function loadNote({ id }) {
  return (await loadOrderRecord(server.db, id)).order.note;
}

test("an update keeps the columns that only the batch's other updates set", async () => {
  await Promise.all([
    updateOrder(firstOrder, { note: null }),
    updateOrder(secondOrder, { prep_minutes: 20 }),
  ]);

  expect(await loadNote(firstOrder)).toBeNull();
  expect(await loadNote(secondOrder)).toBe('Original');
});

test('of two updates to one order in a batch, only the stored one succeeds', async () => {
  const notes = ['First', 'Second'];

  const results = await Promise.all([
    ...notes.map(note => updateOrder(firstOrder, { note })),
  ]);

  expect(notes.filter((_note, index) => results[index])).toEqual([
    await loadNote(firstOrder),
  ]);
});

test('an update of a locked order waits without blocking other orders', async () => {
  let lockedUpdate;

  await server.db.transaction().execute(async transaction => {
    await transaction
      .selectFrom('orders')
      .select('id')
      .where('id', '=', firstOrder.id)
      .forUpdate()
      .execute();
    lockedUpdate = updateOrder(firstOrder, { note: 'Waited' });
    expect(await updateOrder(secondOrder, {})).toBe(true);
  });

  expect(await lockedUpdate).toBe(true);
});

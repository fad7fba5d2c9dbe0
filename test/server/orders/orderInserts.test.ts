import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { insertOrder } from '../../../server/orders/insertOrder';
import { quoteOrder } from '../../../server/orders/quoteOrder';
import { buildOrderRequest } from '../../support/orders';
import {
  crew,
  item,
  server,
  setUpOrderTests,
  traveler,
} from './orderTestContext';

setUpOrderTests();

let quote;

beforeEach(async () => {
  quote = await quoteOrder(
    server.context,
    traveler.user,
    buildOrderRequest(item),
  );
});

/** Returns the order's id. Calls made together share one batch. */
async function insertCheckout({ user }, processorReference = randomUUID()) {
  const { order } = await insertOrder(
    server.context,
    { user, idempotencyKey: randomUUID(), requestHash: 'hash' },
    quote,
    {
      type: 'card',
      label: 'Visa',
      last4: '4242',
      vaultToken: null,
      processorReference,
    },
  );
  return order.id;
}

test('concurrent checkouts are stored by one transaction', async () => {
  const orderIds = await Promise.all([
    insertCheckout(traveler),
    insertCheckout(crew),
  ]);

  const { rows } =
    await sql`SELECT DISTINCT xmin::text FROM orders WHERE id = ANY(${orderIds})`.execute(
      server.db,
    );
  expect(rows).toHaveLength(1);
});

test('each checkout in a batch gets its own deadline job', async () => {
  const orderIds = await Promise.all([
    insertCheckout(traveler),
    insertCheckout(crew),
  ]);

  const jobs = await server.db
    .selectFrom('pgboss.job')
    .select('data')
    .execute();
  expect(jobs.map(job => job.data.orderId).sort()).toEqual(orderIds.sort());
});

test('a constraint violation fails only its own checkout', async () => {
  const usedReference = randomUUID();
  await insertCheckout(traveler, usedReference);

  const results = await Promise.allSettled([
    insertCheckout(traveler, usedReference),
    insertCheckout(crew),
  ]);

  expect(results).toMatchObject([
    { reason: { constraint: 'payments_processor_reference' } },
    { status: 'fulfilled' },
  ]);
});

test("a locked user's checkout waits without blocking other users", async () => {
  let lockedInsert;

  await server.db.transaction().execute(async transaction => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', traveler.user.id)
      .forUpdate()
      .execute();
    lockedInsert = insertCheckout(traveler);
    expect(await insertCheckout(crew)).toEqual(expect.any(String));
  });

  expect(await lockedInsert).toEqual(expect.any(String));
});

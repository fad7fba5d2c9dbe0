import { createOrderFixture, submitOrder } from '../../support/orders';
import {
  crew,
  item,
  restaurant,
  server,
  setUpOrderTests,
  traveler,
} from './orderTestContext';

setUpOrderTests();

test("a checkout never gets another restaurant's item from its batch", async () => {
  const other = await createOrderFixture(server);
  const { catalog } = server.context;

  const results = await Promise.all(
    [restaurant, other.restaurant].map(({ id }) =>
      catalog.getCurrentItems(id, [item.id]),
    ),
  );

  expect(results.map(result => result.itemsById.size)).toEqual([1, 0]);
});

test('each checkout in a batch gets the history of its own user and key', async () => {
  const other = await createOrderFixture(server);
  await submitOrder(traveler, item, {}, 'used');
  const userId = traveler.user.id;

  const histories = await Promise.all(
    [
      { userId, idempotencyKey: 'used' },
      { userId, idempotencyKey: 'new' },
      { userId: other.traveler.user.id, idempotencyKey: 'used' },
    ].map(server.context.readCheckoutHistory),
  );

  expect(histories).toMatchObject([
    { isKeyUsed: true, unconfirmedCount: 1 },
    { isKeyUsed: false, unconfirmedCount: 1 },
    { isKeyUsed: false, unconfirmedCount: 0 },
  ]);
});

test('each token in a batch gets the user of its own session', async () => {
  const users = await Promise.all(
    [crew.token, 'unknown', traveler.token].map(server.context.findSessionUser),
  );

  expect(users).toEqual([crew.user, null, traveler.user]);
});

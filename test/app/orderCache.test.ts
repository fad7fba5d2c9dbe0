import { buildFakeOrder } from '../../dev/app/fakeApiData';
import { storeOrder } from '../../src/queries/orderCache';
import { createQueryClient } from '../../src/queries/queryClient';
import { queryKeys } from '../../src/queries/queryKeys';

function storeOrders(orders) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.activeOrders, []);
  orders.forEach(order => storeOrder(queryClient, order));
  return queryClient;
}

test('an older version does not replace a newer one', () => {
  const newerOrder = buildFakeOrder({ status: 'preparing', version: 3 });
  const queryClient = storeOrders([
    newerOrder,
    buildFakeOrder({ status: 'accepted', version: 2 }),
  ]);
  expect(queryClient.getQueryData(queryKeys.order(newerOrder.id))).toEqual(
    newerOrder,
  );
});

test('an older version does not return an ended order to the active list', () => {
  const queryClient = storeOrders([
    buildFakeOrder({ status: 'cancelled', version: 2 }),
    buildFakeOrder({ version: 1 }),
  ]);
  expect(queryClient.getQueryData(queryKeys.activeOrders)).toEqual([]);
});

test('active orders are sorted by pickup time', () => {
  const queryClient = storeOrders([
    buildFakeOrder({ id: 'later', pickupAt: '2027-01-12T10:30:00Z' }),
    buildFakeOrder({ id: 'earlier', pickupAt: '2027-01-11T17:30:00Z' }),
  ]);
  expect(queryClient.getQueryData(queryKeys.activeOrders)).toMatchObject([
    { id: 'earlier' },
    { id: 'later' },
  ]);
});

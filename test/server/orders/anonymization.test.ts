import { listTablesContaining } from '../../support/databaseText';
import { placeOrder, setOrderStatus, submitOrder } from '../../support/orders';
import { waitUntil } from '../../support/waitUntil';
import {
  crew,
  expectError,
  interceptProcessor,
  item,
  listLedgerStates,
  listStoredOrders,
  manager,
  server,
  setUpOrderTests,
  traveler,
  UNKNOWN_RESULT,
  waitForDueJobs,
} from './orderTestContext';

setUpOrderTests();

test('nothing that identifies the traveler stays on their orders', async () => {
  await traveler.patch('/account', {
    name: 'Private name',
    phone: '212 555 0199',
  });
  const order = await placeOrder(traveler, item, {
    note: 'Private order note',
    lines: [
      {
        itemId: item.id,
        optionIds: [],
        quantity: 1,
        note: 'Private line note',
      },
    ],
  });
  await setOrderStatus(crew, order, 'rejected', 'Private reason');

  await traveler.delete('/account');

  for (const text of ['Private', '555 0199', '"4242"', traveler.user.id]) {
    const tableNames = await listTablesContaining(server.db, text);
    // A request counter is keyed by user id, and is deleted within minutes.
    expect(tableNames.filter(name => name !== 'rate_limit_counters')).toEqual(
      [],
    );
  }
});

test('items and amounts stay for accounting', async () => {
  await setOrderStatus(crew, await placeOrder(traveler, item), 'collected');

  await traveler.delete('/account');

  expect(await listStoredOrders()).toMatchObject([
    {
      status: 'collected',
      totalCents: 1307,
      lines: [{ name: 'Burger', unitCents: 1200 }],
    },
  ]);
});

test('a refund still owed goes through', async () => {
  const order = await setOrderStatus(
    crew,
    await placeOrder(traveler, item),
    'accepted',
  );
  const refund = interceptProcessor(
    'refundPayment',
    async () => UNKNOWN_RESULT,
  );
  await setOrderStatus(manager, order, 'cancelled', 'The grill broke');

  await traveler.delete('/account');
  refund.mockRestore();
  await waitUntil(async () => !(await listLedgerStates()).includes('captured'));

  expect(await listLedgerStates()).toEqual(['refunded']);
});

test('a deletion before the checkout is stored refuses the order', async () => {
  const { verifyApproval } = server.paymentProcessor;
  jest
    .spyOn(server.paymentProcessor, 'verifyApproval')
    .mockImplementation(async (payment, token) => {
      await traveler.delete('/account');
      return verifyApproval(payment, token);
    });

  expectError(await submitOrder(traveler, item), 401, 'unauthorized');
  expect(await listStoredOrders()).toEqual([]);
});

describe('a deletion during authorization', () => {
  async function payWhileDeleting(token) {
    interceptProcessor('authorizePayment', async callOriginal => {
      await traveler.delete('/account');
      return callOriginal();
    });
    await submitOrder(traveler, item, { payment: { type: 'card', token } });
    await waitForDueJobs();
  }

  test('releases the hold', async () => {
    await payWhileDeleting('test-approve');

    expect(await listLedgerStates()).toEqual(['voided']);
  });

  test('deletes the card that the processor has just saved', async () => {
    const deleteVaultToken = jest.spyOn(
      server.paymentProcessor,
      'deleteVaultToken',
    );

    await payWhileDeleting('test-approve-save');

    expect(deleteVaultToken).toHaveBeenCalledTimes(1);
  });
});

import {
  createSignedInStaff,
  createSignedInUser,
} from '../../support/fixtures';
import { setOrderStatus, submitOrderStatus } from '../../support/orders';
import { waitUntil } from '../../support/waitUntil';
import { listSavedMethods, startPayPalTestServer } from './paypalTestServer';

const DELAYED_SAVE = { saveMethod: true, behavior: { isVaultDelayed: true } };

let server;
let operator;
let traveler;

beforeAll(async () => {
  server = await startPayPalTestServer();
  operator = await createSignedInStaff(server, 'operator');
});
beforeEach(async () => {
  traveler = await createSignedInUser(server);
});
afterAll(() => server.stop());

function deliverWebhook({ body, headers }) {
  return server.guest.post('/payment-webhook', body, headers);
}

function createTokenWebhook(action, { token, vaultToken }) {
  return server.mock.createWebhook(`VAULT.PAYMENT-TOKEN.${action}`, {
    id: vaultToken,
    metadata: { order_id: token },
  });
}

test('a vault token that follows by webhook is saved once', async () => {
  const payment = await server.payForOrder(traveler, DELAYED_SAVE);
  expect(await listSavedMethods(traveler)).toEqual([]);
  await deliverWebhook(createTokenWebhook('CREATED', payment));
  await deliverWebhook(createTokenWebhook('CREATED', payment));
  expect(await listSavedMethods(traveler)).toMatchObject([{ label: 'Visa' }]);
});

test('a webhook whose body differs from its signature changes nothing', async () => {
  const payment = await server.payForOrder(traveler, DELAYED_SAVE);
  const { body, headers } = createTokenWebhook('CREATED', payment);
  const response = await deliverWebhook({
    body: body.replace('WH-', 'XX-'),
    headers,
  });
  expect(response.body.code).toBe('webhook_invalid');
  expect(await listSavedMethods(traveler)).toEqual([]);
});

test.each(['{', '[]', ''])('the body "%s" is refused', async body => {
  const { headers } = server.mock.createWebhook(
    'PAYMENT.CAPTURE.COMPLETED',
    {},
  );
  expect((await deliverWebhook({ body, headers })).status).toBe(422);
});

test('a webhook that cannot be verified is not acknowledged, so PayPal sends it again', async () => {
  server.mock.queueFault('verifyWebhook', 'error_before');
  const webhook = server.mock.createWebhook('PAYMENT.CAPTURE.COMPLETED', {});
  expect((await deliverWebhook(webhook)).status).toBe(424);
});

test('an unrelated event is acknowledged', async () => {
  const webhook = server.mock.createWebhook('CATALOG.PRODUCT.CREATED', {});
  expect((await deliverWebhook(webhook)).status).toBe(204);
});

test('a late webhook does not restore a removed method', async () => {
  const payment = await server.payForOrder(traveler, { saveMethod: true });
  const [method] = await listSavedMethods(traveler);
  await traveler.delete(`/payment-methods/${method.id}`);
  await deliverWebhook(createTokenWebhook('CREATED', payment));
  expect(await listSavedMethods(traveler)).toEqual([]);
});

test('a method deleted at the processor is removed', async () => {
  const payment = await server.payForOrder(traveler, { saveMethod: true });
  await deliverWebhook(createTokenWebhook('DELETED', payment));
  expect(await listSavedMethods(traveler)).toEqual([]);
});

test('a vault token that arrives after account deletion is deleted', async () => {
  const payment = await server.payForOrder(traveler, DELAYED_SAVE);
  await traveler.delete('/account');
  await deliverWebhook(createTokenWebhook('CREATED', payment));
  await expect(
    waitUntil(() => !server.mock.findVaultToken(payment.token)),
  ).resolves.toBe(true);
});

test('a completed capture accepts the order without waiting for the next retry', async () => {
  const { order, token } = await server.payForOrder(traveler, {
    behavior: { captureStatus: 'PENDING' },
  });
  await submitOrderStatus(operator, order, 'accepted');
  await server.db
    .updateTable('payments')
    .set({ nextAttemptAt: new Date('2099-01-01') })
    .where('orderId', '=', order.id)
    .execute();
  server.mock.completePendingTransaction(token);

  await deliverWebhook(
    server.mock.createWebhook('PAYMENT.CAPTURE.COMPLETED', {
      supplementary_data: { related_ids: { order_id: token } },
    }),
  );
  const isAccepted = async () =>
    (await traveler.get(`/orders/${order.id}`)).body.status === 'accepted';
  await expect(waitUntil(isAccepted)).resolves.toBe(true);
});

test('a chargeback is listed for the operator', async () => {
  const { order } = await server.payForOrder(traveler);
  await setOrderStatus(operator, order, 'accepted');
  const { captureId } = await server.db
    .selectFrom('payments')
    .select('captureId')
    .where('orderId', '=', order.id)
    .executeTakeFirstOrThrow();

  await deliverWebhook(
    server.mock.createWebhook('PAYMENT.CAPTURE.REVERSED', {
      links: [
        {
          rel: 'up',
          href: `${server.mock.url}/v2/payments/captures/${captureId}`,
        },
      ],
    }),
  );
  expect(
    (await operator.get('/operator/payments')).body.payments,
  ).toContainEqual(
    expect.objectContaining({
      orderId: order.id,
      attentionReason: expect.stringContaining('chargeback'),
    }),
  );
});

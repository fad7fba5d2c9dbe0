import { createSignedInUser } from '../../support/fixtures';
import { submitOrder } from '../../support/orders';
import { waitUntil } from '../../support/waitUntil';
import { listSavedMethods, startPayPalTestServer } from './paypalTestServer';

let server;
let traveler;
let payment;
let method;

beforeAll(async () => {
  server = await startPayPalTestServer();
});
beforeEach(async () => {
  traveler = await createSignedInUser(server);
  payment = await server.payForOrder(traveler, { saveMethod: true });
  [method] = await listSavedMethods(traveler);
});
afterAll(() => server.stop());

function payWithSavedMethod(client) {
  return submitOrder(client, server.item, {
    payment: { type: 'card', token: method.id },
  });
}

function waitForVaultDeletion() {
  return waitUntil(() => !server.mock.findVaultToken(payment.token));
}

test('a saved card is listed without its vault token', () => {
  expect(method).toEqual({
    id: expect.any(String),
    userId: traveler.user.id,
    type: 'card',
    label: 'Visa',
    last4: '1111',
  });
});

test('a card is saved only when asked', async () => {
  await server.payForOrder(traveler);
  expect(await listSavedMethods(traveler)).toEqual([method]);
});

test('a saved card pays with no approval', async () => {
  expect((await payWithSavedMethod(traveler)).body.payment).toMatchObject({
    last4: '1111',
    state: 'authorized',
  });
});

test('another user cannot pay with it', async () => {
  const response = await payWithSavedMethod(await createSignedInUser(server));
  expect(response.body.code).toBe('payment_token_invalid');
});

test('another user cannot remove it', async () => {
  const otherTraveler = await createSignedInUser(server);
  const response = await otherTraveler.delete(`/payment-methods/${method.id}`);
  expect(response.status).toBe(404);
  expect(await listSavedMethods(traveler)).toEqual([method]);
});

test('a removed card no longer pays', async () => {
  await traveler.delete(`/payment-methods/${method.id}`);
  expect((await payWithSavedMethod(traveler)).body.code).toBe(
    'payment_token_invalid',
  );
});

test('removal reaches the processor after an outage', async () => {
  server.mock.queueFault('deleteVaultToken', 'error_before');
  const response = await traveler.delete(`/payment-methods/${method.id}`);
  expect(response.status).toBe(204);
  await expect(waitForVaultDeletion()).resolves.toBe(true);
});

test('account deletion removes the card at the processor', async () => {
  await traveler.delete('/account');
  await expect(waitForVaultDeletion()).resolves.toBe(true);
});

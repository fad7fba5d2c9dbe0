import { HOUR_MS } from '../../../core/time';
import { createSignedInUser } from '../../support/fixtures';
import { submitOrder } from '../../support/orders';
import { SESSION_REQUEST, startPayPalTestServer } from './paypalTestServer';

let server;
let traveler;

beforeAll(async () => {
  server = await startPayPalTestServer();
});
beforeEach(async () => {
  traveler = await createSignedInUser(server);
});
afterAll(() => server.stop());

function getApproval(client, session) {
  return client.get(`/payment-sessions/${session.id}/approval`);
}

function submitToken(client, token) {
  return submitOrder(client, server.item, { payment: { type: 'card', token } });
}

test("the page's address holds only the session id", async () => {
  const { id, pageUrl } = await server.createSession(traveler);
  expect(pageUrl).toBe(
    `${server.context.settings.publicUrl}/pay/?session=${id}`,
  );
});

test('the page details identify nobody', async () => {
  const { id, token } = await server.createSession(traveler);
  expect((await server.guest.get(`/payment-sessions/${id}`)).body).toEqual({
    ...SESSION_REQUEST,
    processorReference: token,
    clientId: server.mock.settings.clientId,
    environment: 'sandbox',
  });
});

test('a session yields its token only once approved', async () => {
  const session = await server.createSession(traveler);
  expect((await getApproval(traveler, session)).body).toEqual({
    state: 'not_approved',
  });
  server.mock.approveOrder(session.token);
  expect((await getApproval(traveler, session)).body).toEqual({
    state: 'approved',
    token: session.token,
  });
});

test('failed 3-D Secure is reported with a reason', async () => {
  const session = await server.createSession(traveler);
  server.mock.approveOrder(session.token, {
    authenticationResult: { liability_shift: 'UNKNOWN' },
  });
  expect((await getApproval(traveler, session)).body).toEqual({
    state: 'failed',
    message: expect.stringContaining('could not verify this card'),
  });
});

test("another user cannot read a session's approval", async () => {
  const session = await server.createSession(traveler);
  const otherTraveler = await createSignedInUser(server);
  expect((await getApproval(otherTraveler, session)).status).toBe(404);
});

test('a session expires', async () => {
  const { id } = await server.createSession(traveler);
  await server.setTime(server.clock.now() + HOUR_MS);
  expect((await server.guest.get(`/payment-sessions/${id}`)).status).toBe(404);
});

test('an approved token places an order with its card details', async () => {
  const { order } = await server.payForOrder(traveler);
  expect(order.payment).toEqual({
    type: 'card',
    label: 'Visa',
    last4: '1111',
    state: 'authorized',
  });
});

describe('POST /orders refuses a token that', () => {
  test('was not approved', async () => {
    const { token } = await server.createSession(traveler);
    expect((await submitToken(traveler, token)).body.code).toBe(
      'payment_token_invalid',
    );
  });

  test('belongs to another user', async () => {
    const { token } = await server.createSession(
      await createSignedInUser(server),
    );
    server.mock.approveOrder(token);
    expect((await submitToken(traveler, token)).body.code).toBe(
      'payment_token_invalid',
    );
  });

  test('was approved for another amount', async () => {
    const { token } = await server.createSession(traveler, { amountCents: 1 });
    server.mock.approveOrder(token);
    expect((await submitToken(traveler, token)).body.code).toBe(
      'payment_token_invalid',
    );
  });

  test('already paid for an order', async () => {
    const { token } = await server.payForOrder(traveler);
    expect((await submitToken(traveler, token)).body.code).toBe(
      'payment_token_invalid',
    );
  });
});

test.each([
  [{ amountCents: 0 }, 400],
  [{ amountCents: 12.5 }, 400],
  [{ type: 'cash' }, 400],
  [{ type: 'google_pay' }, 422],
])('a session with %j answers %i', async (overrides, expectedStatus) => {
  const response = await traveler.post('/payment-sessions', {
    ...SESSION_REQUEST,
    ...overrides,
  });
  expect(response.status).toBe(expectedStatus);
});

test('a processor outage says that nothing was charged', async () => {
  server.mock.queueFault('createOrder', 'error_before');
  const response = await traveler.post('/payment-sessions', SESSION_REQUEST);
  expect(response.body).toEqual({
    code: 'payment_unavailable',
    message: expect.stringContaining('not charged'),
  });
});

test('the 16th session in a window is rate limited', async () => {
  await server.setTime(Math.ceil(server.clock.now() / HOUR_MS) * HOUR_MS);
  const responses = await Promise.all(
    Array.from({ length: 16 }, () =>
      traveler.post('/payment-sessions', SESSION_REQUEST),
    ),
  );
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

test("Apple Pay's domain association file comes from settings", async () => {
  const { body } = await server.guest.get(
    '/.well-known/apple-developer-merchantid-domain-association',
  );
  expect(body.toString()).toBe(server.mock.settings.applePayDomainAssociation);
});

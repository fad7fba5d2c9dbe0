import { createOrderFixture, placeOrder } from '../support/orders';
import { startTestServer } from '../support/testServer';

let server;
let fixture;

beforeAll(async () => {
  server = await startTestServer();
  fixture = await createOrderFixture(server);
});

afterAll(() => server.stop());

test('a route without a body accepts an empty JSON body', async () => {
  const order = await placeOrder(fixture.traveler, fixture.item);
  const { body } = await fixture.traveler.post(
    `/orders/${order.id}/cancel`,
    '',
  );
  expect(body.status).toBe('cancelled');
});

test('a route with a body refuses an empty JSON body', async () => {
  expect((await server.guest.post('/coupons/validate', '')).status).toBe(400);
});

import { createPaymentStandIn } from '../../../dev/standIns/paymentStandIn';
import { MINUTE_MS } from '../../../core/time';
import { createOrderFixture } from '../../support/orders';
import { DEFAULT_TEST_TIME, startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

export const UNKNOWN_RESULT = { outcome: 'unknown' };
export const REFUSED_RESULT = {
  outcome: 'refused',
  code: 'TRANSACTION_REFUSED',
  message: 'The payment was refused.',
};
export const DECLINED_PAYMENT = {
  payment: { type: 'card', token: 'test-decline' },
};

/** Holds the file's server once setUpOrderTests has started it. */
export let server;
// Each test gets a new restaurant, with new people.
export let restaurant, item, traveler, crew, manager;

/** Replaces the current restaurant and people. */
export async function openRestaurant(overrides = {}) {
  ({ restaurant, item, traveler, crew, manager } = await createOrderFixture(
    server,
    overrides,
  ));
}

/** Every test starts on Monday, January 11, 2027, at noon in New York (17:00 UTC). */
export function setUpOrderTests(settings = {}) {
  beforeAll(async () => {
    const paymentProcessor = createPaymentStandIn({ timeoutDurationMs: 0 });
    server = await startTestServer({ paymentProcessor, settings });
  });
  beforeEach(async () => {
    // Jobs left by earlier tests would call this test's mocks.
    await server.db.deleteFrom('pgboss.job').execute();
    await server.setTime(DEFAULT_TEST_TIME);
    await openRestaurant();
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => server.stop());
}

export function advanceMinutes(minutes: number) {
  return server.setTime(server.clock.now() + minutes * MINUTE_MS);
}

export function updateRow(table, id, values) {
  return server.db
    .updateTable(table)
    .set(values)
    .where('id', '=', id)
    .execute();
}

export async function fetchOrder(order) {
  return (await traveler.get(`/orders/${order.id}`)).body;
}

export async function fetchBoardOrders() {
  return (await crew.get(`/partner/restaurants/${restaurant.id}/board`)).body
    .orders;
}

export function listStoredOrders() {
  return server.db
    .selectFrom('orders')
    .selectAll()
    .where('restaurantId', '=', restaurant.id)
    .execute();
}

/** The state of each of the restaurant's payments, by the processor's own ledger. */
export async function listLedgerStates() {
  const orderIds = (await listStoredOrders()).map(order => order.id);
  return server.paymentProcessor
    .listLedger()
    .filter(entry => orderIds.includes(entry.orderId))
    .map(entry => entry.state);
}

/** Returns the order once its payment has `state`. */
export function waitForPaymentState(order, state) {
  return waitUntil(async () => {
    const current = await fetchOrder(order);
    return current.payment.state === state && current;
  });
}

export function waitForDueJobs() {
  return waitUntil(async () => {
    const dueJob = await server.db
      .selectFrom('pgboss.job')
      .select('id')
      .where('startAfter', '<=', server.db.fn('now'))
      .executeTakeFirst();
    return !dueJob;
  });
}

export function listMailSubjects(recipient) {
  return server.inbox
    .listMessages(recipient.user.email)
    .map(mail => mail.subject);
}

export function waitForMail(recipient, subjectPattern) {
  return waitUntil(() =>
    server.inbox
      .listMessages(recipient.user.email)
      .find(mail => subjectPattern.test(mail.subject)),
  );
}

/** Routes calls of a processor method through `intercept(callOriginal)`, until the test ends. */
export function interceptProcessor(methodName, intercept) {
  const original = server.paymentProcessor[methodName];
  return jest
    .spyOn(server.paymentProcessor, methodName)
    .mockImplementation(payment => intercept(() => original(payment)));
}

export function expectError(response, status, code) {
  expect({ status: response.status, ...response.body }).toEqual({
    status,
    code,
    message: expect.any(String),
  });
}

/** Counts responses by their error code, or else by their order's status. */
export function countOutcomes(responses) {
  const counts = {};
  for (const { body } of responses) {
    const outcome = body.code ?? body.status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

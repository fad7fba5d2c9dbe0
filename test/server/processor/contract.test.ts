import { randomUUID } from 'node:crypto';
import { createPaymentStandIn } from '../../../dev/standIns/paymentStandIn';
import { startPayPalMock } from '../../support/paypalMock';
import {
  createMockedPayPalProcessor,
  createPaymentFactory,
  unwrapDone,
} from '../../support/paypalProcessor';

const INVALID_TOKEN = { outcome: 'refused', code: 'payment_token_invalid' };

async function startStandIn() {
  const processor = createPaymentStandIn();
  return {
    processor,
    approveAsPayer: processor.approvePayment,
    declineBehavior: 'decline',
    stop: async () => {},
  };
}

async function startPayPal() {
  const mock = await startPayPalMock();
  return {
    processor: createMockedPayPalProcessor(mock),
    approveAsPayer: mock.approveOrder,
    declineBehavior: { declineCode: '5120' },
    stop: mock.stop,
  };
}

describe.each([
  ['stand-in', startStandIn],
  ['PayPal adapter', startPayPal],
])('payment processor contract: %s', (_name, startProcessor) => {
  let harness;
  let processor;
  let payments;

  beforeAll(async () => {
    harness = await startProcessor();
    processor = harness.processor;
    payments = createPaymentFactory(processor, harness.approveAsPayer);
  });
  afterAll(() => harness.stop());

  function verifyApproval(payment, overrides = {}) {
    return processor.verifyApproval(
      { ...payment, ...overrides },
      payment.processorReference,
    );
  }

  test('has no source before the traveler approves', async () => {
    const payment = await payments.createUnapproved();
    expect(unwrapDone(await verifyApproval(payment))).toBeNull();
  });

  test.each([
    ['card', 'Visa'],
    ['paypal', 'PayPal'],
    ['apple_pay', 'Apple Pay'],
    ['google_pay', 'Google Pay'],
  ])('describes an approved %s payment', async (type, label) => {
    const payment = await payments.createApproved({ type });
    expect(unwrapDone(await verifyApproval(payment))).toMatchObject({
      type,
      label,
      processorReference: payment.processorReference,
    });
  });

  test.each([
    ['user', { userId: randomUUID() }],
    ['amount', { amountCents: 1308 }],
  ])('refuses a token for another %s', async (_field, overrides) => {
    const payment = await payments.createApproved();
    expect(await verifyApproval(payment, overrides)).toMatchObject(
      INVALID_TOKEN,
    );
  });

  test('refuses a token that was already used', async () => {
    const payment = await payments.createAuthorized();
    expect(await verifyApproval(payment)).toMatchObject(INVALID_TOKEN);
  });

  test('refuses an unknown token', async () => {
    const payment = await payments.createApproved();
    expect(await processor.verifyApproval(payment, 'UNKNOWN1')).toMatchObject(
      INVALID_TOKEN,
    );
  });

  test('holds no money on approval', async () => {
    const payment = await payments.createApproved();
    expect(await payments.getState(payment)).toBe('not_authorized');
  });

  test('refuses to authorize an unapproved payment', async () => {
    const payment = await payments.createUnapproved();
    expect((await processor.authorizePayment(payment)).outcome).toBe('refused');
  });

  test('gives the reason for a decline', async () => {
    const payment = await payments.createApproved({
      behavior: harness.declineBehavior,
    });
    expect(await processor.authorizePayment(payment)).toEqual({
      outcome: 'refused',
      code: 'payment_declined',
      message: expect.stringContaining('insufficient funds'),
    });
    expect(await payments.getState(payment)).toBe('declined');
  });

  test.each([
    ['authorizePayment', 'createApproved', 'authorized'],
    ['capturePayment', 'createAuthorized', 'captured'],
    ['voidPayment', 'createAuthorized', 'voided'],
    ['refundPayment', 'createCaptured', 'refunded'],
  ])('%s is idempotent', async (operation, factoryMethod, expectedState) => {
    const payment = await payments[factoryMethod]();
    const firstValue = unwrapDone(await processor[operation](payment));
    expect(unwrapDone(await processor[operation](payment))).toEqual(firstValue);
    expect(await payments.getState(payment)).toBe(expectedState);
  });

  test('a look-up returns the ids of the authorization and capture', async () => {
    const payment = await payments.createCaptured();
    expect(unwrapDone(await processor.lookUpPayment(payment))).toEqual({
      state: 'captured',
      authorizationId: payment.authorizationId,
      captureId: payment.captureId,
    });
  });

  test('refuses to capture a voided payment', async () => {
    const payment = await payments.createAuthorized();
    await processor.voidPayment(payment);
    expect((await processor.capturePayment(payment)).outcome).toBe('refused');
  });

  test('refuses to void a captured payment', async () => {
    const payment = await payments.createCaptured();
    expect((await processor.voidPayment(payment)).outcome).toBe('refused');
  });

  test('saves no method unless asked', async () => {
    expect((await payments.createAuthorized()).newVaultToken).toBeNull();
  });

  async function createSavedMethodPayment(type) {
    const first = await payments.createAuthorized({ type, saveMethod: true });
    return payments.createUnapproved({ type, vaultToken: first.newVaultToken });
  }

  test.each(['card', 'paypal'])(
    'charges a saved %s with no approval',
    async type => {
      const payment = await createSavedMethodPayment(type);
      const authorization = unwrapDone(
        await processor.authorizePayment(payment),
      );
      expect(authorization.newVaultToken).toBeNull();
      expect(await payments.getState(payment)).toBe('authorized');
    },
  );

  test('refuses a deleted vault token', async () => {
    const payment = await createSavedMethodPayment('card');
    await processor.deleteVaultToken(payment.vaultToken);
    expect((await processor.authorizePayment(payment)).outcome).toBe('refused');
  });

  test('deleteVaultToken is idempotent', async () => {
    const { vaultToken } = await createSavedMethodPayment('card');
    await processor.deleteVaultToken(vaultToken);
    expect((await processor.deleteVaultToken(vaultToken)).outcome).toBe('done');
  });

  test('refuses an unsigned webhook', async () => {
    expect((await processor.verifyWebhook({}, '{}')).outcome).toBe('refused');
  });
});

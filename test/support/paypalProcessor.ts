import { randomUUID } from 'node:crypto';
import { createLogger } from '../../server/logger';
import { createPayPalProcessor } from '../../server/paypal/paypalProcessor';

const APPROVAL_OPTIONS = {
  saveMethod: false,
  returnUrl: 'https://preboard.test/pay/?result=approved',
  cancelUrl: 'https://preboard.test/pay/?result=cancelled',
};

/** The real adapter, pointed at the wire mock. */
export function createMockedPayPalProcessor(mock, settingOverrides = {}) {
  return createPayPalProcessor(
    { ...mock.settings, ...settingOverrides },
    createLogger('silent'),
  );
}

export function unwrapDone(result) {
  if (result.outcome !== 'done') {
    throw new Error(`Expected "done", received ${JSON.stringify(result)}`);
  }
  return result.value;
}

/**
 * Brings a new payment to a given state. Each result has every field that the
 * processor's methods take. `approveAsPayer(processorReference, behavior)` acts as the traveler.
 */
export function createPaymentFactory(processor, approveAsPayer) {
  function buildPayment(overrides) {
    return {
      userId: randomUUID(),
      paymentId: randomUUID(),
      orderId: randomUUID(),
      type: 'card',
      amountCents: 1307,
      vaultToken: null,
      ...overrides,
    };
  }

  async function createUnapproved({ saveMethod = false, ...overrides } = {}) {
    const payment = buildPayment(overrides);
    const approval = payment.vaultToken
      ? null
      : { ...APPROVAL_OPTIONS, saveMethod };
    const result = await processor.createPayment(payment, approval);
    return { ...payment, ...unwrapDone(result) };
  }

  async function createApproved({
    behavior = undefined,
    ...options
  }: any = {}) {
    const payment = await createUnapproved(options);
    approveAsPayer(payment.processorReference, behavior);
    return payment;
  }

  async function createAuthorized(options = {}) {
    const payment = await createApproved(options);
    const result = await processor.authorizePayment(payment);
    return { ...payment, ...unwrapDone(result) };
  }

  async function createCaptured(options = {}) {
    const payment = await createAuthorized(options);
    const result = await processor.capturePayment(payment);
    return { ...payment, ...unwrapDone(result) };
  }

  return {
    createUnapproved,
    createApproved,
    createAuthorized,
    createCaptured,
    getState: async payment =>
      unwrapDone(await processor.lookUpPayment(payment)).state,
  };
}

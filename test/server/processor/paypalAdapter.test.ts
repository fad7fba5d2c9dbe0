import { randomUUID } from 'node:crypto';
import { startPayPalMock } from '../../support/paypalMock';
import {
  createMockedPayPalProcessor,
  createPaymentFactory,
  unwrapDone,
} from '../../support/paypalProcessor';
import { waitUntil } from '../../support/waitUntil';

const UNKNOWN = { outcome: 'unknown' };

let mock;
let processor;
let payments;

beforeEach(async () => {
  mock = await startPayPalMock();
  processor = createMockedPayPalProcessor(mock);
  payments = createPaymentFactory(processor, mock.approveOrder);
});
afterEach(() => mock.stop());

function countRequests(operation) {
  return mock.exchanges.filter(entry => entry.operation === operation).length;
}

describe('access tokens', () => {
  test('concurrent calls share one token', async () => {
    await Promise.all([
      payments.createAuthorized(),
      payments.createAuthorized(),
    ]);
    expect(countRequests('createToken')).toBe(1);
  });

  test('a revoked token is replaced and the call repeated', async () => {
    const payment = await payments.createAuthorized();
    mock.revokeAccessTokens();
    expect((await processor.capturePayment(payment)).outcome).toBe('done');
  });

  test('wrong credentials are unknown, not a decline', async () => {
    const payment = await payments.createApproved();
    const misconfigured = createMockedPayPalProcessor(mock, {
      clientSecret: 'wrong',
    });
    expect(await misconfigured.authorizePayment(payment)).toEqual(UNKNOWN);
  });
});

describe.each([
  ['authorize', 'createApproved', 'not_authorized', 'authorized'],
  ['capture', 'createAuthorized', 'authorized', 'captured'],
  ['void', 'createAuthorized', 'authorized', 'voided'],
  ['refund', 'createCaptured', 'captured', 'refunded'],
])('%s', (operation, factoryMethod, initialState, finalState) => {
  const methodName = `${operation}Payment`;

  test.each([
    ['error_before', initialState],
    ['error_after', finalState],
  ])('%s is unknown, and a look-up finds %s', async (fault, expectedState) => {
    const payment = await payments[factoryMethod]();
    mock.queueFault(operation, fault);
    expect(await processor[methodName](payment)).toEqual(UNKNOWN);
    expect(await payments.getState(payment)).toBe(expectedState);
  });

  test('succeeds again after its request id has expired', async () => {
    const payment = await payments[factoryMethod]();
    const firstValue = unwrapDone(await processor[methodName](payment));
    const retry = { ...payment, paymentId: randomUUID() };
    expect(unwrapDone(await processor[methodName](retry))).toEqual(firstValue);
  });
});

test('a timeout is unknown, and a look-up finds the hold', async () => {
  const payment = await payments.createApproved();
  const shortTimeoutProcessor = createMockedPayPalProcessor(mock, {
    timeoutMs: 200,
  });
  mock.setFaultSelector(name =>
    name === 'authorize' ? 'timeout_after' : null,
  );
  // On a loaded machine a call can time out before it is sent.
  await waitUntil(async () => {
    expect(await shortTimeoutProcessor.authorizePayment(payment)).toEqual(
      UNKNOWN,
    );
    return (await payments.getState(payment)) === 'authorized';
  });
});

describe('pending results', () => {
  test.each([
    ['authorization', 'authorizePayment', 'createApproved', 'authorized'],
    ['capture', 'capturePayment', 'createAuthorized', 'captured'],
    ['refund', 'refundPayment', 'createCaptured', 'refunded'],
  ])(
    'a pending %s is unknown until it completes',
    async (name, methodName, factoryMethod, finalState) => {
      const behavior = { [`${name}Status`]: 'PENDING' };
      const payment = await payments[factoryMethod]({ behavior });
      expect(await processor[methodName](payment)).toEqual(UNKNOWN);
      expect(await payments.getState(payment)).toBe(`${name}_pending`);
      mock.completePendingTransaction(payment.processorReference);
      expect(await payments.getState(payment)).toBe(finalState);
    },
  );
});

describe('refusals', () => {
  test.each([
    [{ declineCode: '5400' }, 'has expired'],
    [{ declineCode: '5110' }, 'security code'],
    [{ declineCode: '0500' }, 'Contact your bank'],
    [{ declineCode: '9500' }, 'Your payment was declined'],
    [{ declineIssue: 'REFERENCED_CARD_EXPIRED' }, 'has expired'],
    [{ declineIssue: 'PAYER_ACTION_REQUIRED' }, 'needs your confirmation'],
    [{ declineIssue: 'TRANSACTION_REFUSED' }, 'Your payment was declined'],
  ])('%j is described as "%s"', async (behavior, expectedText) => {
    const payment = await payments.createApproved({ behavior });
    expect(await processor.authorizePayment(payment)).toEqual({
      outcome: 'refused',
      code: 'payment_declined',
      message: expect.stringContaining(expectedText),
    });
  });

  test('a declined capture leaves a hold that can be voided', async () => {
    const behavior = { captureStatus: 'DECLINED' };
    const payment = await payments.createAuthorized({ behavior });
    expect((await processor.capturePayment(payment)).outcome).toBe('refused');
    expect(await payments.getState(payment)).toBe('capture_declined');
    await processor.voidPayment(payment);
    expect(await payments.getState(payment)).toBe('voided');
  });

  test('a failed refund is refused', async () => {
    const behavior = { refundStatus: 'FAILED' };
    const payment = await payments.createCaptured({ behavior });
    expect((await processor.refundPayment(payment)).outcome).toBe('refused');
  });
});

describe('approval checks', () => {
  test.each([
    ['POSSIBLE', 'Y', 'Y', 'done'],
    ['POSSIBLE', 'Y', 'A', 'done'],
    ['NO', 'N', undefined, 'done'],
    ['NO', 'U', undefined, 'done'],
    ['NO', 'B', undefined, 'done'],
    ['NO', 'Y', 'N', 'refused'],
    ['NO', 'Y', 'R', 'refused'],
    ['UNKNOWN', 'Y', 'C', 'refused'],
    ['UNKNOWN', 'U', undefined, 'refused'],
  ])(
    '3-D Secure with liability shift %s, enrollment %s and authentication %s is %s',
    async (liabilityShift, enrollment, authentication, expectedOutcome) => {
      const authenticationResult = {
        liability_shift: liabilityShift,
        three_d_secure: {
          enrollment_status: enrollment,
          authentication_status: authentication,
        },
      };
      const payment = await payments.createApproved({
        behavior: { authenticationResult },
      });
      const result = await processor.verifyApproval(
        payment,
        payment.processorReference,
      );
      expect(result.outcome).toBe(expectedOutcome);
    },
  );

  test.each([
    ['merchant', { payee: { merchant_id: 'STRANGER23456' } }],
    ['currency', { amount: { currency_code: 'MXN', value: '13.07' } }],
  ])('an order for another %s is refused', async (_field, unitOverrides) => {
    const request = { userId: randomUUID(), type: 'card', amountCents: 1307 };
    const token = mock.createApprovedOrder({ ...request, unitOverrides });
    expect((await processor.verifyApproval(request, token)).outcome).toBe(
      'refused',
    );
  });

  test.each(['test-approve', 'ORDER1/authorize'])(
    'the token "%s" is refused without a request',
    async token => {
      const request = { userId: randomUUID(), type: 'card', amountCents: 1307 };
      expect((await processor.verifyApproval(request, token)).outcome).toBe(
        'refused',
      );
      expect(mock.exchanges).toEqual([]);
    },
  );
});

test('wallets are unavailable until their settings are given', () => {
  const { publicConfig } = createMockedPayPalProcessor(mock, {
    isGooglePayEnabled: false,
    applePayDomainAssociation: null,
  });
  expect(publicConfig.availableTypes).toEqual(['card', 'paypal']);
});

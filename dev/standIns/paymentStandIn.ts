import type {
  Authorization,
  PaymentProcessor,
  ProcessorPaymentStatus,
  ProcessorResult,
} from '../../server/payments/processor';
import { createStandInApprovals } from './paymentStandInApprovals';
import {
  createStandInStore,
  type StandInPayment,
  type TestOutcome,
} from './paymentStandInStore';

const DECLINE = {
  code: 'payment_declined',
  message:
    'Your card was declined for insufficient funds. Try another payment method.',
};

interface PaymentStandInOptions {
  stateFilePath?: string;
  /** `test-timeout` places its hold, then answers no call for this long. */
  timeoutDurationMs?: number;
}

function getAuthorization(payment: StandInPayment): Authorization {
  return {
    authorizationId: `${payment.processorReference}-authorization`,
    newVaultToken: payment.saveMethod ? payment.processorReference : null,
  };
}

function getCaptureId(processorReference: string): string {
  return `${processorReference}-capture`;
}

function isTimingOut(payment: StandInPayment | undefined): boolean {
  return Date.now() < (payment?.timesOutUntil ?? 0);
}

function getStatus(
  payment: StandInPayment | undefined,
): ProcessorPaymentStatus {
  switch (payment?.state) {
    case undefined:
    case 'created':
      return { state: 'not_authorized' };
    case 'declined':
      return { state: 'declined', ...DECLINE };
    case 'voided':
      return { state: 'voided' };
    case 'authorized':
      return { state: 'authorized', ...getAuthorization(payment) };
    case 'captured':
    case 'refunded':
      return {
        state: payment.state,
        authorizationId: getAuthorization(payment).authorizationId,
        captureId: getCaptureId(payment.processorReference),
      };
  }
}

/**
 * A processor that moves no money. The tokens `test-approve`, `test-decline`
 * and `test-timeout` are reusable; the suffix `-save` also saves the method.
 */
export function createPaymentStandIn({
  stateFilePath,
  timeoutDurationMs = 5_000,
}: PaymentStandInOptions = {}) {
  const store = createStandInStore(stateFilePath);

  function changeState<Value>(
    processorReference: string,
    from: StandInPayment['state'],
    to: StandInPayment['state'],
    value: Value,
  ): ProcessorResult<Value> {
    const payment = store.findPayment(processorReference);
    if (payment?.state === from) {
      store.savePayment({ ...payment, state: to });
    } else if (payment?.state !== to) {
      return {
        outcome: 'refused',
        code: `payment_${payment?.state ?? 'not_found'}`,
        message: `The payment could not be ${to}.`,
      };
    }
    return { outcome: 'done', value };
  }

  function getVaultOutcome(vaultToken: string): TestOutcome {
    return store.findPayment(vaultToken)?.saveMethod ? 'approve' : 'decline';
  }

  const processor: PaymentProcessor = {
    ...createStandInApprovals(store),

    async authorizePayment({ processorReference, orderId, vaultToken }) {
      let payment = store.findPayment(processorReference);
      if (payment?.state === 'created') {
        const testOutcome = vaultToken
          ? getVaultOutcome(vaultToken)
          : payment.testOutcome ?? 'decline';
        payment = store.savePayment({
          ...payment,
          orderId,
          state: testOutcome === 'decline' ? 'declined' : 'authorized',
          timesOutUntil:
            testOutcome === 'timeout' ? Date.now() + timeoutDurationMs : 0,
        });
        if (testOutcome === 'timeout') {
          return { outcome: 'unknown' };
        }
      }
      if (isTimingOut(payment)) {
        return { outcome: 'unknown' };
      }
      if (!payment || ['declined', 'voided'].includes(payment.state)) {
        return { outcome: 'refused', ...DECLINE };
      }
      return { outcome: 'done', value: getAuthorization(payment) };
    },

    capturePayment: async ({ processorReference }) =>
      changeState(processorReference, 'authorized', 'captured', {
        captureId: getCaptureId(processorReference),
      }),

    voidPayment: async ({ processorReference }) =>
      changeState(processorReference, 'authorized', 'voided', null),

    refundPayment: async ({ processorReference }) =>
      changeState(processorReference, 'captured', 'refunded', null),

    async lookUpPayment({ processorReference }) {
      const payment = store.findPayment(processorReference);
      return isTimingOut(payment)
        ? { outcome: 'unknown' }
        : { outcome: 'done', value: getStatus(payment) };
    },
  };

  return {
    ...processor,

    /** Does what the traveler would do on the payment page. */
    approvePayment(
      processorReference: string,
      testOutcome: TestOutcome = 'approve',
    ): void {
      const payment = store.findPayment(processorReference);
      if (!payment) {
        throw new Error(`Unknown processorReference "${processorReference}"`);
      }
      store.savePayment({ ...payment, testOutcome });
    },

    /** One entry for each payment that was sent for authorization, oldest first. */
    listLedger() {
      return store
        .listPayments()
        .flatMap(({ orderId, amountCents, state }) =>
          orderId ? [{ orderId, amountCents, state }] : [],
        );
    },
  };
}

import { randomUUID } from 'node:crypto';
import { paymentTypeSchema } from '../../core/api/payments';
import { PAYMENT_TYPE_LABELS } from '../../core/paymentSummary';
import {
  INVALID_TOKEN_REFUSAL,
  INVALID_WEBHOOK_REFUSAL,
  type PaymentApprovals,
  type PaymentRequest,
} from '../../server/paymentMethods/paymentApprovals';
import type { StandInPayment, StandInStore } from './paymentStandInStore';

type TestApproval = Pick<StandInPayment, 'testOutcome' | 'saveMethod'>;

/** Each use of a test token is a new approved payment. */
const TEST_TOKENS = new Map<string, TestApproval>(
  (['approve', 'decline', 'timeout'] as const).flatMap(testOutcome => [
    [`test-${testOutcome}`, { testOutcome, saveMethod: false }],
    [`test-${testOutcome}-save`, { testOutcome, saveMethod: true }],
  ]),
);

/** A saved method's vault token is the reference of the payment that saved it. */
export function createStandInApprovals(store: StandInStore): PaymentApprovals {
  function insertPayment(request: PaymentRequest, approval: TestApproval) {
    return store.savePayment({
      processorReference: `stand-in-${randomUUID()}`,
      userId: request.userId,
      amountCents: request.amountCents,
      state: 'created',
      ...approval,
    });
  }

  return {
    publicConfig: {
      availableTypes: paymentTypeSchema.options,
      clientId: 'stand-in',
      environment: 'sandbox',
      applePayDomainAssociation: null,
    },

    async createPayment(request, approval) {
      const { processorReference } = insertPayment(request, {
        testOutcome: null,
        saveMethod: approval?.saveMethod ?? false,
      });
      return { outcome: 'done', value: { processorReference } };
    },

    async verifyApproval(request, token) {
      const testApproval = TEST_TOKENS.get(token);
      const payment = testApproval
        ? insertPayment(request, testApproval)
        : store.findPayment(token);
      if (
        payment?.state !== 'created' ||
        payment.userId !== request.userId ||
        payment.amountCents !== request.amountCents
      ) {
        return INVALID_TOKEN_REFUSAL;
      }
      if (!payment.testOutcome) {
        return { outcome: 'done', value: null };
      }
      const { type } = request;
      return {
        outcome: 'done',
        value: {
          type,
          label: type === 'card' ? 'Visa' : PAYMENT_TYPE_LABELS[type],
          last4: type === 'paypal' ? null : '4242',
          processorReference: payment.processorReference,
          vaultToken: null,
        },
      };
    },

    async deleteVaultToken(vaultToken) {
      const payment = store.findPayment(vaultToken);
      if (payment) {
        store.savePayment({ ...payment, saveMethod: false });
      }
      return { outcome: 'done', value: null };
    },

    verifyWebhook: async () => INVALID_WEBHOOK_REFUSAL,
  };
}

import * as z from 'zod';
import type { PaymentType } from '../../core/api/payments';
import type { PaymentApprovals } from '../paymentMethods/paymentApprovals';
import type {
  Authorization,
  PaymentProcessor,
  PaymentReference,
  ProcessorPaymentStatus,
  ProcessorResult,
} from '../payments/processor';
import { describeDecline } from './declines';
import { readCaptureStatus, readPaymentStatus } from './paymentStatus';
import type { PayPalClient } from './paypalClient';
import {
  fetchPayPalOrder,
  paypalOrderSchema,
  transactionSchema,
} from './paypalOrder';

const UNKNOWN = { outcome: 'unknown' } as const;
const DONE = { outcome: 'done', value: null } as const;

function createRefusal(code: string, message: string) {
  return { outcome: 'refused', code, message } as const;
}

function buildVaultSource(type: PaymentType, vaultToken: string) {
  if (type === 'paypal') {
    return { paypal: { vault_id: vaultToken } };
  }
  return {
    card: {
      vault_id: vaultToken,
      stored_credential: {
        payment_initiator: 'CUSTOMER',
        payment_type: 'ONE_TIME',
        usage: 'SUBSEQUENT',
      },
    },
  };
}

function getAuthorizationResult(
  status: ProcessorPaymentStatus,
): ProcessorResult<Authorization> {
  if (status.state === 'declined') {
    return createRefusal(status.code, status.message);
  }
  if (status.state === 'voided') {
    return { outcome: 'refused', ...describeDecline('ORDER_EXPIRED') };
  }
  if (!('authorizationId' in status)) {
    return UNKNOWN;
  }
  return {
    outcome: 'done',
    value: {
      authorizationId: status.authorizationId,
      newVaultToken:
        status.state === 'authorized' ? status.newVaultToken : null,
    },
  };
}

function getCaptureResult(
  status: ProcessorPaymentStatus,
): ProcessorResult<{ captureId: string }> {
  if (status.state === 'capture_declined') {
    return createRefusal(status.code, status.message);
  }
  return 'captureId' in status
    ? { outcome: 'done', value: { captureId: status.captureId } }
    : UNKNOWN;
}

/** The operations that move money, and the look-up that resolves an unknown outcome. */
export function createPayPalTransactions(
  client: PayPalClient,
): Omit<PaymentProcessor, keyof PaymentApprovals> {
  async function lookUpPayment(
    payment: PaymentReference,
  ): Promise<ProcessorResult<ProcessorPaymentStatus>> {
    const response = await fetchPayPalOrder(client, payment.processorReference);
    if (response.outcome === 'done') {
      return { outcome: 'done', value: readPaymentStatus(response.body) };
    }
    // PayPal deletes an order that expired without being authorized.
    return response.outcome === 'refused' && response.status === 404
      ? { outcome: 'done', value: { state: 'not_authorized' } }
      : UNKNOWN;
  }

  return {
    lookUpPayment,

    async authorizePayment(payment) {
      const { type, vaultToken } = payment;
      const response = await client.sendRequest({
        operation: 'authorize',
        method: 'POST',
        path: `/v2/checkout/orders/${payment.processorReference}/authorize`,
        requestId: `${payment.paymentId}-authorize`,
        body: vaultToken
          ? { payment_source: buildVaultSource(type, vaultToken) }
          : {},
        responseSchema: paypalOrderSchema,
      });
      if (response.outcome === 'unknown') {
        return UNKNOWN;
      }
      if (response.outcome === 'done') {
        return getAuthorizationResult(readPaymentStatus(response.body));
      }
      if (
        response.issue === 'ORDER_ALREADY_AUTHORIZED' ||
        response.issue === 'ORDER_COMPLETED_OR_VOIDED'
      ) {
        const lookUp = await lookUpPayment(payment);
        return lookUp.outcome === 'done'
          ? getAuthorizationResult(lookUp.value)
          : UNKNOWN;
      }
      return { outcome: 'refused', ...describeDecline(response.issue) };
    },

    async capturePayment(payment) {
      const response = await client.sendRequest({
        operation: 'capture',
        method: 'POST',
        path: `/v2/payments/authorizations/${payment.authorizationId}/capture`,
        requestId: `${payment.paymentId}-capture`,
        body: { invoice_id: payment.orderId, final_capture: true },
        responseSchema: transactionSchema,
      });
      if (response.outcome === 'unknown') {
        return UNKNOWN;
      }
      if (response.outcome === 'done') {
        return getCaptureResult(
          readCaptureStatus(payment.authorizationId, response.body),
        );
      }
      if (
        response.issue === 'AUTHORIZATION_ALREADY_CAPTURED' ||
        response.issue === 'DUPLICATE_INVOICE_ID'
      ) {
        const lookUp = await lookUpPayment(payment);
        return lookUp.outcome === 'done'
          ? getCaptureResult(lookUp.value)
          : UNKNOWN;
      }
      return createRefusal(
        response.issue,
        'The payment could not be completed.',
      );
    },

    async voidPayment(payment) {
      const response = await client.sendRequest({
        operation: 'void',
        method: 'POST',
        path: `/v2/payments/authorizations/${payment.authorizationId}/void`,
        requestId: `${payment.paymentId}-void`,
        responseSchema: z.unknown(),
      });
      if (response.outcome === 'unknown') {
        return UNKNOWN;
      }
      if (
        response.outcome === 'done' ||
        response.issue === 'PREVIOUSLY_VOIDED' ||
        response.issue === 'AUTHORIZATION_EXPIRED'
      ) {
        return DONE;
      }
      return createRefusal(response.issue, 'The hold could not be released.');
    },

    async refundPayment(payment) {
      const response = await client.sendRequest({
        operation: 'refund',
        method: 'POST',
        path: `/v2/payments/captures/${payment.captureId}/refund`,
        requestId: `${payment.paymentId}-refund`,
        body: {},
        responseSchema: transactionSchema,
      });
      if (response.outcome === 'unknown') {
        return UNKNOWN;
      }
      const statusOrIssue =
        response.outcome === 'done' ? response.body.status : response.issue;
      switch (statusOrIssue) {
        case 'COMPLETED':
        case 'CAPTURE_FULLY_REFUNDED':
          return DONE;
        case 'PENDING':
        case 'PENDING_CAPTURE':
          return UNKNOWN;
        default:
          return createRefusal(statusOrIssue, 'The refund could not be made.');
      }
    },
  };
}

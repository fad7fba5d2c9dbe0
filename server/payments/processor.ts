import type { PaymentType } from '../../core/api/payments';
import type { PaymentApprovals } from '../paymentMethods/paymentApprovals';

/**
 * No method throws for a processor or network failure. A timeout, a 5xx and a
 * pending answer are all `unknown`. `message` is written for the traveler.
 */
export type ProcessorResult<Value> =
  | { outcome: 'done'; value: Value }
  | { outcome: 'refused'; code: string; message: string }
  | { outcome: 'unknown' };

/** A verified way to pay one amount once. No money has moved yet. */
export interface PaymentSource {
  type: PaymentType;
  label: string;
  last4: string | null;
  /** The processor's id for this payment. It is stored before authorizing, so a look-up always works. */
  processorReference: string;
  /** Set when paying with a saved method. */
  vaultToken: string | null;
}

/** Each request id derives from `paymentId` and the operation, so repeating a call is safe. */
export interface PaymentReference {
  paymentId: string;
  orderId: string;
  processorReference: string;
  amountCents: number;
}

export interface Authorization {
  authorizationId: string;
  /** Set when the traveler asked to save this method and the processor stored it. */
  newVaultToken: string | null;
}

export type ProcessorPaymentStatus =
  | { state: 'not_authorized' | 'authorization_pending' | 'voided' }
  | { state: 'declined'; code: string; message: string }
  | ({ state: 'authorized' } & Authorization)
  | { state: 'capture_pending'; authorizationId: string }
  | {
      state: 'capture_declined';
      authorizationId: string;
      code: string;
      message: string;
    }
  | {
      state: 'captured' | 'refund_pending' | 'refunded';
      authorizationId: string;
      captureId: string;
    };

export interface PaymentProcessor extends PaymentApprovals {
  authorizePayment(
    payment: PaymentReference & Pick<PaymentSource, 'type' | 'vaultToken'>,
  ): Promise<ProcessorResult<Authorization>>;
  capturePayment(
    payment: PaymentReference & { authorizationId: string },
  ): Promise<ProcessorResult<{ captureId: string }>>;
  voidPayment(
    payment: PaymentReference & { authorizationId: string },
  ): Promise<ProcessorResult<null>>;
  refundPayment(
    payment: PaymentReference & { captureId: string },
  ): Promise<ProcessorResult<null>>;
  lookUpPayment(
    payment: PaymentReference,
  ): Promise<ProcessorResult<ProcessorPaymentStatus>>;
}

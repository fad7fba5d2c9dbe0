import type { IncomingHttpHeaders } from 'node:http';
import type { PaymentPageDetails, PaymentType } from '../../core/api/payments';
import type { PaymentSource, ProcessorResult } from '../payments/processor';

export const INVALID_TOKEN_REFUSAL = {
  outcome: 'refused',
  code: 'payment_token_invalid',
  message:
    'That payment is no longer valid, and you were not charged. Please pay again.',
} as const;

export const UNAVAILABLE_TYPE_REFUSAL = {
  outcome: 'refused',
  code: 'payment_unavailable',
  message: 'That payment method is not available right now. Choose another.',
} as const;

export const INVALID_WEBHOOK_REFUSAL = {
  outcome: 'refused',
  code: 'webhook_invalid',
  message: 'The webhook signature could not be verified.',
} as const;

export interface PaymentRequest {
  userId: string;
  type: PaymentType;
  amountCents: number;
}

export interface ApprovalOptions {
  saveMethod: boolean;
  returnUrl: string;
  cancelUrl: string;
}

export type ProcessorEvent =
  | { type: 'payment_changed'; processorReference: string }
  | { type: 'capture_returned'; captureId: string }
  | { type: 'method_saved'; processorReference: string; vaultToken: string }
  | { type: 'method_removed'; vaultToken: string }
  | { type: 'ignored' };

/** The processor's operations that come before authorization, and its vault. */
export interface PaymentApprovals {
  /** Holds no secret: every field is served to clients. */
  publicConfig: Pick<PaymentPageDetails, 'clientId' | 'environment'> & {
    availableTypes: PaymentType[];
    applePayDomainAssociation: string | null;
  };
  /** Moves no money. `approval` is null for a saved method, which needs none. */
  createPayment(
    request: PaymentRequest,
    approval: ApprovalOptions | null,
  ): Promise<ProcessorResult<{ processorReference: string }>>;
  /**
   * Refuses a `token` that was issued for another user or amount, or that
   * failed 3-D Secure. The value is null while the traveler has not approved.
   */
  verifyApproval(
    request: PaymentRequest,
    token: string,
  ): Promise<ProcessorResult<PaymentSource | null>>;
  /** Deleting a `vaultToken` that no longer exists succeeds. */
  deleteVaultToken(vaultToken: string): Promise<ProcessorResult<null>>;
  verifyWebhook(
    headers: IncomingHttpHeaders,
    rawBody: string,
  ): Promise<ProcessorResult<ProcessorEvent>>;
}

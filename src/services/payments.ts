import type {
  CreatePaymentSessionRequest,
  PaymentApproval,
  PaymentType,
} from '../../core/api/payments';

export interface PaymentService {
  /** The payment types that can work on this device. */
  supportedTypes: PaymentType[];
  /**
   * Asks the traveler to approve a payment; no money moves. Call it
   * synchronously from the tap, or a browser blocks its window. Aborting
   * `signal` closes the payment page. Rejects when the API call fails.
   */
  requestApproval(
    request: CreatePaymentSessionRequest,
    signal: AbortSignal,
  ): Promise<PaymentApproval>;
}

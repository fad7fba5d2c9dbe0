import type { PayPalNamespace } from '@paypal/paypal-js/sdk-v5';
import type { PaymentPageDetails } from '../core/api/payments';

export interface FlowContext {
  paypal: PayPalNamespace;
  details: PaymentPageDetails;
  onApprove(): void;
}

/** How one payment type gets the traveler's approval. */
export interface PaymentFlow {
  title: string;
  /** The value of the SDK's `components` parameter. */
  sdkComponent: string;
  /** Resolves to false when the type cannot work for this device or merchant. */
  render(context: FlowContext): Promise<boolean>;
}

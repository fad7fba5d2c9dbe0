import type { PaymentFlow } from './paymentFlow';
import { getElement, setText } from './view';

export const paypalFlow: PaymentFlow = {
  title: 'Pay with PayPal',
  sdkComponent: 'buttons',

  async render({ paypal, details, onApprove }) {
    const buttons = paypal.Buttons?.({
      fundingSource: 'paypal',
      style: { label: 'pay', height: 52, borderRadius: 12 },
      createOrder: async () => details.processorReference,
      onApprove: async () => onApprove(),
      onError: () =>
        setText(
          'error',
          'PayPal could not approve this payment, and you were not charged. Please try again.',
        ),
    });
    if (!buttons?.isEligible()) {
      return false;
    }
    await buttons.render(getElement('wallet-button'));
    return true;
  },
};

import {
  loadCustomScript,
  type PayPalGooglePay,
} from '@paypal/paypal-js/sdk-v5';
import { formatDecimalAmount } from '../core/money';
import type { PaymentFlow } from './paymentFlow';
import { getElement, setText } from './view';

const CLIENT_SCRIPT_URL = 'https://pay.google.com/gp/p/js/pay.js';

async function confirmPayment(
  googlePay: PayPalGooglePay,
  orderId: string,
  { paymentMethodData }: google.payments.api.PaymentData,
): Promise<void> {
  const { status } = await googlePay.confirmOrder({
    orderId,
    paymentMethodData,
  });
  if (status === 'PAYER_ACTION_REQUIRED') {
    // Runs 3-D Secure; the server checks its result.
    await googlePay.initiatePayerAction({ orderId });
  } else if (status !== 'APPROVED') {
    throw new Error(`confirmOrder returned the status "${status}"`);
  }
}

function handlePaymentError(error: { statusCode?: string }): void {
  if (error.statusCode !== 'CANCELED') {
    setText(
      'error',
      'Google Pay could not approve this payment, and you were not charged. Please try again.',
    );
  }
}

export const googlePayFlow: PaymentFlow = {
  title: 'Pay with Google Pay',
  sdkComponent: 'googlepay',

  async render({ paypal, details, onApprove }) {
    const googlePay = paypal.Googlepay?.();
    if (!googlePay) {
      return false;
    }
    const [config] = await Promise.all([
      googlePay.config(),
      loadCustomScript({ url: CLIENT_SCRIPT_URL }),
    ]);
    const client = new google.payments.api.PaymentsClient({
      environment: details.environment === 'production' ? 'PRODUCTION' : 'TEST',
    });
    const baseRequest = {
      apiVersion: 2,
      apiVersionMinor: 0,
      allowedPaymentMethods: config.allowedPaymentMethods,
    };
    if (
      !config.isEligible ||
      !(await client.isReadyToPay(baseRequest)).result
    ) {
      return false;
    }

    const request: google.payments.api.PaymentDataRequest = {
      ...baseRequest,
      merchantInfo: config.merchantInfo,
      transactionInfo: {
        countryCode: config.countryCode,
        currencyCode: 'USD',
        totalPriceStatus: 'FINAL',
        totalPrice: formatDecimalAmount(details.amountCents),
      },
    };
    const button = client.createButton({
      buttonType: 'pay',
      buttonSizeMode: 'fill',
      buttonRadius: 12,
      onClick: () =>
        client
          .loadPaymentData(request)
          .then(paymentData =>
            confirmPayment(googlePay, details.processorReference, paymentData),
          )
          .then(onApprove, handlePaymentError),
    });
    getElement('wallet-button').append(button);
    return true;
  },
};

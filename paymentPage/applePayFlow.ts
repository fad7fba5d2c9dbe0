import {
  loadCustomScript,
  type PayPalApplePay,
} from '@paypal/paypal-js/sdk-v5';
import { formatDecimalAmount } from '../core/money';
import type { FlowContext, PaymentFlow } from './paymentFlow';
import { getElement, setText } from './view';

const BUTTON_SCRIPT_URL =
  'https://applepay.cdn-apple.com/jsapi/1.latest/apple-pay-sdk.js';
const APPLE_PAY_VERSION = 4;

function showApplePayError(): void {
  setText(
    'error',
    'Apple Pay could not approve this payment, and you were not charged. Please try again.',
  );
}

/** Safari allows a session only in a click handler, before any await. */
function beginSession(
  applePay: PayPalApplePay,
  request: ApplePayJS.ApplePayPaymentRequest,
  { details, onApprove }: FlowContext,
): void {
  const session = new ApplePaySession(APPLE_PAY_VERSION, request);

  session.onvalidatemerchant = async ({ validationURL }) => {
    try {
      const { merchantSession } = await applePay.validateMerchant({
        validationUrl: validationURL,
        displayName: request.total.label,
      });
      session.completeMerchantValidation(merchantSession);
    } catch {
      showApplePayError();
      session.abort();
    }
  };

  session.onpaymentauthorized = async ({ payment }) => {
    try {
      await applePay.confirmOrder({
        orderId: details.processorReference,
        token: payment.token,
        billingContact: payment.billingContact,
      });
    } catch {
      showApplePayError();
      session.completePayment({ status: ApplePaySession.STATUS_FAILURE });
      return;
    }
    session.completePayment({ status: ApplePaySession.STATUS_SUCCESS });
    onApprove();
  };

  session.begin();
}

export const applePayFlow: PaymentFlow = {
  title: 'Pay with Apple Pay',
  sdkComponent: 'applepay',

  async render(context) {
    const applePay = context.paypal.Applepay?.();
    const canDevicePay =
      'ApplePaySession' in window && ApplePaySession.canMakePayments();
    if (!applePay || !canDevicePay) {
      return false;
    }
    const [config] = await Promise.all([
      applePay.config(),
      loadCustomScript({ url: BUTTON_SCRIPT_URL }),
    ]);
    if (!config.isEligible) {
      return false;
    }

    const request: ApplePayJS.ApplePayPaymentRequest = {
      countryCode: config.countryCode,
      merchantCapabilities: config.merchantCapabilities,
      supportedNetworks: config.supportedNetworks,
      currencyCode: 'USD',
      requiredBillingContactFields: ['postalAddress'],
      total: {
        label: 'Preboard',
        type: 'final',
        amount: formatDecimalAmount(context.details.amountCents),
      },
    };
    const button = document.createElement('apple-pay-button');
    button.setAttribute('buttonstyle', 'black');
    button.setAttribute('type', 'order');
    button.addEventListener('click', () =>
      beginSession(applePay, request, context),
    );
    getElement('wallet-button').append(button);
    return true;
  },
};

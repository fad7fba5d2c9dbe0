/// <reference types="applepayjs" />
/// <reference types="googlepay" />
import '@paypal/paypal-js/sdk-v5';

// @paypal/paypal-js has no types for the SDK's `applepay` and `googlepay` components.
declare module '@paypal/paypal-js/sdk-v5' {
  interface PayPalApplePay {
    config(): Promise<
      { isEligible: boolean } & Pick<
        ApplePayJS.ApplePayPaymentRequest,
        'countryCode' | 'merchantCapabilities' | 'supportedNetworks'
      >
    >;
    validateMerchant(options: {
      validationUrl: string;
      displayName: string;
    }): Promise<{ merchantSession: unknown }>;
    confirmOrder(options: {
      orderId: string;
      token: ApplePayJS.ApplePayPaymentToken;
      billingContact?: ApplePayJS.ApplePayPaymentContact;
    }): Promise<unknown>;
  }

  interface PayPalGooglePay {
    config(): Promise<
      { isEligible: boolean; countryCode: string } & Pick<
        google.payments.api.PaymentDataRequest,
        'allowedPaymentMethods' | 'merchantInfo'
      >
    >;
    confirmOrder(options: {
      orderId: string;
      paymentMethodData: google.payments.api.PaymentMethodData;
    }): Promise<{ status: string }>;
    initiatePayerAction(options: { orderId: string }): Promise<unknown>;
  }

  interface PayPalNamespace {
    Applepay?(): PayPalApplePay;
    Googlepay?(): PayPalGooglePay;
  }
}

const DEFAULT_MESSAGE =
  'Your payment was declined. Try another payment method.';

// Four-character codes are the card network's `response_code`; the others are PayPal's `issue`.
// Fraud and stolen-card codes are absent on purpose: the payer gets the default message.
const DECLINE_REASONS = [
  {
    codes: ['5120'],
    message:
      'Your card was declined for insufficient funds. Try another payment method.',
  },
  {
    codes: ['5400', 'CARD_EXPIRED', 'REFERENCED_CARD_EXPIRED'],
    message: 'Your card has expired. Try another payment method.',
  },
  {
    codes: ['5110', '00N7', '1382', 'INVALID_SECURITY_CODE_LENGTH'],
    message:
      'The security code did not match your card. Check it and try again.',
  },
  {
    codes: ['0500', '5100'],
    message:
      'Your bank declined this payment. Contact your bank or try another payment method.',
  },
  {
    codes: ['5650', 'PAYER_ACTION_REQUIRED'],
    message:
      'This payment needs your confirmation. Choose to pay with a new card or with PayPal, and enter your details again.',
  },
  {
    codes: ['CARD_BRAND_NOT_SUPPORTED'],
    message: 'That card brand is not accepted. Try another payment method.',
  },
  {
    codes: ['PAYER_ACCOUNT_LOCKED_OR_CLOSED', 'PAYER_ACCOUNT_RESTRICTED'],
    message:
      'Your PayPal account cannot make payments right now. Contact PayPal or pay by card.',
  },
  {
    codes: [
      'AGREEMENT_ALREADY_CANCELLED',
      'BILLING_AGREEMENT_NOT_FOUND',
      'TOKEN_EXPIRED',
      'TOKEN_ID_NOT_FOUND',
    ],
    message:
      'That saved payment method no longer works. Choose another payment method.',
  },
  {
    codes: ['ORDER_EXPIRED', 'ORDER_NOT_APPROVED'],
    message: 'That payment approval is no longer valid. Please pay again.',
  },
];

export function describeDecline(paypalCode = '') {
  const reason = DECLINE_REASONS.find(({ codes }) =>
    codes.includes(paypalCode),
  );
  return {
    code: 'payment_declined',
    message: reason?.message ?? DEFAULT_MESSAGE,
  };
}

import { paymentTypeSchema } from '../../core/api/payments';
import { formatDecimalAmount } from '../../core/money';
import { PAYMENT_TYPE_LABELS } from '../../core/paymentSummary';
import {
  INVALID_TOKEN_REFUSAL,
  type PaymentRequest,
} from '../paymentMethods/paymentApprovals';
import type { PaymentSource, ProcessorResult } from '../payments/processor';
import type { PayPalClient } from './paypalClient';
import {
  fetchPayPalOrder,
  type PayPalCard,
  type PayPalOrder,
} from './paypalOrder';

const ORDER_ID_PATTERN = /^[A-Z0-9]{1,36}$/;
const UNAPPROVED_STATUSES = ['CREATED', 'PAYER_ACTION_REQUIRED'];
// Not enrolled, system unavailable, bypassed: the issuer ran no check that could fail.
const UNCHECKED_ENROLLMENT_STATUSES = ['N', 'U', 'B'];

const CARD_BRAND_LABELS: Record<string, string> = {
  VISA: 'Visa',
  MASTERCARD: 'Mastercard',
  AMEX: 'Amex',
  DISCOVER: 'Discover',
  DINERS: 'Diners Club',
  JCB: 'JCB',
  MAESTRO: 'Maestro',
  CHINA_UNION_PAY: 'UnionPay',
};

/** Follows the recommended actions in PayPal's "3D Secure response parameters". */
function isThreeDSecureAcceptable(card: PayPalCard | undefined): boolean {
  const result = card?.authentication_result;
  if (!result?.liability_shift && !result?.three_d_secure) {
    return true;
  }
  if (result.liability_shift === 'NO') {
    return UNCHECKED_ENROLLMENT_STATUSES.includes(
      result.three_d_secure?.enrollment_status ?? '',
    );
  }
  return ['POSSIBLE', 'YES'].includes(result.liability_shift ?? '');
}

/** The public client id lets anyone create an order with any payee, so every field is checked. */
function isOrderForRequest(
  order: PayPalOrder,
  request: PaymentRequest,
  merchantId: string,
): boolean {
  const [unit] = order.purchase_units;
  return (
    order.intent === 'AUTHORIZE' &&
    order.purchase_units.length === 1 &&
    unit?.custom_id === request.userId &&
    unit.payee?.merchant_id === merchantId &&
    unit.amount?.currency_code === 'USD' &&
    unit.amount.value === formatDecimalAmount(request.amountCents)
  );
}

function readApprovedSource(
  order: PayPalOrder,
): ProcessorResult<PaymentSource> {
  const source = order.payment_source;
  const type = paymentTypeSchema.options.find(option => source[option]);
  if (order.status !== 'APPROVED' || !type) {
    return INVALID_TOKEN_REFUSAL;
  }
  const card = source.card ?? source.apple_pay?.card ?? source.google_pay?.card;
  if (!isThreeDSecureAcceptable(card)) {
    return {
      outcome: 'refused',
      code: 'payment_declined',
      message:
        'Your bank could not verify this card. Try again or use another payment method.',
    };
  }
  const brandLabel = CARD_BRAND_LABELS[source.card?.brand ?? ''];
  return {
    outcome: 'done',
    value: {
      type,
      label: brandLabel ?? PAYMENT_TYPE_LABELS[type],
      last4: card?.last_digits ?? null,
      processorReference: order.id,
      vaultToken: null,
    },
  };
}

/** `token` is a PayPal order id, as sent by the app. */
export async function verifyApproval(
  client: PayPalClient,
  merchantId: string,
  request: PaymentRequest,
  token: string,
): Promise<ProcessorResult<PaymentSource | null>> {
  if (!ORDER_ID_PATTERN.test(token)) {
    return INVALID_TOKEN_REFUSAL;
  }
  const response = await fetchPayPalOrder(client, token);
  if (response.outcome === 'unknown') {
    return response;
  }
  if (
    response.outcome === 'refused' ||
    !isOrderForRequest(response.body, request, merchantId)
  ) {
    return INVALID_TOKEN_REFUSAL;
  }
  if (UNAPPROVED_STATUSES.includes(response.body.status)) {
    return { outcome: 'done', value: null };
  }
  return readApprovedSource(response.body);
}

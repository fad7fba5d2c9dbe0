import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import type { PaymentType } from '../../core/api/payments';
import { formatDecimalAmount } from '../../core/money';
import {
  UNAVAILABLE_TYPE_REFUSAL,
  type ApprovalOptions,
  type PaymentRequest,
} from '../paymentMethods/paymentApprovals';
import type { ProcessorResult } from '../payments/processor';
import type { PayPalClient } from './paypalClient';

const VERIFICATION = { method: 'SCA_WHEN_REQUIRED' };

function buildPaymentSource(type: PaymentType, approval: ApprovalOptions) {
  const returnUrls = {
    return_url: approval.returnUrl,
    cancel_url: approval.cancelUrl,
  };
  const vault = approval.saveMethod
    ? { store_in_vault: 'ON_SUCCESS' }
    : undefined;

  switch (type) {
    case 'card':
      return {
        card: {
          experience_context: returnUrls,
          attributes: { verification: VERIFICATION, vault },
        },
      };
    case 'paypal':
      return {
        paypal: {
          experience_context: {
            ...returnUrls,
            brand_name: 'Preboard',
            shipping_preference: 'NO_SHIPPING',
            user_action: 'PAY_NOW',
            payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
          },
          attributes: vault && {
            vault: {
              ...vault,
              usage_type: 'MERCHANT',
              // Two users who share a PayPal account each get a token of their own.
              permit_multiple_payment_tokens: true,
            },
          },
        },
      };
    case 'google_pay':
      return { google_pay: { attributes: { verification: VERIFICATION } } };
    case 'apple_pay':
      // The payment page attaches the source with `confirmOrder`.
      return undefined;
  }
}

/** Creates a PayPal order. A saved method is attached only on authorization, so no money moves here. */
export async function createPayment(
  client: PayPalClient,
  request: PaymentRequest,
  approval: ApprovalOptions | null,
): Promise<ProcessorResult<{ processorReference: string }>> {
  const response = await client.sendRequest({
    operation: 'createOrder',
    method: 'POST',
    path: '/v2/checkout/orders',
    requestId: randomUUID(),
    body: {
      intent: 'AUTHORIZE',
      purchase_units: [
        {
          description: 'Preboard pickup order',
          custom_id: request.userId,
          amount: {
            currency_code: 'USD',
            value: formatDecimalAmount(request.amountCents),
          },
        },
      ],
      payment_source: approval
        ? buildPaymentSource(request.type, approval)
        : undefined,
    },
    responseSchema: z.object({ id: z.string() }),
  });
  if (response.outcome === 'unknown') {
    return response;
  }
  if (response.outcome === 'refused') {
    return UNAVAILABLE_TYPE_REFUSAL;
  }
  return { outcome: 'done', value: { processorReference: response.body.id } };
}

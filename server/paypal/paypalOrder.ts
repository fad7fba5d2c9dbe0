import * as z from 'zod';
import type { PayPalClient } from './paypalClient';

// Only the fields that the adapter reads. Statuses are strings, since PayPal adds values.
const attributesSchema = z.object({
  vault: z.object({ id: z.string().optional() }).optional(),
});

const cardSchema = z
  .object({
    brand: z.string(),
    last_digits: z.string(),
    attributes: attributesSchema,
    authentication_result: z
      .object({
        liability_shift: z.string(),
        three_d_secure: z.object({ enrollment_status: z.string().optional() }),
      })
      .partial(),
  })
  .partial();
export type PayPalCard = z.infer<typeof cardSchema>;

const walletSchema = z.object({ card: cardSchema.optional() });

/** An authorization, a capture or a refund. */
export const transactionSchema = z.object({
  id: z.string(),
  status: z.string(),
  processor_response: z
    .object({ response_code: z.string().optional() })
    .optional(),
});
export type PayPalTransaction = z.infer<typeof transactionSchema>;

const purchaseUnitSchema = z
  .object({
    custom_id: z.string(),
    amount: z.object({ currency_code: z.string(), value: z.string() }),
    payee: z.object({ merchant_id: z.string().optional() }),
    payments: z
      .object({
        authorizations: z.array(transactionSchema),
        captures: z.array(transactionSchema),
        refunds: z.array(transactionSchema),
      })
      .partial(),
  })
  .partial();

export const paypalOrderSchema = z.object({
  id: z.string(),
  status: z.string(),
  intent: z.string().optional(),
  purchase_units: z.array(purchaseUnitSchema).default([]),
  payment_source: z
    .object({
      card: cardSchema,
      paypal: z.object({ attributes: attributesSchema.optional() }),
      apple_pay: walletSchema,
      google_pay: walletSchema,
    })
    .partial()
    .default({}),
});
export type PayPalOrder = z.infer<typeof paypalOrderSchema>;

export function fetchPayPalOrder(client: PayPalClient, paypalOrderId: string) {
  return client.sendRequest({
    operation: 'getOrder',
    method: 'GET',
    path: `/v2/checkout/orders/${paypalOrderId}`,
    responseSchema: paypalOrderSchema,
  });
}

import * as z from 'zod';

export const paymentTypeSchema = z.enum(
  ['card', 'paypal', 'apple_pay', 'google_pay'],
  'Choose a payment method.',
);
export type PaymentType = z.infer<typeof paymentTypeSchema>;

export const paymentStateSchema = z.enum([
  'not_required',
  'authorizing',
  'declined',
  'authorized',
  'capturing',
  'captured',
  'voiding',
  'voided',
  'refunding',
  'refunded',
]);
export type PaymentState = z.infer<typeof paymentStateSchema>;

/** The processor's token stays on the server; `id` is the token to pay with. */
export const paymentMethodSchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: paymentTypeSchema,
  label: z.string(),
  last4: z.string().nullable(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

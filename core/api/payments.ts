import * as z from 'zod';
import { centsSchema } from './common';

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

export const paymentOptionsSchema = z.object({
  /** Newest first. */
  savedMethods: z.array(paymentMethodSchema),
  /** The types that the processor account is set up for. */
  availableTypes: z.array(paymentTypeSchema),
});
export type PaymentOptions = z.infer<typeof paymentOptionsSchema>;

export const createPaymentSessionRequestSchema = z.object({
  type: paymentTypeSchema,
  amountCents: centsSchema.min(1, 'A free order needs no payment.'),
  saveMethod: z.boolean(),
});
export type CreatePaymentSessionRequest = z.infer<
  typeof createPaymentSessionRequestSchema
>;

export const paymentSessionSchema = z.object({
  id: z.string(),
  pageUrl: z.string(),
});
export type PaymentSession = z.infer<typeof paymentSessionSchema>;

/** An approval holds no money until its `token` is sent to `POST /orders`. */
export const paymentApprovalSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('not_approved') }),
  z.object({ state: z.literal('approved'), token: z.string() }),
  z.object({ state: z.literal('failed'), message: z.string() }),
]);
export type PaymentApproval = z.infer<typeof paymentApprovalSchema>;

export const paymentPageDetailsSchema = z.object({
  ...createPaymentSessionRequestSchema.shape,
  processorReference: z.string(),
  clientId: z.string(),
  environment: z.enum(['production', 'sandbox']),
});
export type PaymentPageDetails = z.infer<typeof paymentPageDetailsSchema>;

import * as z from 'zod';
import { MAX_REASON_LENGTH } from '../limits';
import { createRequiredTextSchema } from './common';
import { paymentStateSchema, paymentTypeSchema } from './payments';

/** A payment that the server could not settle by itself. */
export const attentionPaymentSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  pickupCode: z.string(),
  restaurantName: z.string(),
  airportCode: z.string(),
  timezone: z.string(),
  createdAt: z.string(),
  amountCents: z.int(),
  type: paymentTypeSchema,
  label: z.string(),
  last4: z.string().nullable(),
  state: paymentStateSchema,
  /** The processor's ids, to search for in its dashboard. */
  processorReference: z.string().nullable(),
  authorizationId: z.string().nullable(),
  captureId: z.string().nullable(),
  /** Null in the answer to a retry that succeeded, and to a resolve. */
  attentionReason: z.string().nullable(),
  attemptCount: z.int(),
  nextAttemptAt: z.string().nullable(),
});
export type AttentionPayment = z.infer<typeof attentionPaymentSchema>;

/** Oldest first. */
export const attentionPaymentListSchema = z.object({
  payments: z.array(attentionPaymentSchema),
});
export type AttentionPaymentList = z.infer<typeof attentionPaymentListSchema>;

/** Records that the operator released or refunded the money outside Preboard. */
export const resolvePaymentRequestSchema = z.object({
  note: createRequiredTextSchema('The note', MAX_REASON_LENGTH),
});
export type ResolvePaymentRequest = z.input<typeof resolvePaymentRequestSchema>;

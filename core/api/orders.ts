import * as z from 'zod';
import {
  MAX_ITEM_NOTE_LENGTH,
  MAX_LINE_OPTIONS,
  MAX_LINE_QUANTITY,
  MAX_ORDER_LINES,
  MAX_ORDER_NOTE_LENGTH,
  MAX_REASON_LENGTH,
} from '../limits';
import { ORDER_STATUSES } from '../orderStatus';
import {
  apiErrorSchema,
  centsSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from './common';
import { couponCodeSchema } from './coupons';
import { paymentStateSchema, paymentTypeSchema } from './payments';
import { restaurantSchema } from './restaurants';

const QUANTITY_MESSAGE = `Choose a quantity from 1 to ${MAX_LINE_QUANTITY}.`;
const MAX_DELAY_MINUTES = 120;
const DELAY_MESSAGE = `Choose a delay of 1 to ${MAX_DELAY_MINUTES} minutes.`;
const IDEMPOTENCY_KEY_MESSAGE =
  'Send an Idempotency-Key of 1 to 100 printable ASCII characters.';

export const idempotencyKeySchema = z
  .string(IDEMPOTENCY_KEY_MESSAGE)
  .regex(/^[ -~]{1,100}$/, IDEMPOTENCY_KEY_MESSAGE);

export const orderStatusSchema = z.enum(ORDER_STATUSES);
const pickupTypeSchema = z.enum(
  ['asap', 'scheduled'],
  'Choose ASAP or a scheduled pickup.',
);
export type PickupType = z.infer<typeof pickupTypeSchema>;

const orderLineSchema = z.object({
  itemId: z.string(),
  name: z.string(),
  optionIds: z.array(z.string()),
  optionNames: z.array(z.string()),
  quantity: z.int(),
  unitCents: z.int(),
  note: z.string().nullable(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

/** The restaurant as it was at purchase. */
export const orderRestaurantSchema = restaurantSchema.pick({
  name: true,
  imageUrl: true,
  airportId: true,
  airportCode: true,
  airportName: true,
  timezone: true,
  terminal: true,
  gateNear: true,
  floor: true,
  lat: true,
  lng: true,
  pinPlaced: true,
  pickupPoint: true,
  pickupZone: true,
});
export type OrderRestaurant = z.infer<typeof orderRestaurantSchema>;

export const orderSchema = z.object({
  id: z.string(),
  /** Null once the account is deleted. */
  userId: z.string().nullable(),
  customerName: z.string().nullable(),
  customerPhone: z.string().nullable(),
  restaurantId: z.string(),
  restaurant: orderRestaurantSchema,
  lines: z.array(orderLineSchema),
  note: z.string().nullable(),
  pickupType: pickupTypeSchema,
  pickupAt: z.string(),
  prepMinutes: z.int(),
  /** Starts at `pickupAt`; a late acceptance or a delay moves it. */
  readyEstimateAt: z.string(),
  /** When the order is rejected if it is still placed. */
  acceptDeadlineAt: z.string(),
  status: orderStatusSchema,
  /** Why the order was rejected or cancelled, in words for the traveler. */
  statusReason: z.string().nullable(),
  statusHistory: z.array(
    z.object({ status: orderStatusSchema, at: z.string() }),
  ),
  subtotalCents: z.int(),
  discountCents: z.int(),
  taxRate: z.number(),
  taxCents: z.int(),
  totalCents: z.int(),
  couponCode: z.string().nullable(),
  paymentId: z.string(),
  payment: z.object({
    type: paymentTypeSchema,
    label: z.string(),
    last4: z.string().nullable(),
    state: paymentStateSchema,
  }),
  pickupCode: z.string(),
  createdAt: z.string(),
  /** Increases with every change, so a client can discard a stale copy. */
  version: z.int(),
});
export type Order = z.infer<typeof orderSchema>;

export const orderPageSchema = z.object({
  orders: z.array(orderSchema),
  nextCursor: z.string().nullable(),
});
export type OrderPage = z.infer<typeof orderPageSchema>;

/** A restaurant's active orders, earliest pickup first. */
export const boardSchema = z.object({ orders: z.array(orderSchema) });
export type Board = z.infer<typeof boardSchema>;

export const listOrdersQuerySchema = z.object({
  scope: z.enum(['active', 'past']).optional(),
  cursor: createTextSchema('The cursor', 200).optional(),
});
export type ListOrdersQuery = z.input<typeof listOrdersQuerySchema>;

export const createOrderRequestSchema = z.object({
  restaurantId: idSchema,
  lines: z
    .array(
      z.object({
        itemId: idSchema,
        optionIds: z
          .array(z.string().max(64))
          .max(
            MAX_LINE_OPTIONS,
            `An item can have at most ${MAX_LINE_OPTIONS} options.`,
          ),
        quantity: z
          .int(QUANTITY_MESSAGE)
          .min(1, QUANTITY_MESSAGE)
          .max(MAX_LINE_QUANTITY, QUANTITY_MESSAGE),
        note: createTextSchema('An item note', MAX_ITEM_NOTE_LENGTH).nullish(),
      }),
    )
    .min(1, 'Add at least one item.')
    .max(
      MAX_ORDER_LINES,
      `An order can have at most ${MAX_ORDER_LINES} different items.`,
    ),
  note: createTextSchema('The order note', MAX_ORDER_NOTE_LENGTH).nullish(),
  pickupType: pickupTypeSchema,
  pickupAt: instantSchema.nullish(),
  couponCode: couponCodeSchema.nullish(),
  expectedTotalCents: centsSchema,
  /** `token` is an approved payment's token or a saved method's id. A zero total needs no payment. */
  payment: z
    .object({
      type: paymentTypeSchema,
      token: createRequiredTextSchema('The payment token', 200),
    })
    .nullish(),
});
export type CreateOrderRequest = z.input<typeof createOrderRequestSchema>;

/** What became of the `POST /orders` that used an idempotency key. */
export const checkoutOutcomeSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('not_received') }),
  z.object({ state: z.literal('pending') }),
  z.object({ state: z.literal('placed'), order: orderSchema }),
  z.object({ state: z.literal('failed'), error: apiErrorSchema }),
]);
export type CheckoutOutcome = z.infer<typeof checkoutOutcomeSchema>;

export const rescheduleOrderRequestSchema = z.object({
  pickupAt: instantSchema,
});

export const confirmNotificationRequestSchema = z.object({
  status: orderStatusSchema,
});

export const changeOrderStatusRequestSchema = z.object({
  status: orderStatusSchema,
  reason: createTextSchema('The reason', MAX_REASON_LENGTH).nullish(),
  /** The pickup time that staff saw. The change is refused if the traveler has moved it since. */
  expectedPickupAt: instantSchema.nullish(),
});
export type ChangeOrderStatusRequest = z.input<
  typeof changeOrderStatusRequestSchema
>;

export const delayOrderRequestSchema = z.object({
  minutes: z
    .int(DELAY_MESSAGE)
    .min(1, DELAY_MESSAGE)
    .max(MAX_DELAY_MINUTES, DELAY_MESSAGE),
});

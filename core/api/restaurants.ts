import * as z from 'zod';

const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Write times as HH:mm, such as 06:30.');

/** Day 0 is Sunday. A close at or before the open runs into the next day. */
export const openingPeriodSchema = z.object({
  day: z.int().min(0).max(6),
  open: timeOfDaySchema,
  close: timeOfDaySchema,
});
export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;

export const pickupZoneSchema = z.enum(['before_security', 'after_security']);
export type PickupZone = z.infer<typeof pickupZoneSchema>;

export const restaurantSchema = z.object({
  id: z.string(),
  airportId: z.string(),
  airportCode: z.string(),
  airportName: z.string(),
  timezone: z.string(),
  name: z.string(),
  cuisine: z.string(),
  /** A path on the API server; append `?width=` with one of IMAGE_WIDTHS. */
  imageUrl: z.string().nullable(),
  /** One of the airport's `terminals`. */
  terminal: z.string(),
  /** A bare gate name such as "B22"; empty when no gate is near. */
  gateNear: z.string(),
  floor: z.int(),
  lat: z.number(),
  lng: z.number(),
  /** False until a manager places the pin; `lat` and `lng` are then the airport's. */
  pinPlaced: z.boolean(),
  hours: z.array(openingPeriodSchema),
  /** Airport-local dates (YYYY-MM-DD) on which no period starts. */
  closedDates: z.array(z.string()),
  prepMinutes: z.int(),
  /** Rush-hour addition to `prepMinutes`; see getPrepMinutes. */
  extraPrepMinutes: z.int(),
  /** Most orders per quarter hour of pickup time; null for no limit. */
  slotOrderLimit: z.int().nullable(),
  pickupPoint: z.string(),
  pickupZone: pickupZoneSchema,
  acceptingOrders: z.boolean(),
  taxRate: z.number(),
});
export type Restaurant = z.infer<typeof restaurantSchema>;

export const pickupSlotsSchema = z.object({
  asap: z.boolean(),
  slots: z.array(z.string()),
});
export type PickupSlots = z.infer<typeof pickupSlotsSchema>;

import * as z from 'zod';
import { isTimezoneValid } from '../time';
import {
  centsSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
} from './common';
import { couponCodeSchema, couponSchema } from './coupons';
import { restaurantFieldsSchema } from './restaurantSettings';
import { restaurantSummarySchema, searchTextSchema } from './staff';

const MAX_TERMINALS = 30;
const MAX_COUPON_RESTAURANTS = 200;
const LATITUDE_MESSAGE = 'The latitude must be a number from -90 to 90.';
const LONGITUDE_MESSAGE = 'The longitude must be a number from -180 to 180.';

export const airportCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Enter the 3-letter IATA code, such as JFK.');

/** What the public data says of an airport. `city` is empty when it is not listed. */
export const airportDetailsSchema = z.object({
  name: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  timezone: z.string(),
});
export type AirportDetails = z.infer<typeof airportDetailsSchema>;

export const newAirportSchema = z.strictObject({
  code: airportCodeSchema,
  name: createRequiredTextSchema('The name', 120),
  city: createRequiredTextSchema('The city', 80),
  lat: z
    .number(LATITUDE_MESSAGE)
    .min(-90, LATITUDE_MESSAGE)
    .max(90, LATITUDE_MESSAGE),
  lng: z
    .number(LONGITUDE_MESSAGE)
    .min(-180, LONGITUDE_MESSAGE)
    .max(180, LONGITUDE_MESSAGE),
  timezone: createRequiredTextSchema('The time zone', 64).refine(
    isTimezoneValid,
    'Choose a time zone such as America/New_York.',
  ),
  terminals: z
    .array(restaurantFieldsSchema.shape.terminal)
    .min(1, 'Add at least one terminal.')
    .max(
      MAX_TERMINALS,
      `An airport can have at most ${MAX_TERMINALS} terminals.`,
    )
    .refine(
      names =>
        new Set(names.map(name => name.toLowerCase())).size === names.length,
      'Each terminal needs a different name.',
    ),
});
export type NewAirport = z.infer<typeof newAirportSchema>;

export const airportChangesSchema = newAirportSchema
  .extend({ indoorMapAvailable: z.boolean() })
  .partial();
export type AirportChanges = z.infer<typeof airportChangesSchema>;

export const newRestaurantSchema = restaurantFieldsSchema
  .pick({
    name: true,
    cuisine: true,
    terminal: true,
    gateNear: true,
    pickupPoint: true,
    pickupZone: true,
    taxRate: true,
    prepMinutes: true,
    hours: true,
  })
  .partial({ gateNear: true, prepMinutes: true, hours: true })
  .extend({ airportId: idSchema });
export type NewRestaurant = z.infer<typeof newRestaurantSchema>;

export const couponRequestSchema = z
  .strictObject({
    code: couponCodeSchema.regex(
      /^[A-Z0-9][A-Z0-9-]*$/,
      'Use letters, digits and hyphens, starting with a letter or digit.',
    ),
    description: createRequiredTextSchema('The description', 120),
    kind: couponSchema.shape.kind,
    value: centsSchema.min(1, 'The discount must be more than zero.'),
    minSubtotalCents: centsSchema,
    firstOrderOnly: z.boolean(),
    restaurantIds: z
      .array(idSchema)
      .min(1, 'Choose at least one restaurant.')
      .max(
        MAX_COUPON_RESTAURANTS,
        `A coupon can name at most ${MAX_COUPON_RESTAURANTS} restaurants.`,
      )
      .nullable(),
    expiresAt: instantSchema.refine(
      instant => Date.parse(instant) > 0,
      'The expiry must be after 1970.',
    ),
    active: z.boolean(),
  })
  .refine(coupon => coupon.kind === 'fixed' || coupon.value <= 100, {
    path: ['value'],
    error: 'A percentage can be at most 100.',
  });

export const couponSearchQuerySchema = z.object({
  query: searchTextSchema,
  cursor: couponCodeSchema.optional(),
});
export type CouponSearchQuery = z.infer<typeof couponSearchQuerySchema>;

const couponListingSchema = couponSchema.extend({
  restaurants: z.array(restaurantSummarySchema),
});
export type CouponListing = z.infer<typeof couponListingSchema>;

export const couponPageSchema = z.object({
  coupons: z.array(couponListingSchema),
  nextCursor: z.string().nullable(),
});
export type CouponPage = z.infer<typeof couponPageSchema>;

export const auditQuerySchema = z.object({
  restaurantId: idSchema.optional(),
  includeOrders: z.stringbool().default(true),
  cursor: z
    .string()
    .regex(/^\d{1,18}$/, 'That cursor is not valid.')
    .optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

const auditEventSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  /** True when the server itself made the change. */
  isAutomatic: z.boolean(),
  /** Null for an automatic change or a deleted account. */
  actorEmail: z.string().nullable(),
  /** The staff member whose role changed. */
  subjectEmail: z.string().nullable(),
  restaurantName: z.string().nullable(),
  airportCode: z.string().nullable(),
  timezone: z.string().nullable(),
  action: z.string(),
  summary: z.string(),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const auditPageSchema = z.object({
  events: z.array(auditEventSchema),
  nextCursor: z.string().nullable(),
});
export type AuditPage = z.infer<typeof auditPageSchema>;

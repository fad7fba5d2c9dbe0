import * as z from 'zod';
import { TAX_RATE_SCALE } from '../pricing';
import { createRequiredTextSchema, createTextSchema } from './common';
import {
  createIntegerSchema,
  hasAnyField,
  NO_CHANGES_MESSAGE,
} from './fieldRules';
import { imageUrlSchema } from './images';
import { openingPeriodSchema, pickupZoneSchema } from './restaurants';

export const MAX_PERIODS_PER_DAY = 6;
const MAX_PERIODS = 7 * MAX_PERIODS_PER_DAY;
const MAX_CLOSED_DATES = 366;
const TAX_RANGE_MESSAGE = 'The tax rate must be from 0% to 50%.';

/** The rules of every restaurant field that staff can edit. */
export const restaurantFieldsSchema = z.object({
  name: createRequiredTextSchema('The name', 80),
  cuisine: createRequiredTextSchema('The cuisine', 60),
  imageUrl: imageUrlSchema.nullable(),
  terminal: createRequiredTextSchema('The terminal', 60),
  gateNear: createTextSchema('The nearest gate', 12),
  floor: createIntegerSchema('The floor', -5, 20),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  hours: z
    .array(openingPeriodSchema)
    .max(
      MAX_PERIODS,
      `A week can have at most ${MAX_PERIODS} opening periods.`,
    ),
  closedDates: z
    .array(z.iso.date('Write dates as YYYY-MM-DD, such as 2027-12-25.'))
    .max(
      MAX_CLOSED_DATES,
      `There can be at most ${MAX_CLOSED_DATES} closed dates.`,
    ),
  prepMinutes: createIntegerSchema('The prep time', 1, 180),
  extraPrepMinutes: createIntegerSchema('The extra prep time', 0, 120),
  slotOrderLimit: createIntegerSchema('The order limit', 1, 1000).nullable(),
  pickupPoint: createRequiredTextSchema('The pickup point', 140),
  pickupZone: pickupZoneSchema,
  acceptingOrders: z.boolean(),
  taxRate: z
    .number(TAX_RANGE_MESSAGE)
    .min(0, TAX_RANGE_MESSAGE)
    .max(0.5, TAX_RANGE_MESSAGE)
    .refine(rate => {
      const millionths = rate * TAX_RATE_SCALE;
      return Math.abs(millionths - Math.round(millionths)) < 1e-6;
    }, 'The tax rate can have at most four decimals as a percentage.'),
});

/** Setting `lat` and `lng` places the pin. */
export const restaurantChangesSchema = restaurantFieldsSchema
  .partial()
  .refine(hasAnyField, NO_CHANGES_MESSAGE)
  .refine(
    changes => (changes.lat === undefined) === (changes.lng === undefined),
    'Give the latitude and the longitude together.',
  );
export type RestaurantChanges = z.infer<typeof restaurantChangesSchema>;

export const menuLinkSchema = z.object({ url: z.string() });
export type MenuLink = z.infer<typeof menuLinkSchema>;

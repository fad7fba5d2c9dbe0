import * as z from 'zod';
import { formatPercentage } from '../../../../core/amountText';
import type { Restaurant } from '../../../../core/api/restaurants';
import { restaurantFieldsSchema } from '../../../../core/api/restaurantSettings';
import { taxRateTextSchema } from '../../forms/amountSchemas';
import { integerTextSchema } from '../../forms/integerTextSchema';

const fields = restaurantFieldsSchema.shape;

/** Converts the typed numbers, then applies the API's own rules. */
export const settingsFormSchema = restaurantFieldsSchema
  .omit({ lat: true, lng: true, acceptingOrders: true, extraPrepMinutes: true })
  .extend({
    pin: restaurantFieldsSchema.pick({ lat: true, lng: true }).nullable(),
    floor: integerTextSchema.pipe(fields.floor),
    prepMinutes: integerTextSchema.pipe(fields.prepMinutes),
    taxRate: taxRateTextSchema,
    slotOrderLimit: z
      .string()
      .transform(text => text.trim() || null)
      .pipe(integerTextSchema.nullable())
      .pipe(fields.slotOrderLimit),
  });

export type SettingsFormInputs = z.input<typeof settingsFormSchema>;

export function buildSettingsInputs(
  restaurant: Restaurant,
): SettingsFormInputs {
  const { lat, lng } = restaurant;
  return {
    name: restaurant.name,
    cuisine: restaurant.cuisine,
    imageUrl: restaurant.imageUrl,
    terminal: restaurant.terminal,
    gateNear: restaurant.gateNear,
    floor: String(restaurant.floor),
    pin: restaurant.pinPlaced ? { lat, lng } : null,
    hours: restaurant.hours,
    closedDates: restaurant.closedDates,
    prepMinutes: String(restaurant.prepMinutes),
    slotOrderLimit: String(restaurant.slotOrderLimit ?? ''),
    pickupPoint: restaurant.pickupPoint,
    pickupZone: restaurant.pickupZone,
    taxRate: formatPercentage(restaurant.taxRate),
  };
}

import * as z from 'zod';
import { newRestaurantSchema } from '../../../../core/api/operator';
import { WEEKDAY_NAMES } from '../../../../core/weekdays';
import { taxRateTextSchema } from '../../forms/amountSchemas';

/** One opening period for every day; the Settings page refines it. */
export const restaurantFormSchema = newRestaurantSchema
  .extend({
    airportId: z.string().min(1, 'Choose an airport.'),
    taxRate: taxRateTextSchema,
    open: z.string().min(1, 'Enter the opening time.'),
    close: z.string().min(1, 'Enter the closing time.'),
  })
  .transform(({ open, close, ...fields }) => ({
    ...fields,
    hours: WEEKDAY_NAMES.map((_name, day) => ({ day, open, close })),
  }));

export const EMPTY_RESTAURANT_FORM: z.input<typeof restaurantFormSchema> = {
  name: '',
  cuisine: '',
  airportId: '',
  terminal: '',
  gateNear: '',
  pickupPoint: '',
  pickupZone: 'after_security',
  taxRate: '',
  open: '05:00',
  close: '22:00',
};

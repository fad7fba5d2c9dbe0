import * as z from 'zod';
import { parseDollars, parsePercentage } from '../../../core/amountText';
import { restaurantFieldsSchema } from '../../../core/api/restaurantSettings';

/** Converts a text field such as "$12.50" to cents. */
export const dollarsTextSchema = z
  .string()
  .transform(parseDollars)
  .pipe(z.number('Enter an amount, such as 12.50.'));

/** Converts a text field such as "8.875" to the rate 0.08875. */
export const taxRateTextSchema = z
  .string()
  .transform(parsePercentage)
  .pipe(z.number('Enter a percentage, such as 8.875.'))
  .pipe(restaurantFieldsSchema.shape.taxRate);

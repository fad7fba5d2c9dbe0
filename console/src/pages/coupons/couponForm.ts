import moment from 'moment-timezone';
import * as z from 'zod';
import { parseDollars } from '../../../../core/amountText';
import { couponSchema } from '../../../../core/api/coupons';
import {
  type CouponListing,
  couponRequestSchema,
} from '../../../../core/api/operator';
import { restaurantSummarySchema } from '../../../../core/api/staff';
import { formatDecimalAmount } from '../../../../core/money';
import { getNow } from '../../api/serverClock';
import { dollarsTextSchema } from '../../forms/amountSchemas';
import { getLocalTimezone } from '../../shell/localTimezone';

const DEFAULT_LIFETIME_DAYS = 30;
const VALUE_MESSAGES = {
  percent: 'Enter a whole percentage, such as 10.',
  fixed: 'Enter an amount, such as 5.00.',
};

function parseWholePercentage(text: string): number | null {
  return /^\s*\d{1,3}\s*%?\s*$/.test(text) ? parseInt(text, 10) : null;
}

export const couponFormSchema = couponSchema
  .omit({ restaurantIds: true })
  .extend({
    value: z.string(),
    minSubtotalCents: z
      .string()
      .transform(text => text.trim() || '0')
      .pipe(dollarsTextSchema),
    expiresAt: z.iso
      .datetime({ local: true, error: 'Enter a date and a time.' })
      .transform(text => moment.tz(text, getLocalTimezone()).toISOString()),
    restaurants: z.array(restaurantSummarySchema).nullable(),
  })
  .transform(({ restaurants, ...fields }, context) => {
    const parseValue =
      fields.kind === 'percent' ? parseWholePercentage : parseDollars;
    const value = parseValue(fields.value);
    if (value === null) {
      context.addIssue({
        code: 'custom',
        path: ['value'],
        message: VALUE_MESSAGES[fields.kind],
      });
      return z.NEVER;
    }
    return {
      ...fields,
      value,
      restaurantIds: restaurants && restaurants.map(({ id }) => id),
    };
  })
  .pipe(couponRequestSchema);

type CouponFormValues = z.input<typeof couponFormSchema>;

function formatExpiry(expiry: moment.Moment): string {
  return expiry.format(moment.HTML5_FMT.DATETIME_LOCAL);
}

export function createEmptyCouponForm(): CouponFormValues {
  const expiry = moment
    .tz(getNow(), getLocalTimezone())
    .add(DEFAULT_LIFETIME_DAYS, 'days')
    .endOf('day');
  return {
    code: '',
    description: '',
    kind: 'percent',
    value: '',
    minSubtotalCents: '',
    firstOrderOnly: false,
    restaurants: null,
    expiresAt: formatExpiry(expiry),
    active: true,
  };
}

export function convertCouponToForm({
  restaurantIds,
  ...coupon
}: CouponListing): CouponFormValues {
  return {
    ...coupon,
    value:
      coupon.kind === 'percent'
        ? String(coupon.value)
        : formatDecimalAmount(coupon.value),
    minSubtotalCents: formatDecimalAmount(coupon.minSubtotalCents),
    restaurants: restaurantIds && coupon.restaurants,
    expiresAt: formatExpiry(moment.tz(coupon.expiresAt, getLocalTimezone())),
  };
}

import type { Coupon } from '../../core/api/coupons';
import { firstFlightDiner } from './brands/firstFlightDiner';
import { greenGate } from './brands/greenGate';
import type { SampleBrand } from './brands/types';
import { sampleMenus } from './menus';

const DEFAULTS = {
  firstOrderOnly: false,
  restaurantIds: null,
  expiresAt: '2035-12-31T17:00:00.000Z',
  active: true,
};

function listRestaurantIds(brand: SampleBrand): string[] {
  return sampleMenus
    .filter(({ restaurant }) => restaurant.name === brand.name)
    .map(({ restaurant }) => restaurant.id);
}

export const sampleCoupons: Coupon[] = [
  {
    ...DEFAULTS,
    code: 'WELCOME10',
    description: '10% off your first order',
    kind: 'percent',
    value: 10,
    minSubtotalCents: 1000,
    firstOrderOnly: true,
  },
  {
    ...DEFAULTS,
    code: 'LAYOVER5',
    description: '$5 off a meal for the whole row',
    kind: 'fixed',
    value: 500,
    minSubtotalCents: 3500,
  },
  {
    ...DEFAULTS,
    code: 'EARLYBIRD',
    description: `$2 off breakfast at ${firstFlightDiner.name}`,
    kind: 'fixed',
    value: 200,
    minSubtotalCents: 900,
    restaurantIds: listRestaurantIds(firstFlightDiner),
  },
  {
    ...DEFAULTS,
    code: 'GREENS15',
    description: `15% off at ${greenGate.name}`,
    kind: 'percent',
    value: 15,
    minSubtotalCents: 1500,
    restaurantIds: listRestaurantIds(greenGate),
  },
  {
    ...DEFAULTS,
    code: 'EXPIRED5',
    description: '$5 off during opening week',
    kind: 'fixed',
    value: 500,
    minSubtotalCents: 0,
    expiresAt: '2024-01-31T17:00:00.000Z',
  },
];

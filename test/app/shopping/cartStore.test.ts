import { sampleCoupons } from '../../../dev/sampleData';
import {
  appendLine,
  setCartCoupon,
  setCartNote,
  setCartPickupAt,
  useCartStore,
} from '../../../src/store/cartStore';
import { fillCart } from '../support/cart';

const LINE = {
  id: 'a',
  itemId: 'tea',
  optionIds: [],
  quantity: 2,
  unitCents: 300,
  note: null,
};

test('identical lines merge', () => {
  expect(appendLine([LINE], { ...LINE, id: 'b' })).toEqual([
    { ...LINE, quantity: 4 },
  ]);
});

test.each([
  ['other options', { optionIds: ['milk'] }],
  ['another note', { note: 'Hot' }],
  ['a combined quantity over 20', { quantity: 19 }],
])('a line with %s stays separate', (_description, changes) => {
  expect(appendLine([LINE], { ...LINE, ...changes, id: 'b' })).toHaveLength(2);
});

test('changing the restaurant resets the note and pickup time but keeps the coupon', () => {
  fillCart();
  setCartNote('No pickles');
  setCartPickupAt('2027-01-11T20:00:00.000Z');
  setCartCoupon(sampleCoupons[0]);

  fillCart('Red-Eye Noodles', ['Pork Dumplings']);

  expect(useCartStore.getState()).toMatchObject({
    note: '',
    pickupAt: null,
    coupon: sampleCoupons[0],
  });
});

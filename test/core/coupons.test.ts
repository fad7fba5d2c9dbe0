import { evaluateCoupon } from '../../core/coupons';

const coupon = {
  code: 'WELCOME10',
  kind: 'percent',
  value: 10,
  minSubtotalCents: 1000,
  firstOrderOnly: true,
  restaurantIds: null,
  expiresAt: '2027-06-01T00:00:00Z',
  active: true,
};
const context = {
  now: Date.parse('2027-01-08T12:00:00Z'),
  restaurantId: 'grill',
  subtotalCents: 1200,
  firstOrderUsed: false,
  firstOrderReserved: false,
};

test('10% of $12.00 is $1.20', () => {
  expect(evaluateCoupon(coupon, context).value).toBe(120);
});

test('a subtotal equal to the minimum qualifies', () => {
  expect(
    evaluateCoupon(coupon, { ...context, subtotalCents: 1000 }).value,
  ).toBe(100);
});

test('the minimum-spend message names the shortfall', () => {
  expect(
    evaluateCoupon(coupon, { ...context, subtotalCents: 800 }).error.message,
  ).toBe('WELCOME10 needs a minimum spend of $10.00. Add $2.00 more.');
});

test('an ordinary coupon ignores first-order use', () => {
  const result = evaluateCoupon(
    { ...coupon, firstOrderOnly: false },
    { ...context, firstOrderUsed: true, firstOrderReserved: true },
  );
  expect(result.value).toBe(120);
});

test.each([
  ['coupon_not_found', undefined, {}],
  ['coupon_inactive', { ...coupon, active: false }, {}],
  ['coupon_expired', coupon, { now: Date.parse(coupon.expiresAt) }],
  ['coupon_first_order_only', coupon, { firstOrderUsed: true }],
  ['coupon_reserved', coupon, { firstOrderReserved: true }],
  ['coupon_wrong_restaurant', { ...coupon, restaurantIds: ['cafe'] }, {}],
  ['coupon_below_minimum', coupon, { subtotalCents: 999 }],
])('%s has its own reason', (expectedCode, candidate, contextOverrides) => {
  expect(
    evaluateCoupon(candidate, { ...context, ...contextOverrides }).error.code,
  ).toBe(expectedCode);
});

import fc from 'fast-check';
import { MAX_ORDER_CENTS } from '../../core/limits';
import { formatCents } from '../../core/money';
import {
  calculateDiscountCents,
  calculateTaxCents,
  calculateTotals,
  calculateUnitCents,
} from '../../core/pricing';

fc.configureGlobal({ seed: 20270108, numRuns: 1000 });

test('the unit price adds the selected options to the item', () => {
  expect(
    calculateUnitCents({ priceCents: 1000 }, [
      { priceCents: 150 },
      { priceCents: 75 },
    ]),
  ).toBe(1225);
});

test('tax applies to the subtotal after the discount', () => {
  expect(
    calculateTotals([{ unitCents: 600, quantity: 2 }], 0.08875, {
      kind: 'percent',
      value: 10,
    }),
  ).toEqual({
    subtotalCents: 1200,
    discountCents: 120,
    taxCents: 96,
    totalCents: 1176,
  });
});

test('a percentage discount rounds down', () => {
  expect(calculateDiscountCents({ kind: 'percent', value: 25 }, 1999)).toBe(
    499,
  );
});

test('a fixed discount is capped at the subtotal', () => {
  expect(calculateDiscountCents({ kind: 'fixed', value: 500 }, 350)).toBe(350);
});

test('tax rounds half up where floating-point multiplication falls short', () => {
  // 200 * 0.0725 evaluates to 14.499999999999998.
  expect(calculateTaxCents(200, 0.0725)).toBe(15);
});

test('tax is rounded once per order', () => {
  const line = { unitCents: 105, quantity: 1 };
  expect(calculateTotals([line, line], 0.1, null).taxCents).toBe(21);
});

test('tax is within half a cent of the exact product', () => {
  fc.assert(
    fc.property(
      fc.nat(MAX_ORDER_CENTS),
      fc.nat(300_000),
      (cents, rateMillionths) => {
        const taxCents = calculateTaxCents(cents, rateMillionths / 1e6);
        const errorMillionths =
          BigInt(taxCents) * 1_000_000n -
          BigInt(cents) * BigInt(rateMillionths);
        expect(errorMillionths).toBeGreaterThan(-500_000n);
        expect(errorMillionths).toBeLessThanOrEqual(500_000n);
      },
    ),
  );
});

test('every total is a non-negative whole number of cents', () => {
  const lines = fc.array(
    fc.record({
      unitCents: fc.nat(10_000),
      quantity: fc.integer({ min: 1, max: 20 }),
    }),
  );
  const discount = fc.oneof(
    fc.record({ kind: fc.constant('percent'), value: fc.nat(100) }),
    fc.record({ kind: fc.constant('fixed'), value: fc.nat(100_000) }),
  );
  fc.assert(
    fc.property(lines, discount, (cartLines, coupon) => {
      for (const cents of Object.values(
        calculateTotals(cartLines, 0.08875, coupon),
      )) {
        expect(Number.isInteger(cents) && cents >= 0).toBe(true);
      }
    }),
  );
});

test.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [123450, '$1,234.50'],
  [-120, '-$1.20'],
])('%i cents are formatted as %s', (cents, expected) => {
  expect(formatCents(cents)).toBe(expected);
});

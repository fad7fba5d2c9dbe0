import type { Coupon } from './api/coupons';

/** Tax rates are exact to a millionth. */
export const TAX_RATE_SCALE = 1_000_000;

interface PricedLine {
  unitCents: number;
  quantity: number;
}

export interface OrderTotals {
  subtotalCents: number;
  discountCents: number;
  taxCents: number;
  totalCents: number;
}

type Discount = Pick<Coupon, 'kind' | 'value'>;

export function calculateUnitCents(
  item: { priceCents: number },
  selectedOptions: readonly { priceCents: number }[],
): number {
  return selectedOptions.reduce(
    (sum, option) => sum + option.priceCents,
    item.priceCents,
  );
}

export function calculateSubtotalCents(lines: readonly PricedLine[]): number {
  return lines.reduce((sum, line) => sum + line.unitCents * line.quantity, 0);
}

export function calculateDiscountCents(
  discount: Discount,
  subtotalCents: number,
): number {
  const uncappedCents =
    discount.kind === 'percent'
      ? Math.floor((subtotalCents * discount.value) / 100)
      : discount.value;
  return Math.min(uncappedCents, subtotalCents);
}

export function convertToMillionths(taxRate: number): number {
  return Math.round(taxRate * TAX_RATE_SCALE);
}

/** Rounds half up, in integers, since a rate such as 0.08875 has no exact binary form. */
export function calculateTaxCents(
  taxableCents: number,
  taxRate: number,
): number {
  const scaledRate = convertToMillionths(taxRate);
  return Math.floor(
    (taxableCents * scaledRate + TAX_RATE_SCALE / 2) / TAX_RATE_SCALE,
  );
}

export function calculateTotals(
  lines: readonly PricedLine[],
  taxRate: number,
  discount: Discount | null,
): OrderTotals {
  const subtotalCents = calculateSubtotalCents(lines);
  const discountCents = discount
    ? calculateDiscountCents(discount, subtotalCents)
    : 0;
  const taxCents = calculateTaxCents(subtotalCents - discountCents, taxRate);
  return {
    subtotalCents,
    discountCents,
    taxCents,
    totalCents: subtotalCents - discountCents + taxCents,
  };
}

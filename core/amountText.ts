import { convertToMillionths, TAX_RATE_SCALE } from './pricing';

const CURRENCY_MARK = /^(usd|us\$|\$)|(usd|\$)$/gi;
// Three decimals are refused, since "1,250" and "1.250" may mean a thousand. Some tills write four.
const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d{1,2}|\d\d00))?$/;
const COMMA_GROUPED_AMOUNT = /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/;
const DOT_GROUPED_AMOUNT = /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/;
const PERCENTAGE = /^(\d+(?:[.,]\d{0,4})?)\s*%?$/;
const MILLIONTHS_PER_PERCENT = TAX_RATE_SCALE / 100;

/** Converts text such as "$12.50" or "12,50" to cents. Returns null unless `text` is exactly one unambiguous amount. */
export function parseDollars(text: string): number | null {
  const amount = text.trim().replace(CURRENCY_MARK, '').trim();
  const match =
    PLAIN_AMOUNT.exec(amount) ??
    COMMA_GROUPED_AMOUNT.exec(amount) ??
    DOT_GROUPED_AMOUNT.exec(amount);
  if (!amount || !match) {
    return null;
  }
  const [, dollars = '', decimals = ''] = match;
  return Number(
    dollars.replace(/\D/g, '') + decimals.padEnd(2, '0').slice(0, 2),
  );
}

/** Converts text such as "8.875%" to the rate 0.08875. Returns null for other text or more than four decimals. */
export function parsePercentage(text: string): number | null {
  const digits = PERCENTAGE.exec(text.trim())?.[1];
  if (!digits) {
    return null;
  }
  const percent = Number(digits.replace(',', '.'));
  return Math.round(percent * MILLIONTHS_PER_PERCENT) / TAX_RATE_SCALE;
}

/** Formats the rate 0.08875 as "8.875". */
export function formatPercentage(rate: number): string {
  return String(convertToMillionths(rate) / MILLIONTHS_PER_PERCENT);
}

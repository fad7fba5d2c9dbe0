import fc from 'fast-check';
import {
  formatPercentage,
  parseDollars,
  parsePercentage,
} from '../../core/amountText';
import { formatCents } from '../../core/money';

test.each([
  ['12', 1200],
  ['12.5', 1250],
  ['12,50', 1250],
  [' $ 12.50 ', 1250],
  ['12,50 $', 1250],
  ['USD 12.50', 1250],
  ['.99', 99],
  ['0', 0],
  ['19.99', 1999],
  ['4.5000', 450],
  ['1,000.00', 100_000],
  ['1.000,00', 100_000],
])('parses %j as %i cents', (text, cents) => {
  expect(parseDollars(text)).toBe(cents);
});

test.each([
  '',
  '$',
  '.',
  '1,250',
  '1.250',
  '-3.00',
  '3 4',
  '3.00/4.00',
  '1e2',
  '€3',
  '0x10',
  '3.0.0',
])('refuses the amount %j', text => {
  expect(parseDollars(text)).toBeNull();
});

test('parses every formatted amount back to its cents', () => {
  fc.assert(
    fc.property(
      fc.nat(10_000_000),
      cents => parseDollars(formatCents(cents)) === cents,
    ),
    { seed: 1 },
  );
});

test.each([
  ['8.875', 0.08875],
  ['8,875 %', 0.08875],
  ['0', 0],
  ['8.87501', null],
  ['', null],
])('parses the percentage %j as %j', (text, rate) => {
  expect(parsePercentage(text)).toBe(rate);
});

test('formats a rate without floating-point noise', () => {
  expect(formatPercentage(0.07)).toBe('7');
});

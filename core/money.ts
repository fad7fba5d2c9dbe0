/** Formats cents as a plain decimal, such as "1234.50". */
export function formatDecimalAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** Formats cents as US dollars, such as "$1,234.50". */
export function formatCents(cents: number): string {
  const grouped = formatDecimalAmount(Math.abs(cents)).replace(
    /\B(?=(\d{3})+\.)/g,
    ',',
  );
  return `${cents < 0 ? '-' : ''}$${grouped}`;
}

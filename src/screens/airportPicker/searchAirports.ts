import type { Airport } from '../../../core/api/airports';
import { createTextFilter } from '../../../core/text';

/** Matches code, name and city. An airport whose code starts with `query` comes first. */
export function searchAirports(airports: Airport[], query: string): Airport[] {
  const codePrefix = query.trim().toUpperCase();
  const getRank = ({ code }: Airport) => (code.startsWith(codePrefix) ? 0 : 1);
  const filterAirports = createTextFilter(
    airports,
    ({ code, name, city }) => `${code} ${name} ${city}`,
  );
  return filterAirports(query).sort((a, b) => getRank(a) - getRank(b));
}

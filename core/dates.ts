import { DAY_MS } from './time';

/** Calendar arithmetic on a YYYY-MM-DD date, free of time zones. */
export function addDays(isoDate: string, dayCount: number): string {
  return new Date(Date.parse(isoDate) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

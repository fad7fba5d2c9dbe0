import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds or an ISO 8601 string. */
export type Instant = number | string;

function getZone(timezone: string): moment.MomentZone {
  const zone = moment.tz.zone(timezone);
  if (!zone) {
    throw new Error(`Unknown IANA timezone "${timezone}"`);
  }
  return zone;
}

export function isTimezoneValid(timezone: string): boolean {
  return moment.tz.zone(timezone) !== null;
}

/** A wall time is a local date and time encoded as if it were UTC, so every day has 24 hours. */
export function convertToWallTime(epochMs: number, timezone: string): number {
  return epochMs - getZone(timezone).utcOffset(epochMs) * MINUTE_MS;
}

/** At a daylight-saving change, a skipped time moves forward and a repeated time is its first occurrence. */
export function convertFromWallTime(
  wallTime: number,
  timezone: string,
): number {
  return wallTime + getZone(timezone).parse(wallTime) * MINUTE_MS;
}

/** Such as "2027-01-08". */
export function formatIsoDate(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format('YYYY-MM-DD');
}

/** Such as "11:30 PM", for places that show the zone label once. */
export function formatClockTime(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format('h:mm A');
}

/** Such as "EST". */
export function formatZoneLabel(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format('z');
}

/** Such as "11:30 PM EST". */
export function formatTime(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format('h:mm A z');
}

/** Such as "Fri, Jan 8, 2027, 11:30 PM EST". */
export function formatDateTime(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format('ddd, MMM D, YYYY, h:mm A z');
}

/** Such as "Fri, Jan 8". */
export function formatWeekdayAndDate(
  instant: Instant,
  timezone: string,
): string {
  return moment.tz(instant, timezone).format('ddd, MMM D');
}

/** "Today", "Tomorrow" or "Fri, Jan 8", by the airport's calendar. */
export function formatRelativeDay(
  instant: Instant,
  timezone: string,
  now: number,
): string {
  const day = moment.tz(instant, timezone);
  const today = moment.tz(now, timezone);
  if (day.isSame(today, 'day')) {
    return 'Today';
  }
  return day.isSame(today.add(1, 'day'), 'day')
    ? 'Tomorrow'
    : formatWeekdayAndDate(instant, timezone);
}

/** Such as "Fri, Jan 8, 11:30 PM EST". It names the weekday, as a traveler's "today" may not be the airport's. */
export function formatDayAndTime(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format('ddd, MMM D, h:mm A z');
}

/** The time, with the day unless it is today at the airport. */
export function formatTimeOrDayAndTime(
  instant: Instant,
  timezone: string,
  now: number,
): string {
  return formatIsoDate(instant, timezone) === formatIsoDate(now, timezone)
    ? formatTime(instant, timezone)
    : formatDayAndTime(instant, timezone);
}

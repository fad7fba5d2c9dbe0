import moment from 'moment-timezone';

export const TIMEZONE = 'America/New_York';

/** Parses an airport-local time. 2027-01-09 is a Saturday. */
export function parseLocalTime(text) {
  return moment.tz(text, TIMEZONE).valueOf();
}

export function formatLocalTime(epochMs) {
  return moment.tz(epochMs, TIMEZONE).format('YYYY-MM-DD HH:mm');
}

export function buildRestaurant(hours, overrides = {}) {
  return {
    hours,
    closedDates: [],
    timezone: TIMEZONE,
    prepMinutes: 15,
    extraPrepMinutes: 0,
    ...overrides,
  };
}

export function buildDailyRestaurant(open, close, overrides = {}) {
  return buildRestaurant(
    [0, 1, 2, 3, 4, 5, 6].map(day => ({ day, open, close })),
    overrides,
  );
}

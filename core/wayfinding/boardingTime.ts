import { createFailure, createSuccess, type Result } from '../result';
import {
  convertFromWallTime,
  convertToWallTime,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../time';

/** A flight stays current for this long after boarding starts. */
export const BOARDING_DURATION_MS = 45 * MINUTE_MS;

const TIME_OF_DAY = /^(\d{1,2})(?:[:.h ]?(\d{2}))? ?(?:([ap])\.? ?m?\.?)?$/;

type BoardingTimeErrorCode = 'time_invalid' | 'time_ambiguous' | 'time_passed';

/** Milliseconds since midnight, earliest first: "3:45" has two readings, "03:45" and "3:45 pm" one. */
function listTimeReadings(text: string): number[] {
  const [, hourText, minuteText = '0', meridiem] =
    text.toLowerCase().replace(/\s+/g, ' ').trim().match(TIME_OF_DAY) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (!hourText || hour > 23 || minute > 59) {
    return [];
  }
  const isTwelveHourClock =
    hour >= 1 && hour <= 12 && (meridiem || !hourText.startsWith('0'));
  return (isTwelveHourClock ? [hour % 12, (hour % 12) + 12] : [hour])
    .filter(reading => !meridiem || meridiem === (reading < 12 ? 'a' : 'p'))
    .map(reading => reading * HOUR_MS + minute * MINUTE_MS);
}

function getWallDayStart(instant: number, timezone: string): number {
  return Math.floor(convertToWallTime(instant, timezone) / DAY_MS) * DAY_MS;
}

/** Calendar days from `now` to `instant` at the airport. */
export function getDayOffset(
  instant: number,
  timezone: string,
  now: number,
): number {
  return (
    (getWallDayStart(instant, timezone) - getWallDayStart(now, timezone)) /
    DAY_MS
  );
}

/** The instant `timeOfDayMs` after the airport's midnight, `dayOffset` days from today. */
export function getInstantOnDay(
  dayOffset: number,
  timeOfDayMs: number,
  timezone: string,
  now: number,
): number {
  return convertFromWallTime(
    getWallDayStart(now, timezone) + dayOffset * DAY_MS + timeOfDayMs,
    timezone,
  );
}

/** Reads a typed time in the airport's zone. With a null `dayOffset` it is the time's next occurrence. */
export function parseBoardingTime(
  text: string,
  dayOffset: number | null,
  timezone: string,
  now: number,
): Result<number, BoardingTimeErrorCode> {
  const readings = listTimeReadings(text);
  if (readings.length === 0) {
    return createFailure(
      'time_invalid',
      'Enter the boarding time, such as 3:45 PM or 15:45.',
    );
  }
  const [earliest, ...laterInstants] = (
    dayOffset === null ? [-1, 0, 1] : [dayOffset]
  )
    .flatMap(offset =>
      readings.map(reading => getInstantOnDay(offset, reading, timezone, now)),
    )
    .filter(instant => instant > now - BOARDING_DURATION_MS);
  if (earliest === undefined) {
    return createFailure(
      'time_passed',
      'That time has passed. Check the time and the day.',
    );
  }
  if (dayOffset !== null && laterInstants.length > 0) {
    return createFailure('time_ambiguous', 'Add AM or PM.');
  }
  return createSuccess(earliest);
}

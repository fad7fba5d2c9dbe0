import type { Restaurant } from './api/restaurants';
import {
  convertFromWallTime,
  convertToWallTime,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from './time';

export type Schedule = Pick<Restaurant, 'hours' | 'closedDates' | 'timezone'>;

/** Epoch milliseconds. The restaurant is open at `opensAt` and closed at `closesAt`. */
interface OpenInterval {
  opensAt: number;
  closesAt: number;
}

/** `closesAt` and `opensAt` are null when nothing changes within a week. */
export type OpenState =
  | { isOpen: true; closesAt: number | null }
  | { isOpen: false; opensAt: number | null };

const WEEK_MS = 7 * DAY_MS;
// Wide enough that the cut ends of an always-open schedule are never mistaken for an opening or a closing.
const EXPANSION_MARGIN_MS = 2 * DAY_MS;

function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;
}

function listIntervalsOfDay(
  schedule: Schedule,
  wallMidnight: number,
): OpenInterval[] {
  if (
    schedule.closedDates.some(
      closedDate => Date.parse(closedDate) === wallMidnight,
    )
  ) {
    return [];
  }
  const weekday = new Date(wallMidnight).getUTCDay();
  return schedule.hours
    .filter(period => period.day === weekday)
    .map(period => {
      const openMs = parseTimeOfDay(period.open);
      const closeMs = parseTimeOfDay(period.close);
      const overnightMs = closeMs <= openMs ? DAY_MS : 0;
      return {
        opensAt: convertFromWallTime(wallMidnight + openMs, schedule.timezone),
        closesAt: convertFromWallTime(
          wallMidnight + closeMs + overnightMs,
          schedule.timezone,
        ),
      };
    })
    .filter(interval => interval.closesAt > interval.opensAt);
}

function mergeIntervals(intervals: OpenInterval[]): OpenInterval[] {
  const merged: OpenInterval[] = [];
  for (const interval of intervals.sort((a, b) => a.opensAt - b.opensAt)) {
    const previous = merged[merged.length - 1];
    if (previous && interval.opensAt <= previous.closesAt) {
      previous.closesAt = Math.max(previous.closesAt, interval.closesAt);
    } else {
      merged.push(interval);
    }
  }
  return merged;
}

/** The open intervals that overlap `from` to `to`, in order, with touching periods merged. */
export function listOpenIntervals(
  schedule: Schedule,
  from: number,
  to: number,
): OpenInterval[] {
  const wallStart = convertToWallTime(
    from - EXPANSION_MARGIN_MS,
    schedule.timezone,
  );
  const wallEnd = convertToWallTime(
    to + EXPANSION_MARGIN_MS,
    schedule.timezone,
  );
  const intervals: OpenInterval[] = [];
  for (
    let wallMidnight = Math.floor(wallStart / DAY_MS) * DAY_MS;
    wallMidnight <= wallEnd;
    wallMidnight += DAY_MS
  ) {
    intervals.push(...listIntervalsOfDay(schedule, wallMidnight));
  }
  return mergeIntervals(intervals).filter(
    interval => interval.closesAt > from && interval.opensAt <= to,
  );
}

export function findCurrentInterval(
  schedule: Schedule,
  now: number,
): OpenInterval | undefined {
  return listOpenIntervals(schedule, now, now)[0];
}

export function getOpenState(schedule: Schedule, now: number): OpenState {
  const horizon = now + WEEK_MS;
  const [interval] = listOpenIntervals(schedule, now, horizon);
  if (!interval || interval.opensAt > now) {
    return { isOpen: false, opensAt: interval?.opensAt ?? null };
  }
  return {
    isOpen: true,
    closesAt: interval.closesAt > horizon ? null : interval.closesAt,
  };
}

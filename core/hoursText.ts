import moment from 'moment-timezone';
import type { OpeningPeriod } from './api/restaurants';
import type { OpenState, Schedule } from './hours';
import { formatRelativeDay, formatTime } from './time';

/** Such as "Open until 11:00 PM EST" or "Closed · Opens Sat 5:00 AM EST". */
export function describeOpenState(
  state: OpenState,
  timezone: string,
  now: number,
): string {
  function formatChange(instant: number): string {
    const time = moment.tz(instant, timezone);
    const weekday = time.isSame(now, 'day') ? '' : time.format('ddd ');
    return weekday + formatTime(instant, timezone);
  }

  if (state.isOpen) {
    return state.closesAt === null
      ? 'Open 24 hours'
      : `Open until ${formatChange(state.closesAt)}`;
  }
  return state.opensAt === null
    ? 'Closed'
    : `Closed · Opens ${formatChange(state.opensAt)}`;
}

function describePeriod({ open, close }: OpeningPeriod): string {
  if (open === '00:00' && close === '00:00') {
    return 'Open 24 hours';
  }
  return [open, close]
    .map(time => moment.utc(time, 'HH:mm').format('h:mm A'))
    .join(' – ');
}

/** The periods that start on each of the next seven airport-local days. `periods` is empty on a closed day. */
export function describeWeekHours(
  { hours, closedDates, timezone }: Schedule,
  now: number,
): { day: string; periods: string[] }[] {
  return Array.from({ length: 7 }, (_, dayOffset) => {
    const date = moment.tz(now, timezone).add(dayOffset, 'days');
    const isClosed = closedDates.includes(date.format('YYYY-MM-DD'));
    return {
      day: formatRelativeDay(date.valueOf(), timezone, now),
      periods: hours
        .filter(period => !isClosed && period.day === date.day())
        .sort((a, b) => a.open.localeCompare(b.open))
        .map(describePeriod),
    };
  });
}

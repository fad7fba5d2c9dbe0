import type { DateRange } from '../../core/api/reports';
import { addDays } from '../../core/dates';
import { convertFromWallTime } from '../../core/time';

export interface ReportPeriod {
  /** Every airport-local date of the period, in order. */
  days: { date: string; startsAt: Date }[];
  startsAt: Date;
  /** Exclusive. */
  endsAt: Date;
}

export function buildReportPeriod(
  { from, to }: DateRange,
  timezone: string,
): ReportPeriod {
  function getMidnight(date: string): Date {
    return new Date(convertFromWallTime(Date.parse(date), timezone));
  }

  const days: ReportPeriod['days'] = [];
  for (let date = from; date <= to; date = addDays(date, 1)) {
    days.push({ date, startsAt: getMidnight(date) });
  }
  return {
    days,
    startsAt: getMidnight(from),
    endsAt: getMidnight(addDays(to, 1)),
  };
}

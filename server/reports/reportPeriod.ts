import type { DateRange } from '../../core/api/reports';
import { addDays } from '../../core/dates';
import { convertFromWallTime } from '../../core/time';

export interface TimeRange {
  startsAt: Date;
  /** Exclusive. */
  endsAt: Date;
}

export interface ReportPeriod extends TimeRange {
  /** Every airport-local date of the period, in order. */
  days: { date: string; startsAt: Date }[];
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

/** Covers `period` with at most `rangeCount` consecutive ranges of whole days. */
export function splitPeriod(
  period: ReportPeriod,
  rangeCount: number,
): TimeRange[] {
  const daysPerRange = Math.ceil(period.days.length / rangeCount);
  const firstDays = period.days.filter(
    (_day, index) => index % daysPerRange === 0,
  );
  return firstDays.map(({ startsAt }, index) => ({
    startsAt,
    endsAt: firstDays[index + 1]?.startsAt ?? period.endsAt,
  }));
}

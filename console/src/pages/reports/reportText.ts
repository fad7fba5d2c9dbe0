import moment from 'moment-timezone';
import { formatWeekdayAndDate } from '../../../../core/time';

/** Formats "2027-01-11" as "Mon, Jan 11". */
export function formatReportDay(isoDate: string): string {
  return formatWeekdayAndDate(isoDate, 'UTC');
}

/** Formats "2027-01-11" as "Jan 11". */
export function formatAxisDay(isoDate: string): string {
  return moment.utc(isoDate).format('MMM D');
}

/** Such as "45 s" or "9.5 min". */
export function formatDuration(seconds: number | null): string {
  if (seconds === null) {
    return '–';
  }
  return seconds < 60 ? `${seconds} s` : `${(seconds / 60).toFixed(1)} min`;
}

import type { DailySales } from '../../../../core/api/reports';
import { formatCents } from '../../../../core/money';
import { formatCount } from '../../../../core/text';
import styles from './Reports.module.css';
import { formatAxisDay, formatReportDay } from './reportText';

const MAX_TICK_INTERVALS = 4;
const MIN_AXIS_SPAN_CENTS = 400;
const MAX_DAY_LABELS = 10;
/** A narrow screen shows only the major labels. */
const MAJOR_LABEL_INTERVAL = 3;

/** Round amounts, in steps of 1, 2 or 5 times a power of ten, that span zero and every value. Highest first. */
function listAxisTicks(values: number[]): number[] {
  const highest = Math.max(MIN_AXIS_SPAN_CENTS, ...values);
  const lowest = Math.min(0, ...values);
  const roughStep = (highest - lowest) / MAX_TICK_INTERVALS;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude *
    ([1, 2, 5].find(factor => factor * magnitude >= roughStep) ?? 10);
  const topIndex = Math.ceil(highest / step);
  const tickCount = topIndex - Math.floor(lowest / step) + 1;
  return Array.from(
    { length: tickCount },
    (_, index) => (topIndex - index) * step,
  );
}

export default function SalesChart({ days }: { days: DailySales[] }) {
  const ticks = listAxisTicks(days.map(day => day.netCents));
  const axisMinimum = Math.min(...ticks);
  const axisSpan = Math.max(...ticks) - axisMinimum;
  const labelInterval = Math.ceil(days.length / MAX_DAY_LABELS);

  function convertToPercentage(cents: number): string {
    return `${(100 * cents) / axisSpan}%`;
  }

  function renderDayLabel(date: string, daysFromEnd: number) {
    const labelIndex = daysFromEnd / labelInterval;
    return (
      Number.isInteger(labelIndex) && (
        <span
          className={styles.dayLabel}
          data-minor={labelIndex % MAJOR_LABEL_INTERVAL !== 0}
        >
          {formatAxisDay(date)}
        </span>
      )
    );
  }

  return (
    <div
      role="img"
      aria-label="Bar chart of the net total by day. The table below has the figures."
      className={styles.chart}
    >
      {ticks.map(tick => (
        <div
          key={tick}
          className={styles.tick}
          style={{ bottom: convertToPercentage(tick - axisMinimum) }}
        >
          <span>{formatCents(tick).replace('.00', '')}</span>
        </div>
      ))}
      {days.map(({ date, netCents, orderCount }, dayIndex) => (
        <div key={date} className={styles.day}>
          <div
            className={styles.bar}
            data-negative={netCents < 0}
            style={{
              bottom: convertToPercentage(Math.min(0, netCents) - axisMinimum),
              height: convertToPercentage(Math.abs(netCents)),
            }}
          >
            <span className={styles.tooltip}>
              {formatReportDay(date)}
              <strong>{formatCents(netCents)}</strong>
              {formatCount(orderCount, 'order')}
            </span>
          </div>
          {renderDayLabel(date, days.length - 1 - dayIndex)}
        </div>
      ))}
    </div>
  );
}

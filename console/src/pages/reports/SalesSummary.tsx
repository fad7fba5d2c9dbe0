import type { SalesFigures } from '../../../../core/api/reports';
import { formatCents } from '../../../../core/money';
import styles from './Reports.module.css';
import { formatDuration } from './reportText';

function Figure({
  label,
  value,
  hint,
}: Record<'label' | 'value' | 'hint', string>) {
  return (
    <div className={styles.figure}>
      <dt>{label}</dt>
      <dd className={styles.figureValue}>{value}</dd>
      <dd className={styles.figureHint}>{hint}</dd>
    </div>
  );
}

export default function SalesSummary({ totals }: { totals: SalesFigures }) {
  const averageSaleCents = Math.round(
    totals.subtotalCents / Math.max(1, totals.orderCount),
  );
  return (
    <dl className={styles.figures}>
      <Figure
        label="Net total"
        value={formatCents(totals.netCents)}
        hint="Charges minus refunds"
      />
      <Figure
        label="Orders"
        value={totals.orderCount.toLocaleString('en-US')}
        hint={`${formatCents(averageSaleCents)} on average`}
      />
      <Figure
        label="Tax"
        value={formatCents(totals.taxCents - totals.refundedTaxCents)}
        hint="After refunds"
      />
      <Figure
        label="Time to accept"
        value={formatDuration(totals.averageAcceptSeconds)}
        hint="On average"
      />
      <Figure
        label="Time to ready"
        value={formatDuration(totals.averageReadySeconds)}
        hint="ASAP orders, on average"
      />
    </dl>
  );
}

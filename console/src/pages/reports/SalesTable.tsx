import type { SalesFigures, SalesReport } from '../../../../core/api/reports';
import { formatCents } from '../../../../core/money';
import DataTable, { type TableColumn } from '../../components/DataTable';
import styles from './Reports.module.css';
import { formatDuration, formatReportDay } from './reportText';

type SalesRow = SalesFigures & { label: string };

function createFigureColumn(
  header: string,
  renderCell: TableColumn<SalesRow>['renderCell'],
): TableColumn<SalesRow> {
  return { header, align: 'right', renderCell };
}

const COLUMNS: TableColumn<SalesRow>[] = [
  {
    header: 'Day',
    renderCell: row => <strong className={styles.rowLabel}>{row.label}</strong>,
  },
  createFigureColumn('Orders', row => row.orderCount.toLocaleString('en-US')),
  createFigureColumn('Sales', row => formatCents(row.subtotalCents)),
  createFigureColumn('Discounts', row => formatCents(-row.discountCents)),
  createFigureColumn('Tax', row => formatCents(row.taxCents)),
  createFigureColumn('Refunds', row => (
    <>
      {formatCents(-row.refundCents)}
      {row.refundedTaxCents > 0 && (
        <small>{formatCents(row.refundedTaxCents)} was tax</small>
      )}
    </>
  )),
  createFigureColumn('Net total', row => (
    <strong>{formatCents(row.netCents)}</strong>
  )),
  createFigureColumn('To accept', row =>
    formatDuration(row.averageAcceptSeconds),
  ),
  createFigureColumn('To ready', row =>
    formatDuration(row.averageReadySeconds),
  ),
];

export default function SalesTable({ report }: { report: SalesReport }) {
  return (
    <DataTable
      label="Figures by day"
      columns={COLUMNS}
      items={report.days
        .map((day): SalesRow => ({ ...day, label: formatReportDay(day.date) }))
        .reverse()}
      totals={{ ...report.totals, label: 'Total' }}
      getKey={row => row.label}
    />
  );
}

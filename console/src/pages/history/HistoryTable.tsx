import { IoChevronForward } from 'react-icons/io5';
import type { Order } from '../../../../core/api/orders';
import { formatCents } from '../../../../core/money';
import { PAYMENT_STATE_LABELS } from '../../../../core/paymentSummary';
import { formatDayAndTime } from '../../../../core/time';
import DataTable, { type TableColumn } from '../../components/DataTable';
import IconButton from '../../components/IconButton';
import OrderStatusBadge from '../../orders/OrderStatusBadge';

const COLUMNS: TableColumn<Order>[] = [
  {
    header: 'Order',
    renderCell: order => (
      <>
        <strong>{order.pickupCode}</strong>
        <small>{order.customerName}</small>
      </>
    ),
  },
  {
    header: 'Placed',
    renderCell: order => (
      <time>
        {formatDayAndTime(order.createdAt, order.restaurant.timezone)}
      </time>
    ),
  },
  {
    header: 'Items',
    renderCell: ({ lines: [firstLine, ...otherLines] }) => (
      <>
        {firstLine?.quantity}× {firstLine?.name}
        {otherLines.length > 0 && <small>and {otherLines.length} more</small>}
      </>
    ),
  },
  { header: 'Status', renderCell: order => <OrderStatusBadge order={order} /> },
  {
    header: 'Total',
    align: 'right',
    renderCell: order => (
      <>
        <strong>{formatCents(order.totalCents)}</strong>
        <small>{PAYMENT_STATE_LABELS[order.payment.state]}</small>
      </>
    ),
  },
];

interface HistoryTableProps {
  orders: Order[];
  onSelect: (order: Order) => void;
}

export default function HistoryTable({ orders, onSelect }: HistoryTableProps) {
  return (
    <DataTable
      label="Orders"
      columns={COLUMNS}
      items={orders}
      getKey={order => order.id}
      renderActions={order => (
        <IconButton
          icon={IoChevronForward}
          label={`${order.pickupCode} details`}
          data-row-action
          onClick={() => onSelect(order)}
        />
      )}
    />
  );
}

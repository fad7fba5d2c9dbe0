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
    width: '18%',
    renderCell: order => (
      <>
        <strong>{order.pickupCode}</strong>
        <small>{order.customerName}</small>
      </>
    ),
  },
  {
    header: 'Placed',
    width: '22%',
    renderCell: order => (
      <time>
        {formatDayAndTime(order.createdAt, order.restaurant.timezone)}
      </time>
    ),
  },
  {
    header: 'Items',
    width: '27%',
    renderCell: ({ lines: [firstLine, ...otherLines] }) => (
      <>
        {firstLine?.quantity}× {firstLine?.name}
        {otherLines.length > 0 && <small>and {otherLines.length} more</small>}
      </>
    ),
  },
  {
    header: 'Status',
    width: '13%',
    renderCell: order => <OrderStatusBadge order={order} />,
  },
  {
    header: 'Total',
    width: '12%',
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

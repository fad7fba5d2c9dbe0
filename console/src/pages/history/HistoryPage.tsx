import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoReceiptOutline } from 'react-icons/io5';
import { type Order, orderStatusSchema } from '../../../../core/api/orders';
import {
  ORDER_STATUS_LABELS,
  ORDER_STATUSES,
  type OrderStatus,
} from '../../../../core/orderStatus';
import { getOrderHistoryQuery } from '../../api/reports';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import SearchField from '../../components/SearchField';
import SelectField from '../../components/SelectField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import OrderDialog from '../../orders/OrderDialog';
import { useCurrentRestaurant } from '../../shell/useCurrentRestaurant';
import DateRangePicker from '../reports/DateRangePicker';
import { useDateRange } from '../reports/useDateRange';
import HistoryTable from './HistoryTable';

export default function HistoryPage() {
  const { restaurant } = useCurrentRestaurant();
  const dateRange = useDateRange(30);
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<OrderStatus>();
  const [selectedOrder, setSelectedOrder] = useState<Order | null>(null);
  const query = useDebouncedValue(searchText);
  const historyQuery = useInfiniteQuery(
    getOrderHistoryQuery(restaurant.id, { ...dateRange.range, query, status }),
  );

  function closeOrder() {
    setSelectedOrder(null);
    void historyQuery.refetch();
  }

  return (
    <Page title="History" description="Every order, newest first.">
      <Row align="start">
        <SearchField
          label="Search by code, name, phone or coupon"
          value={searchText}
          onValueChange={setSearchText}
        />
        <SelectField
          label="Status"
          isLabelHidden
          value={status ?? ''}
          onChange={event =>
            setStatus(orderStatusSchema.safeParse(event.target.value).data)
          }
        >
          <option value="">Any status</option>
          {ORDER_STATUSES.map(option => (
            <option key={option} value={option}>
              {ORDER_STATUS_LABELS[option]}
            </option>
          ))}
        </SelectField>
        <DateRangePicker {...dateRange} />
      </Row>
      <PagedList
        query={historyQuery}
        emptyState={
          <EmptyState
            icon={IoReceiptOutline}
            title={
              query || status ? 'No orders match' : 'No orders in this period'
            }
            hint="Try a longer period or another search."
          />
        }
      >
        {orders => <HistoryTable orders={orders} onSelect={setSelectedOrder} />}
      </PagedList>
      {selectedOrder && (
        <OrderDialog initialOrder={selectedOrder} onClose={closeOrder} />
      )}
    </Page>
  );
}

import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import type { OrderPage } from '../../../core/api/orders';
import type {
  DateRange,
  OrderHistoryQuery,
  SalesReport,
} from '../../../core/api/reports';
import { client } from './client';
import { downloadFile } from './downloadFile';
import { createPagedQuery } from './paging';

export function getOrderHistoryQuery(
  restaurantId: string,
  params: OrderHistoryQuery,
) {
  return createPagedQuery({
    resourceKey: 'history',
    path: `/partner/restaurants/${restaurantId}/orders`,
    params,
    getItems: (page: OrderPage) => page.orders,
  });
}

export function getSalesReportQuery(restaurantId: string, range: DateRange) {
  const path = `/partner/restaurants/${restaurantId}/reports/sales`;
  return queryOptions({
    queryKey: ['sales', restaurantId, range],
    queryFn: async () =>
      (await client.get<SalesReport>(path, { params: range })).data,
    placeholderData: keepPreviousData,
  });
}

export function downloadPaymentsCsv(restaurantId: string, range: DateRange) {
  return downloadFile(
    `/partner/restaurants/${restaurantId}/reports/payments.csv`,
    `payments-${range.from}-to-${range.to}.csv`,
    range,
  );
}

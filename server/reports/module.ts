import { idParamsSchema } from '../../core/api/common';
import { orderPageSchema, orderSchema } from '../../core/api/orders';
import {
  dateRangeSchema,
  orderHistoryQuerySchema,
  salesReportSchema,
} from '../../core/api/reports';
import type { ServerContext } from '../context';
import { csvFileResponse, sendCsvFile } from '../csv/csvExport';
import type { HttpApp } from '../http/httpApp';
import {
  loadVisibleOrderRecord,
  mapRecordToOrder,
} from '../orders/orderRecords';
import { searchOrderHistory } from './orderHistory';
import { generatePaymentsCsvBatches, PAYMENTS_CSV_HEADER } from './paymentsCsv';
import { buildReportPeriod } from './reportPeriod';
import { buildSalesReport } from './salesReport';

export function registerReportsModule(
  app: HttpApp,
  { db, catalog }: ServerContext,
): void {
  app.get(
    '/partner/restaurants/:id/orders',
    {
      config: { access: 'crew' },
      schema: {
        summary:
          "Search a restaurant's orders by pickup code, name, phone, coupon or id",
        params: idParamsSchema,
        querystring: orderHistoryQuerySchema,
        response: { 200: orderPageSchema },
      },
    },
    async ({ params, query }) => {
      const { id, timezone } = await catalog.getCachedRestaurant(params.id);
      return searchOrderHistory(
        db,
        id,
        buildReportPeriod(query, timezone),
        query,
      );
    },
  );

  app.get(
    '/partner/orders/:id',
    {
      config: { access: 'crew' },
      schema: {
        summary: "Get one of the restaurant's orders, open or closed",
        params: idParamsSchema,
        response: { 200: orderSchema },
      },
    },
    async ({ params }) =>
      mapRecordToOrder(await loadVisibleOrderRecord(db, params.id)),
  );

  app.get(
    '/partner/restaurants/:id/reports/sales',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Get sales, tax, discounts, refunds and speed by airport day',
        params: idParamsSchema,
        querystring: dateRangeSchema,
        response: { 200: salesReportSchema },
      },
    },
    async ({ params, query }) => {
      const { id, timezone } = await catalog.getCachedRestaurant(params.id);
      return buildSalesReport(db, id, buildReportPeriod(query, timezone));
    },
  );

  app.get(
    '/partner/restaurants/:id/reports/payments.csv',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Download every charge and refund of a period',
        params: idParamsSchema,
        querystring: dateRangeSchema,
        response: { 200: csvFileResponse },
      },
    },
    async ({ params, query }, reply) => {
      const restaurant = await catalog.getCachedRestaurant(params.id);
      const period = buildReportPeriod(query, restaurant.timezone);
      return sendCsvFile(
        reply,
        `payments-${query.from}-to-${query.to}.csv`,
        PAYMENTS_CSV_HEADER,
        generatePaymentsCsvBatches(db, restaurant, period),
      );
    },
  );
}

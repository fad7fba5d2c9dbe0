import * as z from 'zod';
import { idParamsSchema } from '../../core/api/common';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { loadRequestedOrder } from '../orders/loadRequestedOrder';
import { mapRecordToOrder } from '../orders/orderRecords';
import { getReceiptFileName } from './receiptContent';
import { renderReceiptPdf } from './renderReceiptPdf';

export function registerReceiptsModule(
  app: HttpApp,
  { db }: ServerContext,
): void {
  app.get(
    '/orders/:id/receipt.pdf',
    {
      config: { access: 'user' },
      schema: {
        summary: "Download an order's receipt as a PDF",
        params: idParamsSchema,
        produces: ['application/pdf'],
        response: { 200: z.unknown().describe('The PDF file') },
      },
    },
    async (request, reply) => {
      const order = mapRecordToOrder(await loadRequestedOrder(db, request));
      const pdf = await renderReceiptPdf(order);
      const fileName = getReceiptFileName(order);
      return reply
        .type('application/pdf')
        .header('content-disposition', `inline; filename="${fileName}"`)
        .send(pdf);
    },
  );
}

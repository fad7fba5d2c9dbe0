import * as z from 'zod';
import { DAY_MS } from '../time';
import { idSchema } from './common';
import { orderStatusSchema } from './orders';
import { searchTextSchema } from './staff';

/** The longest calendar quarter. */
const MAX_REPORT_DAYS = 92;

const reportDateSchema = z.iso
  .date('Enter a complete date.')
  .refine(
    date => date >= '2000' && date < '3000',
    'Enter a year from 2000 to 2999.',
  );

/** Airport-local dates; both are included. */
export const dateRangeSchema = z
  .object({ from: reportDateSchema, to: reportDateSchema })
  .refine(
    ({ from, to }) => from <= to,
    'The first day cannot be after the last day.',
  )
  .refine(
    ({ from, to }) =>
      Date.parse(to) - Date.parse(from) < MAX_REPORT_DAYS * DAY_MS,
    `Choose at most ${MAX_REPORT_DAYS} days at a time.`,
  );
export type DateRange = z.infer<typeof dateRangeSchema>;

export const orderHistoryQuerySchema = dateRangeSchema.safeExtend({
  query: searchTextSchema,
  status: orderStatusSchema.optional(),
  cursor: idSchema.optional(),
});
export type OrderHistoryQuery = z.infer<typeof orderHistoryQuerySchema>;

/** A sale counts on the day it was charged, and a refund on the day it was paid back. */
const salesFiguresSchema = z.object({
  orderCount: z.int(),
  subtotalCents: z.int(),
  discountCents: z.int(),
  taxCents: z.int(),
  /** Whole order totals, tax included. */
  refundCents: z.int(),
  /** The part of `refundCents` that is tax. */
  refundedTaxCents: z.int(),
  /** Subtotal - discounts + tax - refunds, which equals charges minus refunds. */
  netCents: z.int(),
  averageAcceptSeconds: z.int().nullable(),
  /** From acceptance to ready, for ASAP orders only. */
  averageReadySeconds: z.int().nullable(),
});
export type SalesFigures = z.infer<typeof salesFiguresSchema>;

const dailySalesSchema = salesFiguresSchema.extend({ date: z.string() });
export type DailySales = z.infer<typeof dailySalesSchema>;

export const salesReportSchema = z.object({
  days: z.array(dailySalesSchema),
  totals: salesFiguresSchema,
});
export type SalesReport = z.infer<typeof salesReportSchema>;

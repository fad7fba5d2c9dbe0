import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Order, OrderLine } from '../../core/api/orders';
import { LOGO_CORNER_RADIUS, LOGO_PATH, LOGO_SIZE } from '../../core/logo';
import { formatCents } from '../../core/money';
import { palette } from '../../core/palette';
import {
  describePaymentMethod,
  describePaymentState,
  PAYMENT_STATE_LABELS,
} from '../../core/paymentSummary';
import { formatDateTime } from '../../core/time';
import { createSerialQueue } from '../serialQueue';
import {
  CONTENT_WIDTH,
  createPdf,
  drawDivider,
  drawRow,
  PAGE_MARGIN,
  type Pdf,
  reserveHeight,
  type TextStyle,
} from './pdfLayout';
import { describePickupLocation, listAmountRows } from './receiptContent';

const LOGO_WIDTH = 34;
const HALF_WIDTH = CONTENT_WIDTH / 2;
const ITEM_COLUMN = { left: 32, width: 300 };
// Heights that keep an item with its note, and the totals with the payment, on one page.
const ITEM_HEIGHT = 72;
const SUMMARY_HEIGHT = 230;
// Long enough for a request to make several database round trips.
const BACKGROUND_PAUSE_MS = 5;

function drawHeader(pdf: Pdf, order: Order): void {
  pdf
    .save()
    .translate(PAGE_MARGIN, PAGE_MARGIN - 5)
    .scale(LOGO_WIDTH / LOGO_SIZE)
    .roundedRect(0, 0, LOGO_SIZE, LOGO_SIZE, LOGO_CORNER_RADIUS)
    .fill(palette.brand)
    .path(LOGO_PATH)
    .fill(palette.onFill, 'even-odd')
    .restore();
  drawRow(
    pdf,
    [
      { text: 'Preboard', style: 'title', left: LOGO_WIDTH + 10 },
      { text: 'Receipt', style: 'title', align: 'right' },
    ],
    32,
  );

  const { name, airportName, airportCode } = order.restaurant;
  drawRow(pdf, [{ text: name, style: 'heading' }], 2);
  drawRow(pdf, [{ text: `${airportName} (${airportCode})`, style: 'body' }]);
  drawRow(pdf, [{ text: describePickupLocation(order), style: 'body' }], 18);
}

function drawHalves(
  pdf: Pdf,
  style: TextStyle,
  [leftText, rightText]: [string, string],
  marginBottom = 0,
): void {
  drawRow(
    pdf,
    [
      { text: leftText, style, width: HALF_WIDTH - 10 },
      { text: rightText, style, left: HALF_WIDTH },
    ],
    marginBottom,
  );
}

function drawOrderDetails(pdf: Pdf, order: Order): void {
  const { timezone } = order.restaurant;
  const orderedAt = formatDateTime(order.createdAt, timezone);
  const pickupAt = formatDateTime(order.pickupAt, timezone);
  drawHalves(pdf, 'caption', ['Ordered', 'Pickup time']);
  drawHalves(pdf, 'body', [orderedAt, pickupAt], 10);
  drawHalves(pdf, 'caption', ['Order number', 'Pickup code']);
  drawHalves(pdf, 'body', [order.id, order.pickupCode], 10);
  if (order.customerName) {
    drawRow(pdf, [{ text: 'Customer', style: 'caption' }]);
    drawRow(pdf, [{ text: order.customerName, style: 'body' }], 10);
  }
  pdf.y += 14;
}

function drawTableRow(
  pdf: Pdf,
  style: TextStyle,
  [quantity, item, unitPrice, amount]: [string, string, string, string],
): void {
  drawRow(pdf, [
    { text: quantity, style, width: ITEM_COLUMN.left },
    { text: item, style, ...ITEM_COLUMN },
    { text: unitPrice, style, left: 340, width: 80, align: 'right' },
    { text: amount, style, left: 420, align: 'right' },
  ]);
}

function drawItem(pdf: Pdf, line: OrderLine): void {
  reserveHeight(pdf, ITEM_HEIGHT);
  drawTableRow(pdf, 'body', [
    String(line.quantity),
    line.name,
    formatCents(line.unitCents),
    formatCents(line.unitCents * line.quantity),
  ]);
  const details = [
    line.optionNames.join(', '),
    line.note && `Note: ${line.note}`,
  ];
  for (const text of details) {
    if (text) {
      drawRow(pdf, [{ text, style: 'caption', ...ITEM_COLUMN }]);
    }
  }
  drawDivider(pdf, 7);
}

function drawAmount(
  pdf: Pdf,
  style: TextStyle,
  label: string,
  amount: string,
): void {
  drawRow(
    pdf,
    [
      { text: label, style, left: HALF_WIDTH, width: 160 },
      { text: amount, style, left: HALF_WIDTH + 160, align: 'right' },
    ],
    3,
  );
}

function drawTotals(pdf: Pdf, order: Order): void {
  reserveHeight(pdf, SUMMARY_HEIGHT);
  for (const { label, amount } of listAmountRows(order)) {
    drawAmount(pdf, 'body', label, amount);
  }
  drawDivider(pdf, 5, HALF_WIDTH);
  drawAmount(pdf, 'heading', 'Total', formatCents(order.totalCents));
  if (order.payment.state === 'refunded' || order.payment.state === 'voided') {
    const label = PAYMENT_STATE_LABELS[order.payment.state];
    drawAmount(pdf, 'body', label, formatCents(-order.totalCents));
    drawAmount(pdf, 'strong', 'Net paid', formatCents(0));
  }
  pdf.y += 18;
}

function drawPayment(pdf: Pdf, order: Order): void {
  const { payment } = order;
  drawHalves(pdf, 'caption', ['Payment method', 'Payment status']);
  drawHalves(
    pdf,
    'strong',
    [describePaymentMethod(payment), PAYMENT_STATE_LABELS[payment.state]],
    8,
  );
  const lastEvent = order.statusHistory.at(-1);
  if (lastEvent?.status === 'cancelled' || lastEvent?.status === 'rejected') {
    const endedAt = formatDateTime(lastEvent.at, order.restaurant.timezone);
    const text = `This order was ${lastEvent.status} on ${endedAt}.`;
    drawRow(pdf, [{ text, style: 'body' }]);
  }
  drawRow(pdf, [{ text: describePaymentState(order), style: 'body' }]);
  drawDivider(pdf, 12);
  const footer = `Amounts are in US dollars. Payment reference ${order.paymentId}.`;
  drawRow(pdf, [{ text: footer, style: 'caption' }]);
}

function drawTableHeader(pdf: Pdf): void {
  drawTableRow(pdf, 'strong', ['Qty', 'Item', 'Each', 'Amount']);
  drawDivider(pdf, 7);
}

function drawOrderNote(pdf: Pdf, order: Order): void {
  if (order.note) {
    drawRow(pdf, [{ text: `Order note: ${order.note}`, style: 'caption' }], 8);
  }
}

/** Waits `pauseMs` before each section, which frees the event loop. */
export async function renderReceiptPdf(
  order: Order,
  pauseMs = 0,
): Promise<Buffer> {
  const pdf = createPdf(`Preboard receipt ${order.pickupCode}`);
  const sections = [
    drawHeader,
    drawOrderDetails,
    drawTableHeader,
    ...order.lines.map(line => () => drawItem(pdf, line)),
    drawOrderNote,
    drawTotals,
    drawPayment,
  ];
  for (const drawSection of sections) {
    if (pauseMs > 0) {
      await sleep(pauseMs);
    }
    drawSection(pdf, order);
  }
  pdf.end();
  return buffer(pdf);
}

const enqueueRender = createSerialQueue();

/** For jobs. Rendering is CPU-bound, so it runs one receipt at a time and pauses for requests. */
export function renderReceiptPdfInBackground(order: Order): Promise<Buffer> {
  return enqueueRender(() => renderReceiptPdf(order, BACKGROUND_PAUSE_MS));
}

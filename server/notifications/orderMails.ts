import type { Order } from '../../core/api/orders';
import { buildOrderLink } from '../../core/links';
import { formatCents } from '../../core/money';
import {
  describePaymentMethod,
  describePaymentState,
} from '../../core/paymentSummary';
import { formatDayAndTime } from '../../core/time';
import type { MailMessage } from '../mail/mailer';
import {
  describePickupLocation,
  getReceiptFileName,
  listAmountRows,
} from '../receipts/receiptContent';
import { renderReceiptPdfInBackground } from '../receipts/renderReceiptPdf';
import type { OrderMailKind } from './orderMailJob';

interface MailContent extends Pick<MailMessage, 'subject' | 'attachments'> {
  paragraphs: string[];
}

function describePickup(order: Order): string {
  return [
    `Pickup code: ${order.pickupCode}`,
    `Where: ${order.restaurant.pickupPoint}, ${describePickupLocation(order)}`,
  ].join('\n');
}

async function composeReceiptMail(order: Order): Promise<MailContent> {
  const pickupTime = formatDayAndTime(
    order.pickupAt,
    order.restaurant.timezone,
  );
  const itemLines = order.lines.map(line => {
    const name = [line.name, ...line.optionNames].join(', ');
    const amount = formatCents(line.unitCents * line.quantity);
    return `${line.quantity} × ${name}: ${amount}`;
  });
  const amountLines = [
    ...listAmountRows(order).map(row => `${row.label}: ${row.amount}`),
    `Total: ${formatCents(order.totalCents)}`,
    `Payment: ${describePaymentMethod(order.payment)}`,
  ];
  return {
    subject: `Your receipt from ${order.restaurant.name}`,
    paragraphs: [
      `${order.restaurant.name} accepted your order. Your receipt is attached.`,
      `${describePickup(order)}\nPickup time: ${pickupTime}`,
      itemLines.join('\n'),
      amountLines.join('\n'),
    ],
    attachments: [
      {
        filename: getReceiptFileName(order),
        content: await renderReceiptPdfInBackground(order),
      },
    ],
  };
}

function composeReadyMail(order: Order): MailContent {
  return {
    subject: `Your order is ready: ${order.pickupCode}`,
    paragraphs: [
      `Your order at ${order.restaurant.name} is ready for pickup.`,
      describePickup(order),
    ],
  };
}

function composeEndedMail(order: Order): MailContent {
  const { restaurant, status, statusReason } = order;
  return {
    subject: `Your order at ${restaurant.name} was ${status}`,
    paragraphs: [
      `We are sorry: order ${order.pickupCode} at ${restaurant.name} was ${status}.`,
      `Reason: ${statusReason}`,
      describePaymentState(order),
    ],
  };
}

const COMPOSERS = {
  receipt: composeReceiptMail,
  ready: composeReadyMail,
  ended: composeEndedMail,
};

export async function composeOrderMail(
  kind: OrderMailKind,
  order: Order,
  appUrl: string,
): Promise<Omit<MailMessage, 'to'>> {
  const { paragraphs, ...content } = await COMPOSERS[kind](order);
  const link = `View your order: ${buildOrderLink(appUrl, order.id)}`;
  return { ...content, text: [...paragraphs, link].join('\n\n') };
}

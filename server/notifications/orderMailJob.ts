import type { JobType } from '../jobs/jobQueue';

export type OrderMailKind = 'receipt' | 'ready' | 'ended';

export const ORDER_MAIL_JOB: JobType<{ orderId: string; kind: OrderMailKind }> =
  { name: 'send-order-mail' };

/** How long a device has to confirm Ready before the server mails it. */
export const READY_CONFIRMATION_TIMEOUT_MS = 15_000;

import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { loadOrderRecord, mapRecordToOrder } from '../orders/orderRecords';
import { ORDER_MAIL_JOB, type OrderMailKind } from './orderMailJob';
import { composeOrderMail } from './orderMails';

/** Reads the order and the address when the job runs, so a deleted account gets nothing. */
async function sendOrderMail(
  { db, mailer, settings }: ServerContext,
  orderId: string,
  kind: OrderMailKind,
): Promise<void> {
  const record = await loadOrderRecord(db, orderId);
  const { userId, status, readyNotifiedAt } = record.order;
  const user = await db
    .selectFrom('users')
    .select(['email', 'pushEnabled'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) {
    return;
  }
  const isReadyMailNeeded =
    status === 'ready' && !readyNotifiedAt && user.pushEnabled;
  if (kind === 'ready' && !isReadyMailNeeded) {
    return;
  }
  const order = mapRecordToOrder(record);
  const content = await composeOrderMail(kind, order, settings.appUrl);
  await mailer.sendMail({ to: user.email, ...content });
}

export function registerNotificationsModule(
  _app: HttpApp,
  context: ServerContext,
): void {
  context.jobs.registerHandler(ORDER_MAIL_JOB, ({ orderId, kind }) =>
    sendOrderMail(context, orderId, kind),
  );
}

import type { Logger } from 'pino';
import type { SessionUserFinder } from './auth/sessions';
import type { Catalog } from './catalog/catalog';
import type { Clock } from './clock';
import type { BatchedWriter } from './database/batchedWrites';
import type { Database } from './database/database';
import type { EventBus } from './events/eventBus';
import type { JobQueue } from './jobs/jobQueue';
import type { Mailer } from './mail/mailer';
import type { CheckoutHistoryReader } from './orders/checkoutLimits';
import type { OrderInsert } from './orders/orderInserts';
import type { OrderUpdate } from './orders/orderUpdates';
import type { PaymentProcessor } from './payments/processor';
import type { Settings } from './settings';

/** What an entry point hands to startServer. */
export interface ServerDependencies {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  paymentProcessor: PaymentProcessor;
}

export interface ServerContext extends ServerDependencies {
  db: Database;
  events: EventBus;
  jobs: JobQueue;
  mailer: Mailer;
  catalog: Catalog;
  findSessionUser: SessionUserFinder;
  readCheckoutHistory: CheckoutHistoryReader;
  insertOrderRows: BatchedWriter<OrderInsert>;
  updateOrder: BatchedWriter<OrderUpdate>;
}

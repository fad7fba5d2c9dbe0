import type { Logger } from 'pino';
import type { Catalog } from './catalog/catalog';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { EventBus } from './events/eventBus';
import type { JobQueue } from './jobs/jobQueue';
import type { Mailer } from './mail/mailer';
import type { CheckoutHistoryReader } from './orders/checkoutLimits';
import type { OrderUpdater } from './orders/orderUpdates';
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
  readCheckoutHistory: CheckoutHistoryReader;
  updateOrder: OrderUpdater;
}

// The server of a fault run: the release's code and PayPal adapter, on a fast clock.
import { createDevSettings } from '../../dev/devSettings';
import { createLogger } from '../../server/logger';
import { createPayPalProcessor } from '../../server/paypal/paypalProcessor';
import { startServer } from '../../server/startServer';
import { createFastClock } from './simulatedTime';

const { settings, paypalSettings, startedAt } = JSON.parse(process.argv[2]);
const logger = createLogger(process.env.LOG_LEVEL ?? 'silent');

process.on('disconnect', () => process.exit());
startServer({
  settings: createDevSettings(settings),
  logger,
  clock: createFastClock(startedAt),
  paymentProcessor: createPayPalProcessor(paypalSettings, logger),
}).then(server => process.send?.(server.url));

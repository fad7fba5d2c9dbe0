import { systemClock } from './clock';
import { runCommand } from './command';
import { readSettings } from './environment';
import { createLogger } from './logger';
import { createPayPalProcessor } from './paypal/paypalProcessor';
import { startServer } from './startServer';

// Below the 30 seconds after which process managers commonly send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

runCommand(async () => {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const server = await startServer({
    settings,
    logger,
    clock: systemClock,
    paymentProcessor: createPayPalProcessor(settings.paypal, logger),
  });

  const signal = await new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  logger.info({ signal }, 'Shutting down');
  setTimeout(() => {
    logger.fatal(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.stop();
});

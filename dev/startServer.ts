import {
  prepareDevState,
  readDevEnvironment,
  runDevCommand,
} from './devCommand';
import { startDevServer } from './devServer';
import { assertPortsFree } from './ports';

void runDevCommand(async () => {
  const environment = readDevEnvironment();
  const { host, port } = environment;
  const deskPort = port + 1;
  await assertPortsFree(host, [port, deskPort]);
  const paymentStatePath = await prepareDevState(environment.databaseUrl);
  const server = await startDevServer({
    settings: environment,
    deskPort,
    paymentStatePath,
  });

  console.log(`
The Preboard API is running. Ctrl-C stops it.

  API       http://localhost:${port}/openapi.json
  Dev desk  http://localhost:${deskPort}/
`);
  return server.stop;
});

import path from 'node:path';
import { APP_BASE_PATH, CONSOLE_BASE_PATH } from '../core/links';
import { importVite } from '../scripts/importVite';
import {
  prepareDevState,
  readDevEnvironment,
  runDevCommand,
} from './devCommand';
import { startDevServer } from './devServer';
import { assertPortsFree } from './ports';
import { STAFF_EMAILS } from './sampleData/staff';

async function startViteServer(configPath: string, host: string, port: number) {
  const { createServer } = await importVite();
  const viteServer = await createServer({
    configFile: path.join(__dirname, '..', configPath),
    server: { host, port, strictPort: true },
    logLevel: 'warn',
    clearScreen: false,
  });
  return viteServer.listen();
}

void runDevCommand(async () => {
  const environment = readDevEnvironment();
  const { host, port } = environment;
  const deskPort = port + 1;
  const appPort = port + 2;
  const consolePort = port + 3;
  await assertPortsFree(host, [port, deskPort, appPort, consolePort]);
  const paymentStatePath = await prepareDevState(environment.databaseUrl);

  // WebAuthn accepts "localhost" as a relying party id, and no IP address.
  const appOrigin = `http://localhost:${appPort}`;
  const consoleOrigin = `http://localhost:${consolePort}`;
  const server = await startDevServer({
    deskPort,
    paymentStatePath,
    settings: {
      ...environment,
      appUrl: appOrigin + APP_BASE_PATH,
      consoleUrl: consoleOrigin + CONSOLE_BASE_PATH,
      corsOrigins: [
        appOrigin,
        consoleOrigin,
        `http://127.0.0.1:${appPort}`,
        `http://127.0.0.1:${consolePort}`,
      ],
    },
  });
  const { publicUrl, appUrl, consoleUrl } = server.context.settings;

  process.env.VITE_API_URL = publicUrl;
  const viteServers = [
    await startViteServer('dev/app/vite.config.mts', host, appPort),
    await startViteServer('vite.console.config.mts', host, consolePort),
  ];

  console.log(`
Preboard is running. Ctrl-C stops it.

  App       ${appUrl}/      sign in with any e-mail address
  Console   ${consoleUrl}/  sign in as ${STAFF_EMAILS.operator}
  Dev desk  http://localhost:${deskPort}/          sign-in codes, payments, clock and faults
  API       ${publicUrl}/openapi.json
`);
  return () =>
    Promise.all([
      server.stop(),
      ...viteServers.map(viteServer => viteServer.close()),
    ]);
});

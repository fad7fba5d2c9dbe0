import { APP_BASE_PATH, CONSOLE_BASE_PATH } from '../core/links';
import type { Settings } from '../server/settings';

// Scripts and load tests send everything from one address, often as one user.
const UNRESTRICTED_RATE = 100_000_000;

export type DevSettingsOverrides = Partial<Settings> &
  Pick<Settings, 'databaseUrl'>;

/** Settings for a server on loopback. Port 0 picks a free port. */
export function createDevSettings(
  overrides: DevSettingsOverrides & Pick<Settings, 'smtpUrl'>,
): Settings {
  const { port = 0 } = overrides;
  const publicUrl = port ? `http://localhost:${port}` : 'http://localhost';
  return {
    host: '127.0.0.1',
    port,
    publicUrl,
    appUrl: publicUrl + APP_BASE_PATH,
    consoleUrl: publicUrl + CONSOLE_BASE_PATH,
    clientsDirectory: null,
    mailFrom: 'Preboard <orders@preboard.test>',
    logLevel: process.env.LOG_LEVEL ?? 'error',
    signInCodeSecret: 'development-only-sign-in-code-secret',
    corsOrigins: [],
    trustedProxies: [],
    rateLimits: {
      requestsPerIp: UNRESTRICTED_RATE,
      requestsPerUser: UNRESTRICTED_RATE,
      signInsPerIp: UNRESTRICTED_RATE,
    },
    appleAppIds: [],
    androidApp: null,
    ...overrides,
  };
}

import * as z from 'zod';
import { APP_BASE_PATH, CONSOLE_BASE_PATH } from '../core/links';
import { CommandError } from './command';
import {
  paypalEnvironmentSchema,
  type PayPalSettings,
} from './paypal/paypalSettings';
import { CLIENTS_DIRECTORY } from './resourcePaths';
import type { Settings } from './settings';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;
const SECURE_URL = /^https:|^http:\/\/(localhost|127\.0\.0\.1)(:|$)/;

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .default('')
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

function createCountSchema(defaultValue: number) {
  return z.coerce.number().int().min(1).max(1e9).default(defaultValue);
}

const originSchema = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: 'Expected a URL such as https://order.example.com',
  })
  .refine(url => new URL(url).pathname === '/', 'Expected a URL with no path')
  .transform(url => new URL(url).origin);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'Expected a URL such as postgres://user:password@host:5432/preboard',
    ),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  PUBLIC_URL: originSchema.refine(
    url => SECURE_URL.test(url),
    'Expected https://, except on localhost',
  ),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Expected a URL such as smtps://user:password@host:465',
  }),
  MAIL_FROM: z
    .string()
    .regex(/\S@\S/, 'Expected a sender such as Preboard <orders@example.com>'),
  SIGN_IN_CODE_SECRET: z.string().min(32),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.string().toLowerCase().pipe(z.enum(LOG_LEVELS)).default('info'),
  CORS_ORIGINS: createListSchema(originSchema),
  TRUSTED_PROXIES: createListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
      error: 'Expected IP addresses or CIDR ranges',
    }),
  ),
  RATE_LIMIT_REQUESTS_PER_IP: createCountSchema(12_000),
  RATE_LIMIT_REQUESTS_PER_USER: createCountSchema(600),
  RATE_LIMIT_SIGN_INS_PER_IP: createCountSchema(120),
  APPLE_APP_IDS: createListSchema(
    z.string().regex(/^\w{10}\.[\w.-]+$/, 'Expected TEAMID.bundle.identifier'),
  ),
  ANDROID_PACKAGE_NAME: z.string().default('com.preboard.app'),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(
        /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
        'Expected SHA-256 fingerprints as 32 colon-separated hex bytes',
      ),
  ),
});

/** Throws one error that names every missing or invalid variable, and no value. An empty variable counts as unset. */
function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const variables = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables
      ? `  ${name} is invalid. ${message}.`
      : `  ${name} is not set.`;
  });
  throw new CommandError(
    ['Invalid settings (see .env.example):', ...new Set(problems)].join('\n'),
  );
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function readSettings(
  environment: NodeJS.ProcessEnv,
): Settings & { paypal: PayPalSettings } {
  const values = parseEnvironment(
    serverEnvironmentSchema.and(
      paypalEnvironmentSchema.transform(paypal => ({ paypal })),
    ),
    environment,
  );
  const certificateFingerprints = values.ANDROID_CERTIFICATE_FINGERPRINTS;
  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL,
    appUrl: values.PUBLIC_URL + APP_BASE_PATH,
    consoleUrl: values.PUBLIC_URL + CONSOLE_BASE_PATH,
    clientsDirectory: CLIENTS_DIRECTORY,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    logLevel: values.LOG_LEVEL,
    signInCodeSecret: values.SIGN_IN_CODE_SECRET,
    corsOrigins: values.CORS_ORIGINS,
    trustedProxies: values.TRUSTED_PROXIES,
    rateLimits: {
      requestsPerIp: values.RATE_LIMIT_REQUESTS_PER_IP,
      requestsPerUser: values.RATE_LIMIT_REQUESTS_PER_USER,
      signInsPerIp: values.RATE_LIMIT_SIGN_INS_PER_IP,
    },
    appleAppIds: values.APPLE_APP_IDS,
    androidApp: certificateFingerprints.length
      ? { packageName: values.ANDROID_PACKAGE_NAME, certificateFingerprints }
      : null,
    paypal: values.paypal,
  };
}

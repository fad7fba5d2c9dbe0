import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { readSettings } from '../../../server/environment';

const exampleEnvironment = parseEnv(
  readFileSync(path.join(__dirname, '../../../.env.example'), 'utf8'),
) as Record<string, string>;
const secrets = {
  SIGN_IN_CODE_SECRET: 's'.repeat(32),
  PAYPAL_CLIENT_ID: 'client',
  PAYPAL_CLIENT_SECRET: 'secret',
  PAYPAL_MERCHANT_ID: 'merchant',
  PAYPAL_WEBHOOK_ID: 'webhook',
};
const validEnvironment = { ...exampleEnvironment, ...secrets };
const REQUIRED_NAMES = [
  'DATABASE_URL',
  'PUBLIC_URL',
  'SMTP_URL',
  'MAIL_FROM',
  'PAYPAL_API_URL',
  ...Object.keys(secrets),
];

test.each(REQUIRED_NAMES)('an empty environment names %s', name => {
  expect(() => readSettings({})).toThrow(`${name} is not set.`);
});

test('an empty variable counts as unset', () => {
  expect(() => readSettings(exampleEnvironment)).toThrow(
    'SIGN_IN_CODE_SECRET is not set.',
  );
});

test(".env.example shows the optional settings' defaults", () => {
  const requiredEnvironment = Object.fromEntries(
    REQUIRED_NAMES.map(name => [name, validEnvironment[name]]),
  );

  expect(readSettings(validEnvironment)).toEqual(
    readSettings(requiredEnvironment),
  );
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/preboard'],
  ['PUBLIC_URL', 'order.example.com'],
  ['PUBLIC_URL', 'http://order.example.com'],
  ['PUBLIC_URL', 'https://example.com/preboard'],
  ['SMTP_URL', 'smtp.example.com'],
  ['SIGN_IN_CODE_SECRET', 'short'],
  ['PORT', 'http'],
  ['CORS_ORIGINS', '*'],
  ['TRUSTED_PROXIES', 'true'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...validEnvironment, [name]: value })).toThrow(
    `${name} is invalid.`,
  );
});

test('origins are normalized', () => {
  const settings = readSettings({
    ...validEnvironment,
    PUBLIC_URL: 'https://Order.Example.com/',
    CORS_ORIGINS: ' https://a.example/, https://b.example ',
  });

  expect(settings).toMatchObject({
    appUrl: 'https://order.example.com/app',
    corsOrigins: ['https://a.example', 'https://b.example'],
  });
});

import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import {
  createSignedInStaff,
  createSignedInUser,
} from '../../support/fixtures';
import { startTestServer } from '../../support/testServer';

const ALLOWED_ORIGIN = 'https://kiosk.example';

let server;
let clientsDirectory;

async function writeClientFiles(name) {
  const directory = path.join(clientsDirectory, name);
  await mkdir(path.join(directory, 'assets'), { recursive: true });
  await writeFile(path.join(directory, 'index.html'), `${name} index`);
  await writeFile(path.join(directory, 'assets/main-a1.js'), 'original');
  await writeFile(
    path.join(directory, 'assets/main-a1.js.gz'),
    gzipSync('precompressed'),
  );
}

beforeAll(async () => {
  clientsDirectory = await mkdtemp(path.join(tmpdir(), 'preboard-clients-'));
  await Promise.all(['app', 'console', 'pay'].map(writeClientFiles));
  server = await startTestServer({
    settings: { clientsDirectory, corsOrigins: [ALLOWED_ORIGIN] },
  });
});
afterAll(async () => {
  await server.stop();
  await rm(clientsDirectory, { recursive: true });
});

describe('errors', () => {
  const submitBody = body => server.guest.post('/auth/email-code', body);

  test("a schema's own message is used", async () => {
    expect((await submitBody({ email: 'nobody' })).body).toEqual({
      code: 'invalid_request',
      message: 'Enter an e-mail address such as name@example.com.',
    });
  });

  test('a field with no message of its own is named', async () => {
    const { body } = await submitBody({ email: 'a@preboard.test', code: 1 });

    expect(body.message).toMatch(/^The field "code" is not valid\. .*string/);
  });

  test('a missing nested field is named by its path', async () => {
    const { body } = await server.guest.post('/auth/passkey', { response: {} });

    expect(body.message).toBe('The field "response.id" is required.');
  });

  test('a body over the limit is refused with the limit', async () => {
    const response = await submitBody({ email: 'a'.repeat(256 * 1024) });

    expect(response.status).toBe(413);
    expect(response.body.message).toContain('256 KB');
  });

  test('deeply nested JSON is a 400', async () => {
    const { status } = await submitBody(
      '['.repeat(100_000) + ']'.repeat(100_000),
    );

    expect(status).toBe(400);
  });

  test.each([
    ['/no-such-route', 404],
    ['/orders/%zz', 400],
  ])('%s answers %i in the error format', async (url, expectedStatus) => {
    const { status, body } = await server.guest.get(url);

    expect(status).toBe(expectedStatus);
    expect(Object.keys(body)).toEqual(['code', 'message']);
  });
});

describe('API headers', () => {
  test.each(['/ping', '/account', '/no-such-route'])(
    '%s carries the server time',
    async url => {
      const timeBefore = server.clock.now();

      const { headers } = await server.guest.get(url);

      expect(Number(headers.get('x-server-time'))).toBeGreaterThanOrEqual(
        timeBefore,
      );
    },
  );

  test("a user's data is not cacheable", async () => {
    const traveler = await createSignedInUser(server);

    const { headers } = await traveler.get('/account');

    expect(headers.get('cache-control')).toBe('no-store');
  });

  test.each([
    [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
    ['https://other.example', null],
  ])('a preflight from %s allows %s', async (origin, expectedOrigin) => {
    const { headers } = await server.guest.sendRequest(
      'OPTIONS',
      '/account',
      undefined,
      {
        origin,
        'access-control-request-method': 'PATCH',
      },
    );

    expect(headers.get('access-control-allow-origin')).toBe(expectedOrigin);
  });
});

describe('web clients', () => {
  test.each([
    ['/', 'app index'],
    ['/app/order/42', 'app index'],
    ['/console', 'console index'],
    ['/pay/?session=1', 'pay index'],
  ])('%s serves the uncached %s', async (url, expectedText) => {
    const { body, headers } = await server.guest.get(url);

    expect(String(body)).toBe(expectedText);
    expect(headers.get('cache-control')).toBe('no-cache');
  });

  test('a hashed asset is precompressed and immutable', async () => {
    const { body, headers } = await server.guest.get('/app/assets/main-a1.js');

    expect(String(body)).toBe('precompressed');
    expect(headers.get('content-type')).toContain('javascript');
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test('a missing asset is a 404', async () => {
    expect((await server.guest.get('/app/assets/main-b2.js')).status).toBe(404);
  });

  test("a path cannot leave the client's directory", async () => {
    const { body } = await server.guest.get('/app/..%2Fconsole%2Findex.html');

    expect(String(body)).toBe('app index');
  });

  test.each([
    ['/app/', false],
    ['/console/', false],
    ['/pay/', true],
  ])(
    "the policy of %s admits PayPal's scripts: %s",
    async (url, isAdmitted) => {
      const policy = (await server.guest.get(url)).headers.get(
        'content-security-policy',
      );

      expect(policy).toContain("default-src 'self'");
      expect(policy.includes('paypal.com')).toBe(isAdmitted);
    },
  );
});

test('metrics count requests by route pattern', async () => {
  const operator = await createSignedInStaff(server, 'operator');
  await server.guest.delete('/account/favorites/1');

  const { body } = await operator.get('/metrics');

  expect(String(body)).toContain(
    'http_request_duration_seconds_count{method="DELETE",route="/account/favorites/:id",status="401"} 1',
  );
});

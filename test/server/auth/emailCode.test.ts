import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '../../../core/time';
import { createApiClient } from '../../support/apiClient';
import { listTablesContaining } from '../../support/databaseText';
import { listSignInCodes, signInByEmailCode } from '../../support/signIn';
import { DEFAULT_TEST_TIME, startTestServer } from '../../support/testServer';

let server;
let email;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  email = `${randomUUID()}@preboard.test`;
  await server.setTime(DEFAULT_TEST_TIME);
});
afterAll(() => server.stop());

const submitEmail = () => server.guest.post('/auth/email-code', { email });
const submitCode = code =>
  server.guest.post('/auth/email-code', { email, code });
const advanceClock = durationMs =>
  server.setTime(server.clock.now() + durationMs);
const buildWrongCode = code => (code === '000000' ? '000001' : '000000');

async function requestCode() {
  await submitEmail();
  return listSignInCodes(server.inbox, email)[0];
}

async function sendConcurrently(count, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: count }, sendRequest),
  );
  return responses.map((response: any) => response.status).sort();
}

describe('sign-in codes', () => {
  test('a mailed code is exchanged for a session', async () => {
    const { body } = await submitCode(await requestCode());

    const account = await createApiClient(server.url, body.token).get(
      '/account',
    );
    expect(account.body).toEqual(body.user);
    expect(account.body.email).toBe(email);
  });

  test('case and surrounding spaces in the address select the same user', async () => {
    const { user } = await signInByEmailCode(server, email);

    const { body } = await server.guest.post('/auth/email-code', {
      email: ` ${email.toUpperCase()} `,
      code: await requestCode(),
    });

    expect(body.user.id).toBe(user.id);
  });

  test('a code typed with a space is accepted', async () => {
    const code = await requestCode();

    const { status } = await submitCode(`${code.slice(0, 3)} ${code.slice(3)}`);

    expect(status).toBe(200);
  });

  test('concurrent uses of one code create one session', async () => {
    const code = await requestCode();

    const statuses = await sendConcurrently(4, () => submitCode(code));

    expect(statuses).toEqual([200, 400, 400, 400]);
  });

  test('a code expires after ten minutes', async () => {
    const code = await requestCode();
    await advanceClock(10 * MINUTE_MS);

    expect((await submitCode(code)).body.code).toBe('code_expired');
  });

  test('a wrong code leaves the right one usable', async () => {
    const code = await requestCode();

    expect((await submitCode(buildWrongCode(code))).body.code).toBe(
      'code_incorrect',
    );
    expect((await submitCode(code)).status).toBe(200);
  });

  test('five wrong attempts disable the code', async () => {
    const code = await requestCode();
    await sendConcurrently(5, () => submitCode(buildWrongCode(code)));

    expect((await submitCode(code)).body.code).toBe('too_many_attempts');
  });

  test('a code is not stored in plain text', async () => {
    const code = await requestCode();

    const { codeHash } = await server.db
      .selectFrom('signInCodes')
      .select('codeHash')
      .where('email', '=', email)
      .executeTakeFirst();
    expect(codeHash).toHaveLength(32);
    expect(codeHash.includes(code)).toBe(false);
  });
});

describe('send limit', () => {
  test('an address receives five codes in 15 minutes', async () => {
    const statuses = await sendConcurrently(7, submitEmail);

    expect(statuses).toEqual([200, 200, 200, 200, 200, 429, 429]);
    expect(listSignInCodes(server.inbox, email)).toHaveLength(5);
  });

  test("it follows the server's clock", async () => {
    await sendConcurrently(6, submitEmail);
    await advanceClock(15 * MINUTE_MS);

    expect((await submitEmail()).status).toBe(200);
  });

  test('a successful sign-in resets it', async () => {
    await sendConcurrently(4, submitEmail);
    await signInByEmailCode(server, email);

    expect((await submitEmail()).status).toBe(200);
  });

  test('an address receives 25 codes in a day', async () => {
    for (let windowIndex = 0; windowIndex < 5; windowIndex++) {
      await sendConcurrently(5, submitEmail);
      await advanceClock(15 * MINUTE_MS);
    }

    expect((await submitEmail()).body.message).toBe(
      'Too many codes for this address. Try again in 6 hours.',
    );
  });
});

describe('sessions', () => {
  test('a token is not stored in plain text', async () => {
    const { token } = await signInByEmailCode(server, email);
    const tokenHex = Buffer.from(token).toString('hex');

    expect(await listTablesContaining(server.db, token)).toEqual([]);
    expect(await listTablesContaining(server.db, tokenHex)).toEqual([]);
  });

  test('signing out revokes that session only', async () => {
    const phone = await signInByEmailCode(server, email);
    const laptop = await signInByEmailCode(server, email);

    expect((await phone.post('/auth/sign-out')).status).toBe(204);

    expect((await phone.get('/account')).status).toBe(401);
    expect((await laptop.get('/account')).status).toBe(200);
  });

  test('a session expires after 90 days', async () => {
    const traveler = await signInByEmailCode(server, email);
    await advanceClock(90 * DAY_MS);

    expect((await traveler.get('/account')).status).toBe(401);
  });
});

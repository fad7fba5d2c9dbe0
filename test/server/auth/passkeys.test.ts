import { MINUTE_MS } from '../../../core/time';
import { createApiClient } from '../../support/apiClient';
import { createSignedInUser } from '../../support/fixtures';
import {
  addPasskey,
  createSoftwareAuthenticator,
} from '../../support/softwareAuthenticator';
import { startTestServer } from '../../support/testServer';

const APPLE_APP_ID = 'ABCDE12345.com.preboard.app';
const ANDROID_FINGERPRINT = Array(32).fill('FF').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'_'.repeat(42)}8`;
const WRONG_ORIGIN = 'https://preboard.example';

let server;
let traveler;

beforeAll(async () => {
  server = await startTestServer({
    settings: {
      appleAppIds: [APPLE_APP_ID],
      androidApp: {
        packageName: 'com.preboard.app',
        certificateFingerprints: [ANDROID_FINGERPRINT],
      },
    },
  });
});
beforeEach(async () => {
  traveler = await createSignedInUser(server);
});
afterAll(() => server.stop());

const submitAssertion = response =>
  server.guest.post('/auth/passkey', { response });

async function answerChallenge(authenticator, clientOverrides = {}) {
  const { options } = (await server.guest.post('/auth/passkey', {})).body;
  return authenticator.createAssertion(options, clientOverrides);
}

describe('registration', () => {
  test('a new passkey is listed', async () => {
    await addPasskey(traveler);

    expect((await traveler.get('/account/passkeys')).body).toMatchObject([
      { name: 'Work phone', lastUsedAt: null },
    ]);
  });

  test('a wrong origin is refused', async () => {
    const { response } = await addPasskey(traveler, { origin: WRONG_ORIGIN });

    expect(response.body.code).toBe('passkey_rejected');
  });

  test("another user's challenge is refused", async () => {
    const otherUser = await createSignedInUser(server);
    const { options } = (await otherUser.post('/account/passkeys/options'))
      .body;

    const { body } = await traveler.post('/account/passkeys', {
      response: createSoftwareAuthenticator().createAttestation(options),
    });

    expect(body.code).toBe('passkey_rejected');
  });

  test("another user's credential id is refused", async () => {
    const { authenticator } = await addPasskey(
      await createSignedInUser(server),
    );
    const { options } = (await traveler.post('/account/passkeys/options')).body;

    const { body } = await traveler.post('/account/passkeys', {
      response: authenticator.createAttestation(options),
    });

    expect(body.code).toBe('passkey_exists');
  });

  test("another user's passkey cannot be removed", async () => {
    const { response } = await addPasskey(await createSignedInUser(server));

    const { status } = await traveler.delete(
      `/account/passkeys/${response.body.id}`,
    );

    expect(status).toBe(404);
  });
});

describe('sign-in', () => {
  let authenticator;
  let passkeyId;

  beforeEach(async () => {
    const registration = await addPasskey(traveler);
    authenticator = registration.authenticator;
    passkeyId = registration.response.body.id;
  });

  test.each([
    ['the browser app', 'http://localhost'],
    ['the iOS app', 'https://localhost'],
    ['the Android app', ANDROID_ORIGIN],
  ])('an assertion from %s creates a session', async (_clientName, origin) => {
    const { body } = await submitAssertion(
      await answerChallenge(authenticator, { origin }),
    );

    const account = await createApiClient(server.url, body.token).get(
      '/account',
    );
    expect(account.body.id).toBe(traveler.user.id);
  });

  test('a replayed challenge is refused', async () => {
    const assertion = await answerChallenge(authenticator);

    expect((await submitAssertion(assertion)).status).toBe(200);
    expect((await submitAssertion(assertion)).body.code).toBe(
      'passkey_rejected',
    );
  });

  test.each([
    ['a wrong origin', { origin: WRONG_ORIGIN }],
    ['an unverified user', { isUserVerified: false }],
  ])('%s is refused', async (_caseName, clientOverrides) => {
    const assertion = await answerChallenge(authenticator, clientOverrides);

    expect((await submitAssertion(assertion)).body.code).toBe(
      'passkey_rejected',
    );
  });

  test('an expired challenge is refused', async () => {
    const assertion = await answerChallenge(authenticator);
    await server.setTime(server.clock.now() + 5 * MINUTE_MS);

    expect((await submitAssertion(assertion)).body.code).toBe(
      'passkey_rejected',
    );
  });

  test('a signature by another key is refused', async () => {
    const assertion = await answerChallenge(authenticator);
    const { response } = await answerChallenge(createSoftwareAuthenticator());

    const { body } = await submitAssertion({ ...assertion, response });

    expect(body.code).toBe('passkey_rejected');
  });

  test('a removed passkey is refused', async () => {
    await traveler.delete(`/account/passkeys/${passkeyId}`);

    const { body } = await submitAssertion(
      await answerChallenge(authenticator),
    );

    expect(body.code).toBe('passkey_unknown');
  });
});

describe('well-known files', () => {
  test("Apple's file covers passkeys and links under /app", async () => {
    const { body } = await server.guest.get(
      '/.well-known/apple-app-site-association',
    );

    expect(body).toEqual({
      webcredentials: { apps: [APPLE_APP_ID] },
      applinks: {
        details: [{ appIDs: [APPLE_APP_ID], components: [{ '/': '/app/*' }] }],
      },
    });
  });

  test("Android's file covers passkeys and links", async () => {
    const { body } = await server.guest.get('/.well-known/assetlinks.json');

    expect(body).toEqual([
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: 'com.preboard.app',
          sha256_cert_fingerprints: [ANDROID_FINGERPRINT],
        },
      },
    ]);
  });
});

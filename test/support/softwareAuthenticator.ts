import {
  createHash,
  generateKeyPairSync,
  type KeyObject,
  randomBytes,
  sign,
} from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import type { createApiClient } from './apiClient';

const FLAG_USER_PRESENT = 0x01;
const FLAG_USER_VERIFIED = 0x04;
const FLAG_ATTESTED_DATA = 0x40;
const AAGUID = Buffer.alloc(16);

function computeSha256(data: string | Buffer) {
  return createHash('sha256').update(data).digest();
}

function encodeEs256CoseKey(publicKey: KeyObject) {
  const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
  // COSE labels: 1 key type, 3 algorithm, -1 curve, -2 x, -3 y.
  return isoCBOR.encode(
    new Map<number, any>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, new Uint8Array(Buffer.from(x, 'base64url'))],
      [-3, new Uint8Array(Buffer.from(y, 'base64url'))],
    ]),
  );
}

function buildClientData(
  type: string,
  challenge: string,
  origin = 'http://localhost',
) {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

/** The signature counter stays 0, as it does for a synced passkey. */
function buildAuthenticatorData(relyingPartyId: string, flags: number) {
  return Buffer.concat([
    computeSha256(relyingPartyId),
    Buffer.from([flags, 0, 0, 0, 0]),
  ]);
}

/** A WebAuthn authenticator that holds one ES256 credential. */
export function createSoftwareAuthenticator() {
  const keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = credentialId.toString('base64url');
  const credential = { id, rawId: id, type: 'public-key' };

  return {
    createAttestation({ challenge, rp }: any, { origin }: any = {}) {
      const authData = Buffer.concat([
        buildAuthenticatorData(
          rp.id,
          FLAG_USER_PRESENT + FLAG_USER_VERIFIED + FLAG_ATTESTED_DATA,
        ),
        AAGUID,
        Buffer.from([0, credentialId.length]),
        credentialId,
        encodeEs256CoseKey(keyPair.publicKey),
      ]);
      const attestation = isoCBOR.encode(
        new Map<string, any>([
          ['fmt', 'none'],
          ['attStmt', new Map()],
          ['authData', new Uint8Array(authData)],
        ]),
      );
      const clientData = buildClientData('webauthn.create', challenge, origin);
      const response = {
        clientDataJSON: clientData.toString('base64url'),
        attestationObject: Buffer.from(attestation).toString('base64url'),
      };
      return { ...credential, response };
    },

    createAssertion(
      { challenge, rpId }: any,
      { origin, isUserVerified = true }: any = {},
    ) {
      const authenticatorData = buildAuthenticatorData(
        rpId,
        FLAG_USER_PRESENT + (isUserVerified ? FLAG_USER_VERIFIED : 0),
      );
      const clientData = buildClientData('webauthn.get', challenge, origin);
      const signature = sign(
        'sha256',
        Buffer.concat([authenticatorData, computeSha256(clientData)]),
        keyPair.privateKey,
      );
      const response = {
        clientDataJSON: clientData.toString('base64url'),
        authenticatorData: authenticatorData.toString('base64url'),
        signature: signature.toString('base64url'),
      };
      return { ...credential, response };
    },
  };
}

/** Runs the registration ceremony for the signed-in `client`. */
export async function addPasskey(
  client: ReturnType<typeof createApiClient>,
  clientOverrides = {},
) {
  const authenticator = createSoftwareAuthenticator();
  const { options } = (await client.post('/account/passkeys/options')).body;
  const response = await client.post('/account/passkeys', {
    name: 'Work phone',
    response: authenticator.createAttestation(options, clientOverrides),
  });
  return { authenticator, response };
}

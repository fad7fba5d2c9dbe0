import { Passkey } from 'react-native-passkey';
import type { PasskeyService } from '../../src/services/passkeys';

/** react-native-passkey rejects with a plain `{error, message}` object. */
function handleCeremonyFailure(failure: { error?: string }): null {
  if (failure.error === 'UserCancelled') {
    return null;
  }
  throw new Error(`Passkey ceremony failed with ${failure.error}`);
}

// The native results may omit `type`, `rawId` and `clientExtensionResults`, which the server requires.
export function createPasskeyService(defaultRpId: string): PasskeyService {
  return {
    isSupported: () => Passkey.isSupported(),

    async createCredential(options) {
      const result = await Passkey.create({
        challenge: options.challenge,
        rp: { name: options.rp.name, id: options.rp.id ?? defaultRpId },
        user: options.user,
        pubKeyCredParams: options.pubKeyCredParams,
        timeout: options.timeout,
        excludeCredentials: options.excludeCredentials?.map(({ id, type }) => ({
          id,
          type,
        })),
        authenticatorSelection: options.authenticatorSelection,
        attestation: options.attestation,
      }).catch(handleCeremonyFailure);
      if (!result) {
        return null;
      }
      const { clientDataJSON, attestationObject, transports } = result.response;
      return {
        id: result.id,
        rawId: result.id,
        type: 'public-key',
        response: { clientDataJSON, attestationObject, transports },
        clientExtensionResults: {},
      };
    },

    async getAssertion(options) {
      const result = await Passkey.get({
        challenge: options.challenge,
        rpId: options.rpId ?? defaultRpId,
        timeout: options.timeout,
        userVerification: options.userVerification,
      }).catch(handleCeremonyFailure);
      if (!result) {
        return null;
      }
      const { authenticatorData, clientDataJSON, signature } = result.response;
      return {
        id: result.id,
        rawId: result.id,
        type: 'public-key',
        response: { authenticatorData, clientDataJSON, signature },
        clientExtensionResults: {},
      };
    },
  };
}

import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import type { PasskeyService } from '../../src/services/passkeys';

/** Browsers report a dismissed prompt as NotAllowedError. */
function handleCeremonyFailure(error: Error): null {
  if (error.name === 'NotAllowedError' || error.name === 'AbortError') {
    return null;
  }
  throw error;
}

export const passkeyService: PasskeyService = {
  isSupported: browserSupportsWebAuthn,
  createCredential: optionsJSON =>
    startRegistration({ optionsJSON }).catch(handleCeremonyFailure),
  getAssertion: optionsJSON =>
    startAuthentication({ optionsJSON }).catch(handleCeremonyFailure),
};

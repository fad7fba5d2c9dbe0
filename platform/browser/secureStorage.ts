import type {
  SecureStorage,
  TokenStorage,
} from '../../src/services/secureStorage';

/** A browser has no keychain; the content security policy is what guards the value. */
function createTokenStorage(key: string): TokenStorage {
  return {
    readToken: async () => localStorage.getItem(key),
    writeToken: async token => localStorage.setItem(key, token),
    deleteToken: async () => localStorage.removeItem(key),
  };
}

export const secureStorage: SecureStorage = {
  ...createTokenStorage('preboard.sessionToken'),
  pendingRevocation: createTokenStorage('preboard.pendingRevocation'),
};

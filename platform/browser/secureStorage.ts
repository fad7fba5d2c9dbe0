import type { SecureStorage } from '../../src/services/secureStorage';

const TOKEN_KEY = 'preboard.sessionToken';

/** A browser has no keychain; the content security policy is what guards this value. */
export const secureStorage: SecureStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

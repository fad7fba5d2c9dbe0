import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {
  SecureStorage,
  TokenStorage,
} from '../../src/services/secureStorage';

function createTokenStorage(service: string): TokenStorage {
  return {
    async readToken() {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async writeToken(token) {
      await setGenericPassword('session', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async deleteToken() {
      await resetGenericPassword({ service });
    },
  };
}

export const secureStorage: SecureStorage = {
  ...createTokenStorage('preboard.session'),
  pendingRevocation: createTokenStorage('preboard.pendingRevocation'),
};

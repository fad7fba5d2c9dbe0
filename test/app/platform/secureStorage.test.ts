import { secureStorage } from '../../../platform/phone/secureStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) =>
      credentialsByService.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
    resetGenericPassword: async ({ service }) =>
      credentialsByService.delete(service),
  };
});

beforeEach(() => secureStorage.writeToken('token'));

test('a written token is read back from the keychain', async () => {
  expect(await secureStorage.readToken()).toBe('token');
});

test('a deleted token reads as null', async () => {
  await secureStorage.deleteToken();
  expect(await secureStorage.readToken()).toBeNull();
});

test('a token that awaits revocation is not read as the session token', async () => {
  await secureStorage.pendingRevocation.writeToken('token');
  await secureStorage.deleteToken();
  expect(await secureStorage.readToken()).toBeNull();
  expect(await secureStorage.pendingRevocation.readToken()).toBe('token');
});

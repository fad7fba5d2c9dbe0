import { ApiError } from '../../src/api/ApiError';
import type { PreboardApi } from '../../src/api/PreboardApi';
import { FAKE_SESSION_TOKEN, FAKE_SIGN_IN_CODE } from './fakeApiData';
import type { FakeServer } from './fakeApiServer';

export function createFakeAccountApi({
  createEndpoint,
  data,
  getMenu,
}: FakeServer): Pick<PreboardApi, 'auth' | 'account'> {
  const acceptRequest = createEndpoint(() => {});
  const buildSession = () => ({ token: FAKE_SESSION_TOKEN, user: data.user });

  return {
    auth: {
      requestEmailCode: acceptRequest,
      verifyEmailCode: createEndpoint((_email, code) => {
        if (code !== FAKE_SIGN_IN_CODE) {
          throw new ApiError('code_incorrect', "That code isn't right.", 400);
        }
        return buildSession();
      }),
      getPasskeyRequestOptions: createEndpoint(() => ({ challenge: 'fake' })),
      verifyPasskey: createEndpoint(buildSession),
      revokeSession: acceptRequest,
    },

    account: {
      getAccount: createEndpoint(() => data.user),
      updateAccount: createEndpoint(changes =>
        Object.assign(data.user, changes),
      ),
      deleteAccount: acceptRequest,
      registerDevice: acceptRequest,
      listPasskeys: createEndpoint(() => data.passkeys),
      getPasskeyCreationOptions: createEndpoint(() => ({
        challenge: 'fake',
        rp: { name: 'Preboard' },
        user: { id: data.user.id, name: data.user.email, displayName: '' },
        pubKeyCredParams: [],
      })),
      addPasskey: createEndpoint(({ id }, name) => {
        const createdAt = new Date(data.now).toISOString();
        data.passkeys.push({ id, name, createdAt, lastUsedAt: null });
      }),
      removePasskey: createEndpoint(passkeyId => {
        data.passkeys = data.passkeys.filter(({ id }) => id !== passkeyId);
      }),
      listFavorites: createEndpoint(() => data.favorites),
      addFavorite: createEndpoint(restaurantId => {
        data.favorites.unshift(getMenu(restaurantId).restaurant);
      }),
      removeFavorite: createEndpoint(restaurantId => {
        data.favorites = data.favorites.filter(({ id }) => id !== restaurantId);
      }),
    },
  };
}

import type {
  PublicKeyCredentialCreationOptionsJSON,
  RegistrationResponseJSON,
} from '@simplewebauthn/server';
import type { AxiosInstance } from 'axios';
import type {
  DeviceRegistration,
  UpdateAccountRequest,
  User,
} from '../../core/api/account';
import type { Passkey } from '../../core/api/auth';
import type { Restaurant } from '../../core/api/restaurants';
import { getBody } from './httpClient';

export type AccountApi = ReturnType<typeof createAccountApi>;

export function createAccountApi(client: AxiosInstance) {
  return {
    getAccount: () => client.get<User>('/account').then(getBody),

    updateAccount: (changes: UpdateAccountRequest) =>
      client.patch<User>('/account', changes).then(getBody),

    async deleteAccount() {
      await client.delete('/account');
    },

    async registerDevice(device: DeviceRegistration) {
      await client.put('/account/device', device);
    },

    listPasskeys: () =>
      client.get<Passkey[]>('/account/passkeys').then(getBody),

    getPasskeyCreationOptions: () =>
      client
        .post<{ options: PublicKeyCredentialCreationOptionsJSON }>(
          '/account/passkeys/options',
          {},
        )
        .then(response => response.data.options),

    async addPasskey(response: RegistrationResponseJSON, name: string) {
      await client.post('/account/passkeys', { response, name });
    },

    async removePasskey(passkeyId: string) {
      await client.delete(`/account/passkeys/${passkeyId}`);
    },

    listFavorites: () =>
      client.get<Restaurant[]>('/account/favorites').then(getBody),

    async addFavorite(restaurantId: string) {
      await client.put(`/account/favorites/${restaurantId}`, {});
    },

    async removeFavorite(restaurantId: string) {
      await client.delete(`/account/favorites/${restaurantId}`);
    },
  };
}

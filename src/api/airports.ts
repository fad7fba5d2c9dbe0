import type { AxiosInstance } from 'axios';
import type { Airport } from '../../core/api/airports';
import { getBody } from './httpClient';

export type AirportsApi = ReturnType<typeof createAirportsApi>;

export function createAirportsApi(client: AxiosInstance) {
  return {
    listAirports: () => client.get<Airport[]>('/airports').then(getBody),
  };
}

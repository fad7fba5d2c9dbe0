import { queryOptions, useMutation } from '@tanstack/react-query';
import type { Airport } from '../../../core/api/airports';
import type {
  AirportChanges,
  AirportDetails,
  NewAirport,
} from '../../../core/api/operator';
import { client } from './client';
import { invalidateResource } from './queryClient';

const AIRPORTS_KEY = 'airports';

export const airportsQuery = queryOptions({
  queryKey: [AIRPORTS_KEY],
  queryFn: async () => (await client.get<Airport[]>('/airports')).data,
});

export async function lookUpAirport(code: string): Promise<AirportDetails> {
  return (
    await client.get<AirportDetails>(`/operator/airport-directory/${code}`)
  ).data;
}

export function useCreateAirport() {
  return useMutation({
    mutationFn: async (airport: NewAirport) =>
      (await client.post<Airport>('/operator/airports', airport)).data,
    onSuccess: () => invalidateResource(AIRPORTS_KEY),
  });
}

export function useUpdateAirport(airportId: string) {
  return useMutation({
    mutationFn: (changes: AirportChanges) =>
      client.patch(`/operator/airports/${airportId}`, changes),
    onSuccess: () => invalidateResource(AIRPORTS_KEY),
  });
}

import type { Airport } from '../../core/api/airports';
import { createPersistedStore } from '../storage/persistedStore';
import { updateFilters } from './filterStore';

interface AirportState {
  airport: Airport | null;
}

export const useAirportStore = createPersistedStore<AirportState>(
  () => ({ airport: null }),
  { name: 'airport', version: 1 },
);

export function selectAirport(airport: Airport | null): void {
  if (airport?.id !== useAirportStore.getState().airport?.id) {
    updateFilters({ terminal: null });
  }
  useAirportStore.setState({ airport });
}

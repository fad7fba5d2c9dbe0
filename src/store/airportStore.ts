import { replaceEqualDeep } from '@tanstack/react-query';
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
  const previousAirport = useAirportStore.getState().airport;
  if (airport?.id !== previousAirport?.id) {
    updateFilters({ terminal: null });
  }
  // An equal record keeps its identity, or Home would render twice at launch.
  useAirportStore.setState({
    airport: replaceEqualDeep(previousAirport, airport),
  });
}

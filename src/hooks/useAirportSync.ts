import { useEffect } from 'react';
import { useAirports } from '../queries/catalog';
import { selectAirport, useAirportStore } from '../store/airportStore';

/** Keeps the stored airport equal to the server's record. With none selected, it selects `fallbackAirportId`. */
export function useAirportSync(fallbackAirportId?: string | null): void {
  const airports = useAirports().data;
  const selectedId = useAirportStore(state => state.airport?.id);
  const airportId = selectedId ?? fallbackAirportId;

  useEffect(() => {
    if (airports && airportId) {
      selectAirport(airports.find(({ id }) => id === airportId) ?? null);
    }
  }, [airports, airportId]);
}

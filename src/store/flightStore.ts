import { createPersistedStore } from '../storage/persistedStore';

export interface Flight {
  /** Null until the airline assigns one. */
  gate: string | null;
  /** One of the airport's `terminals`. */
  terminal: string;
  /** Epoch milliseconds. */
  boardingAt: number;
}

interface FlightState {
  /** A connecting traveler has one at each airport. They never leave the device. */
  flightsByAirportId: Record<string, Flight | null>;
}

export const useFlightStore = createPersistedStore<FlightState>(
  () => ({ flightsByAirportId: {} }),
  { name: 'flight', version: 1 },
);

export function setFlight(airportId: string, flight: Flight | null): void {
  useFlightStore.setState(state => ({
    flightsByAirportId: { ...state.flightsByAirportId, [airportId]: flight },
  }));
}

import { useMemo } from 'react';
import { BOARDING_DURATION_MS } from '../../core/wayfinding/boardingTime';
import { findFlightGate } from '../../core/wayfinding/gates';
import {
  findWalkToGate,
  type Counter,
  type Destination,
} from '../../core/wayfinding/walkToGate';
import { useNow } from '../connection/serverClock';
import { useFlightStore, type Flight } from '../store/flightStore';
import { useAirportPlan } from './useAirportPlan';

/** The traveler's flight from this airport, until its boarding is over. */
export function useFlight(airportId: string | undefined): Flight | null {
  const now = useNow();
  const flight = useFlightStore(state =>
    airportId ? state.flightsByAirportId[airportId] : null,
  );
  return flight && now < flight.boardingAt + BOARDING_DURATION_MS
    ? flight
    : null;
}

/** Null without a flight; the plan is then not loaded. */
export function useFlightDestination(
  airportId: string | undefined,
): { flight: Flight; destination: Destination } | null {
  const flight = useFlight(airportId);
  const { airport, data } = useAirportPlan(flight ? airportId : undefined);
  const plan = data?.plan ?? null;
  const terminals = airport?.terminals;
  return useMemo(() => {
    if (!flight) {
      return null;
    }
    const gate = findFlightGate(plan, flight, terminals ?? []);
    return { flight, destination: { plan, terminal: flight.terminal, gate } };
  }, [flight, plan, terminals]);
}

/** The flight and the walk from `counter` to its gate; null without a flight. */
export function useFlightWalk(
  counter: (Counter & { airportId: string }) | undefined,
) {
  const trip = useFlightDestination(counter?.airportId);
  return useMemo(
    () =>
      trip && counter
        ? { ...trip, walk: findWalkToGate(counter, trip.destination) }
        : null,
    [trip, counter],
  );
}

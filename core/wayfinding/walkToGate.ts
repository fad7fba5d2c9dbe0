import type { Restaurant } from '../api/restaurants';
import {
  listPickupSlots,
  resolveAsapPickup,
  type PickupRules,
} from '../pickup';
import type { Plan, PlanGate, PlanPosition } from '../plans/plan';
import { isWithinBounds, projectCoordinates } from '../plans/projection';
import { isSameTerminal } from '../plans/terminalNames';
import { MINUTE_MS } from '../time';
import { findRoute, type Route } from './route';

/** Reaching the gate at least this long before boarding is comfortable. */
export const COMFORTABLE_SPARE_MINUTES = 10;

export type Counter = Pick<
  Restaurant,
  'terminal' | 'pickupZone' | 'floor' | 'lat' | 'lng' | 'pinPlaced'
>;

/** Where the traveler boards. `gate` is null when the plan does not show it. */
export interface Destination {
  plan: Plan | null;
  terminal: string;
  gate: PlanGate | null;
}

export interface Walk {
  /** Null when no walkway is known to connect the counter and the gate. */
  route: Route | null;
  isOtherTerminal: boolean;
  /** The wait there is unknown, so it is in no figure. */
  passesSecurity: boolean;
}

export type Verdict = 'comfortable' | 'tight' | 'too_late';

interface FlightFit {
  /** Null when the answer depends on an unknown walk or security wait. */
  verdict: Verdict | null;
  /** Minutes left at boarding after the pickup and the known walk; negative when late. */
  spareMinutes: number;
}

/** Null until a manager has placed the pin on one of this plan's levels. */
export function locateCounter(
  plan: Plan,
  counter: Pick<Counter, 'floor' | 'lat' | 'lng' | 'pinPlaced'>,
): PlanPosition | null {
  const isOnPlan =
    counter.pinPlaced &&
    isWithinBounds(plan.bounds, counter) &&
    plan.levels.some(({ level }) => level === counter.floor);
  return isOnPlan
    ? { level: counter.floor, point: projectCoordinates(plan.bounds, counter) }
    : null;
}

export function findWalkToGate(
  counter: Counter,
  { plan, terminal, gate }: Destination,
): Walk {
  const position = plan && locateCounter(plan, counter);
  const route = position && gate && findRoute(plan.network, position, gate);
  return {
    route,
    isOtherTerminal: !isSameTerminal(counter.terminal, terminal),
    passesSecurity:
      counter.pickupZone === 'before_security' ||
      Boolean(route?.passesCheckpoint),
  };
}

/** What is unknown can only add time, so it rules out "comfortable" but not the other verdicts. */
export function assessFlightFit(
  walk: Walk,
  pickupAt: number,
  boardingAt: number,
): FlightFit {
  const spareMinutes =
    Math.floor((boardingAt - pickupAt) / MINUTE_MS) -
    (walk.route?.minutes ?? 0);
  if (spareMinutes < 0) {
    return { verdict: 'too_late', spareMinutes };
  }
  if (spareMinutes < COMFORTABLE_SPARE_MINUTES) {
    return { verdict: 'tight', spareMinutes };
  }
  const isWholeWayKnown = walk.route !== null && !walk.passesSecurity;
  return { verdict: isWholeWayKnown ? 'comfortable' : null, spareMinutes };
}

/** When an order placed at `now` could first be ready; null when the restaurant has no slot in the coming week. */
export function findEarliestPickup(
  restaurant: PickupRules,
  now: number,
): number | null {
  const asap = resolveAsapPickup(restaurant, now);
  return asap.ok ? asap.value : listPickupSlots(restaurant, now)[0] ?? null;
}

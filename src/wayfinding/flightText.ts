import { formatTimeOrDayAndTime, MINUTE_MS } from '../../core/time';
import {
  assessFlightFit,
  type Counter,
  type Walk,
} from '../../core/wayfinding/walkToGate';
import type { Flight } from '../store/flightStore';

const NO_BREAK_SPACE = '\u00a0';

interface FlightWarning {
  tone: 'error' | 'warning';
  title: string;
  message: string;
}

/** Such as "Gate B22 · Terminal 4". */
export function describeDeparturePoint({ gate, terminal }: Flight): string {
  return gate ? `Gate ${gate} · ${terminal}` : terminal;
}

/** Such as "Boards 1:20 PM EST, in 1 h 20 min". */
export function describeBoarding(
  boardingAt: number,
  timezone: string,
  now: number,
): string {
  const time = formatTimeOrDayAndTime(boardingAt, timezone, now);
  const minutes = Math.ceil((boardingAt - now) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes <= 0) {
    return `Boarding started at ${time}`;
  }
  if (hours >= 24) {
    return `Boards ${time}`;
  }
  const countdown = [
    'in',
    hours > 0 && `${hours} h`,
    minutes % 60 > 0 && `${minutes % 60} min`,
  ]
    .filter(Boolean)
    .join(' ');
  return `Boards ${time}, ${countdown.replace(/ /g, NO_BREAK_SPACE)}`;
}

/** Such as "4 min to gate B22"; null when there is nothing known to say. */
export function describeWalk(walk: Walk, flight: Flight): string | null {
  if (walk.route) {
    const security = walk.passesSecurity ? ' + security' : '';
    return `${walk.route.minutes} min${security} to gate ${flight.gate}`;
  }
  return walk.isOtherTerminal ? 'Not your terminal' : null;
}

interface Pickup {
  counter: Counter & { timezone: string };
  walk: Walk;
  flight: Flight;
  pickupAt: number;
  now: number;
}

function findTimingWarning({
  counter,
  walk,
  flight,
  pickupAt,
  now,
}: Pickup): FlightWarning | null {
  const { verdict, spareMinutes } = assessFlightFit(
    walk,
    pickupAt,
    flight.boardingAt,
  );
  const pickupTime = formatTimeOrDayAndTime(pickupAt, counter.timezone, now);
  const boardingTime = formatTimeOrDayAndTime(
    flight.boardingAt,
    counter.timezone,
    now,
  );
  const walkClause = walk.route
    ? `, gate ${flight.gate} is about ${walk.route.minutes} min away`
    : '';
  const facts = `Pickup is ${pickupTime}${walkClause} and boarding is ${boardingTime}.`;
  if (verdict === 'too_late') {
    return { tone: 'error', title: 'Too late for your flight', message: facts };
  }
  return verdict === 'tight'
    ? {
        tone: 'warning',
        title: 'Tight for your flight',
        message: `${facts} That leaves ${spareMinutes} min at most.`,
      }
    : null;
}

function findPlaceWarning({
  counter,
  walk,
  flight,
}: Pickup): FlightWarning | null {
  if (walk.isOtherTerminal) {
    const consequence =
      walk.route && !walk.passesSecurity
        ? `It is about a ${walk.route.minutes} min walk.`
        : 'You may have to go through security again.';
    return {
      tone: 'warning',
      title: 'Pickup is in another terminal',
      message: `The counter is in ${counter.terminal} and your flight leaves from ${flight.terminal}. ${consequence}`,
    };
  }
  return walk.passesSecurity
    ? {
        tone: 'warning',
        title: 'Security is between the counter and your gate',
        message:
          'Pick up first and allow time for the line. Drinks may not be allowed through.',
      }
    : null;
}

export function listFlightWarnings(pickup: Pickup): FlightWarning[] {
  return [findTimingWarning(pickup), findPlaceWarning(pickup)].filter(
    warning => warning !== null,
  );
}

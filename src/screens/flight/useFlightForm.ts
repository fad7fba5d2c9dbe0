import { useState } from 'react';
import type { Airport } from '../../../core/api/airports';
import { formatClockTime } from '../../../core/time';
import {
  getDayOffset,
  parseBoardingTime,
} from '../../../core/wayfinding/boardingTime';
import {
  findFlightGate,
  isGateNameValid,
  listGateTerminals,
  normalizeGateName,
} from '../../../core/wayfinding/gates';
import { useNow } from '../../connection/serverClock';
import type { Flight } from '../../store/flightStore';
import { useAirportPlan } from '../../wayfinding/useAirportPlan';

interface FlightFields {
  gateText: string;
  timeText: string;
  /** Null lets the gate decide. */
  terminal: string | null;
  /** Null means the typed time's next occurrence. */
  dayOffset: number | null;
}

function getInitialFields(
  flight: Flight | null,
  timezone: string,
  now: number,
): FlightFields {
  if (!flight) {
    return { gateText: '', timeText: '', terminal: null, dayOffset: null };
  }
  const dayOffset = getDayOffset(flight.boardingAt, timezone, now);
  return {
    gateText: flight.gate ?? '',
    timeText: formatClockTime(flight.boardingAt, timezone),
    terminal: flight.terminal,
    dayOffset: dayOffset > 0 ? dayOffset : null,
  };
}

export function useFlightForm(airport: Airport, savedFlight: Flight | null) {
  const { timezone, terminals } = airport;
  const now = useNow();
  const plan = useAirportPlan(airport.id).data?.plan ?? null;
  const [initialFields] = useState(() =>
    getInitialFields(savedFlight, timezone, now),
  );
  const [fields, setFields] = useState(initialFields);

  function updateFields(changes: Partial<FlightFields>) {
    setFields(current => ({ ...current, ...changes }));
  }

  function changeGate(gateText: string) {
    const candidates = listGateTerminals(plan, gateText, terminals);
    const keepsTerminal =
      candidates.length === 0 ||
      candidates.some(name => name === fields.terminal);
    updateFields({
      gateText,
      terminal: keepsTerminal ? fields.terminal : null,
    });
  }

  const gate = normalizeGateName(fields.gateText) || null;
  const isGateValid = gate === null || isGateNameValid(plan, gate);
  const gateTerminals = listGateTerminals(plan, fields.gateText, terminals);
  const possibleTerminals =
    gateTerminals.length > 0 ? gateTerminals : terminals;
  const terminal =
    fields.terminal ??
    (possibleTerminals.length === 1 ? possibleTerminals[0] : undefined);
  const boarding = parseBoardingTime(
    fields.timeText,
    fields.dayOffset,
    timezone,
    now,
  );
  const impliedDayOffset = boarding.ok
    ? Math.max(0, getDayOffset(boarding.value, timezone, now))
    : 0;

  return {
    now,
    fields,
    hasTypedChanges:
      fields.gateText !== initialFields.gateText ||
      fields.timeText !== initialFields.timeText,
    updateFields,
    changeGate,
    isGateValid,
    gateTerminals,
    isGateMissingFromPlan: Boolean(
      plan &&
        gate &&
        terminal &&
        !findFlightGate(plan, { gate, terminal }, terminals),
    ),
    terminal,
    boarding,
    dayOffset: fields.dayOffset ?? impliedDayOffset,
    /** Null while a field is invalid. */
    flight:
      isGateValid && terminal && boarding.ok
        ? { gate, terminal, boardingAt: boarding.value }
        : null,
  };
}

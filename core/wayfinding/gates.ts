import type { Plan, PlanGate } from '../plans/plan';
import { isSameTerminal } from '../plans/terminalNames';

const GATE_NAME = /^[A-Z]{0,2}\d{1,3}[A-Z]?$/;

/** "gate b-07" becomes "B7". */
export function normalizeGateName(text: string): string {
  return text
    .toUpperCase()
    .replace(/^\s*GATE/, '')
    .replace(/[\s.#:-]/g, '')
    .replace(/^([A-Z]*)0+(?=\d)/, '$1');
}

/** Every gate that `text` names. Several terminals can each have a gate 5. */
function findGates(plan: Plan | null, text: string): PlanGate[] {
  const selectGates = (name: string) =>
    plan?.gates.filter(gate => normalizeGateName(gate.name) === name) ?? [];
  const name = normalizeGateName(text);
  const exactMatches = selectGates(name);
  // "B22A" is a door of gate B22.
  return exactMatches.length > 0
    ? exactMatches
    : selectGates(name.replace(/(\d)[A-Z]$/, '$1'));
}

export function isGateNameValid(plan: Plan | null, text: string): boolean {
  return (
    GATE_NAME.test(normalizeGateName(text)) || findGates(plan, text).length > 0
  );
}

function isGateInTerminal(gate: PlanGate, terminal: string): boolean {
  return gate.terminal !== null && isSameTerminal(gate.terminal, terminal);
}

/** Those of the airport's `terminals` in which the plan has this gate. */
export function listGateTerminals(
  plan: Plan | null,
  text: string,
  terminals: string[],
): string[] {
  const gates = findGates(plan, text);
  return terminals.filter(terminal =>
    gates.some(gate => isGateInTerminal(gate, terminal)),
  );
}

/** The flight's gate on the plan. A gate of that name in another of the airport's `terminals` is not it. */
export function findFlightGate(
  plan: Plan | null,
  flight: { gate: string | null; terminal: string },
  terminals: string[],
): PlanGate | null {
  if (!flight.gate) {
    return null;
  }
  const gates = findGates(plan, flight.gate);
  const isOnlyCandidate =
    gates.length === 1 &&
    listGateTerminals(plan, flight.gate, terminals).length === 0;
  return (
    gates.find(
      gate => isOnlyCandidate || isGateInTerminal(gate, flight.terminal),
    ) ?? null
  );
}

import { MAX_WALKWAY_DISTANCE_METERS } from '../wayfinding/route';
import { normalizeGateName } from '../wayfinding/gates';
import type { Plan } from './plan';
import { isSameTerminal } from './terminalNames';
import { findClosestEdge, LANDMARK_TOLERANCE_METERS } from './walkNetwork';

const MAX_LISTED_NAMES = 8;

function createWarning(sentence: string, names: string[]): string[] {
  const uniqueNames = [...new Set(names)];
  const omittedCount = uniqueNames.length - MAX_LISTED_NAMES;
  const suffix = omittedCount > 0 ? ` and ${omittedCount} more` : '';
  return uniqueNames.length > 0
    ? [
        `${sentence}: ${uniqueNames
          .slice(0, MAX_LISTED_NAMES)
          .join(', ')}${suffix}.`,
      ]
    : [];
}

function listRepeatedGateNames({ gates }: Plan): string[] {
  const seenKeys = new Set<string>();
  return gates.flatMap(({ name, terminal }) => {
    const key = `${terminal}:${normalizeGateName(name)}`;
    const isRepeated = seenKeys.has(key);
    seenKeys.add(key);
    return isRepeated ? [name] : [];
  });
}

function reviewWalkways({ network, gates, landmarks }: Plan): string[] {
  if (network.edges.length === 0) {
    return [
      'The plan has no walkways, so travelers see no routes or walk times.',
    ];
  }
  return [
    ...createWarning(
      `These gates are over ${MAX_WALKWAY_DISTANCE_METERS} m from a walkway and get no walk time`,
      gates
        .filter(
          gate => !findClosestEdge(network, gate, MAX_WALKWAY_DISTANCE_METERS),
        )
        .map(gate => gate.name),
    ),
    ...createWarning(
      `Routes ignore these, as they are over ${LANDMARK_TOLERANCE_METERS} m from a walkway`,
      landmarks
        .filter(
          landmark =>
            landmark.kind !== 'station' &&
            !findClosestEdge(network, landmark, LANDMARK_TOLERANCE_METERS),
        )
        .map(({ name, kind, level }) => `${name ?? kind} on level ${level}`),
    ),
  ];
}

/** What an operator should know before publishing a valid plan for an airport with these `terminals`. */
export function reviewPlan(plan: Plan, terminals: string[]): string[] {
  const planTerminals = [
    ...plan.terminals.map(({ name }) => name),
    ...plan.gates.flatMap(gate => gate.terminal ?? []),
  ];
  return [
    ...reviewWalkways(plan),
    ...createWarning(
      'These gates appear twice in a terminal, and the first is used',
      listRepeatedGateNames(plan),
    ),
    ...createWarning(
      "These terminals are not in the airport's list, so travelers must choose their terminal themselves",
      planTerminals.filter(
        name => !terminals.some(terminal => isSameTerminal(name, terminal)),
      ),
    ),
  ];
}

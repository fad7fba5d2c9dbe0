import type { PlanGate, PlanPoint } from './plan';
import type { LabelOffset } from './renderSymbols';

export const CENTERED: LabelOffset = { direction: [0, 0], gap: 0 };
const SIDES: PlanPoint[] = [
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
];

/** Right, left, above and below. */
export function listOffsetsAround(
  gap: number,
  origin?: PlanPoint,
): LabelOffset[] {
  return SIDES.map(direction => ({ direction, gap, origin }));
}

export function listGateOffsets(gate: PlanGate, gap: number): LabelOffset[] {
  return gate.direction
    ? [{ direction: gate.direction, gap }]
    : listOffsetsAround(gap);
}

import type { Route } from '../wayfinding/route';
import type { Plan, PlanGate, PlanPoint, PlanPosition } from './plan';
import { planColors } from './planColors';

export interface MapPin extends PlanPosition {
  id: string;
  name: string;
  isOpen: boolean;
  isSelected: boolean;
}

/** Everything that a map view draws. It shows only what lies on `level`. */
export interface MapScene {
  plan: Plan;
  level: number;
  pins: MapPin[];
  /** For a map whose surroundings already name the pin. */
  hidesPinNames?: boolean;
  flightGate?: PlanGate | null;
  route?: Route | null;
}

export function listRouteLines({ route, level }: MapScene): PlanPoint[][] {
  return (route?.legs ?? [])
    .filter(leg => leg.level === level)
    .map(leg => leg.points);
}

/** A casing and the line over it, with widths in screen points. */
export const ROUTE_STROKES = [
  { color: planColors.halo, width: 7 },
  { color: planColors.route, width: 4 },
];

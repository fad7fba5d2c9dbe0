import {
  calculateFocusBox,
  calculateTerminalBox,
  GATE_SIGN_INSETS,
  type MapFocus,
} from '../../../core/plans/camera';
import type { MapPin } from '../../../core/plans/mapScene';
import type { Box, Plan, PlanPoint } from '../../../core/plans/plan';
import type { Route } from '../../../core/wayfinding/route';

/** Keeps a focus clear of the level caption and the level switcher. */
const CONTROL_INSETS = { top: 24, right: 24 };
/** `right` keeps a level change's label clear of the level switcher. */
const ROUTE_INSETS = { ...GATE_SIGN_INSETS, top: 48, right: 104 };

interface MapView {
  level: number;
  focus: MapFocus;
}

function createView(level: number, box: Box): MapView {
  return { level, focus: { box, insets: CONTROL_INSETS } };
}

export function createPointsView(level: number, points: PlanPoint[]): MapView {
  return createView(level, calculateFocusBox(points));
}

/** Opens on the gates' level, unless every pin is on another. */
export function createTerminalView(
  plan: Plan,
  terminal: string | null,
  pins: MapPin[],
): MapView {
  const pin = pins.find(({ level }) => level === plan.defaultLevel) ?? pins[0];
  return createView(
    pin?.level ?? plan.defaultLevel,
    calculateTerminalBox(plan, terminal),
  );
}

/** The whole route, on the level where it starts. */
export function createRouteView({ legs }: Route): MapView {
  const box = calculateFocusBox(legs.flatMap(leg => leg.points));
  return { level: legs[0]!.level, focus: { box, insets: ROUTE_INSETS } };
}

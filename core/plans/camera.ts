import { areBoxesOverlapping, calculateBox, getBoxCenter } from './geometry';
import type { Box, Plan, PlanPoint } from './plan';
import type { MapSymbol } from './symbolPlacer';
import { isSameTerminal } from './terminalNames';

export interface ViewSize {
  width: number;
  height: number;
}

/** The part of the plan to show, and the screen points that controls cover at the view's edges. */
export interface MapFocus {
  box: Box;
  insets?: { left?: number; top?: number; right?: number; bottom?: number };
}

/** Screen points around a focus, which leave room for a pin or a gate's name. */
const FOCUS_PADDING = { horizontal: 28, top: 48, bottom: 28 };
/** More room for a route, which ends at the sign of the traveler's gate. */
export const GATE_SIGN_INSETS = { left: 44, right: 44, bottom: 20 };
const MIN_FOCUS_METERS = 120;
const LAYOUT_STEPS_PER_ZOOM_LEVEL = 4;

export function calculateFocusBox(points: PlanPoint[]): Box {
  return calculateBox(points, MIN_FOCUS_METERS);
}

/** The box around one terminal, or around the whole plan when `terminal` is null or not on it. */
export function calculateTerminalBox(plan: Plan, terminal: string | null): Box {
  const parts = [
    ...plan.terminals.map(({ name, rings }) => ({
      name,
      points: rings.flat(),
    })),
    ...plan.halls.map(hall => ({
      name: hall.terminal,
      points: hall.rings.flat(),
    })),
    ...plan.gates.map(gate => ({ name: gate.terminal, points: [gate.point] })),
  ];
  const terminalParts = parts.filter(
    ({ name }) => name && terminal && isSameTerminal(name, terminal),
  );
  return calculateFocusBox(
    (terminalParts.length > 0 ? terminalParts : parts).flatMap(
      part => part.points,
    ),
  );
}

/** The part of the plan that fills a view of `size` when it is fitted to `focus`. */
export function fitViewport({ box, insets }: MapFocus, size: ViewSize): Box {
  const left = FOCUS_PADDING.horizontal + (insets?.left ?? 0);
  const top = FOCUS_PADDING.top + (insets?.top ?? 0);
  const width = Math.max(
    size.width - left - FOCUS_PADDING.horizontal - (insets?.right ?? 0),
    size.width / 4,
  );
  const height = Math.max(
    size.height - top - FOCUS_PADDING.bottom - (insets?.bottom ?? 0),
    size.height / 4,
  );
  const scale = Math.min(width / box.width, height / box.height);
  const [centerX, centerY] = getBoxCenter(box);
  return {
    left: centerX - (left + width / 2) / scale,
    top: centerY - (top + height / 2) / scale,
    width: size.width / scale,
    height: size.height / scale,
  };
}

/** Rounds down to a step, so that labels are laid out a few times in a zoom gesture and never overlap between steps. */
export function getLayoutScale(scale: number): number {
  const step = Math.floor(Math.log2(scale) * LAYOUT_STEPS_PER_ZOOM_LEVEL);
  return 2 ** (step / LAYOUT_STEPS_PER_ZOOM_LEVEL);
}

export function selectVisibleSymbols(
  symbols: MapSymbol[],
  viewport: Box,
  scale: number,
): MapSymbol[] {
  return symbols.filter(({ point: [x, y], box }) =>
    areBoxesOverlapping(viewport, {
      left: x + box.left / scale,
      top: y + box.top / scale,
      width: box.width / scale,
      height: box.height / scale,
    }),
  );
}

import { listConsecutivePairs } from './geometry';
import { listOffsetsAround } from './labelOffsets';
import type { MapScene } from './mapScene';
import type { PlanGate } from './plan';
import { planColors } from './planColors';
import { renderRouteStop } from './renderSymbols';
import type { SymbolPlacer } from './symbolPlacer';

function placeFlightGate(placer: SymbolPlacer, gate: PlanGate): void {
  const { point, direction } = gate;
  const outwardY = direction && direction[1] > 0 ? 1 : -1;
  placer.addSymbol({
    key: 'flight-gate',
    point,
    accessibleName: `Your gate, ${gate.name}`,
    ...renderRouteStop(),
  });
  placer.addLabel({
    key: 'flight-gate-name',
    point,
    text: `Gate ${gate.name}`,
    style: { color: planColors.sign, background: planColors.flightGate },
    // Above or below, as a sign beside a gate at the view's edge would be cut off.
    offsets: [
      { direction: [0, outwardY], gap: 10 },
      { direction: [0, -outwardY], gap: 10 },
      ...listOffsetsAround(10),
    ],
    isRequired: true,
  });
}

function placeLevelChanges(placer: SymbolPlacer, scene: MapScene): void {
  listConsecutivePairs(scene.route?.legs ?? []).forEach(([from, to], index) => {
    if (from.level !== scene.level && to.level !== scene.level) {
      return;
    }
    const point = to.points[0]!;
    placer.addSymbol({ key: `link:${index}`, point, ...renderRouteStop() });
    placer.addLabel({
      key: `link-name:${index}`,
      point,
      text:
        from.level === scene.level
          ? `${to.level > from.level ? 'Up' : 'Down'} to level ${to.level}`
          : `From level ${from.level}`,
      style: { color: planColors.halo, background: planColors.pin },
      offsets: listOffsetsAround(10),
      isRequired: true,
    });
  });
}

/** The traveler's gate, and each point where the route leaves or enters this level. */
export function placeRouteStops(placer: SymbolPlacer, scene: MapScene): void {
  if (scene.flightGate?.level === scene.level) {
    placeFlightGate(placer, scene.flightGate);
  }
  placeLevelChanges(placer, scene);
}

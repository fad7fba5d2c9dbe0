import { measureDistance } from './geometry';
import { listOffsetsAround } from './labelOffsets';
import type { MapPin, MapScene } from './mapScene';
import type { Plan } from './plan';
import { planColors } from './planColors';
import { renderPin } from './renderSymbols';
import type { MapSymbol, SymbolPlacer } from './symbolPlacer';

/** Pins closer than one touch target merge into a numbered pin. */
export const PIN_TARGET_SIZE = 44;
/** A pin this close to a terminal's sign counts as being at its center. */
const TERMINAL_RADIUS_METERS = 150;

/** Drawn at its first pin, which is the selected one if it holds that. */
type PinCluster = [MapPin, ...MapPin[]];

function clusterPins({ pins, level }: MapScene, scale: number): PinCluster[] {
  const clusters: PinCluster[] = [];
  const levelPins = pins
    .filter(pin => pin.level === level)
    .sort((a, b) => Number(b.isSelected) - Number(a.isSelected));
  for (const pin of levelPins) {
    const cluster = clusters.find(
      ([first]) =>
        measureDistance(first.point, pin.point) * scale < PIN_TARGET_SIZE,
    );
    if (cluster) {
      cluster.push(pin);
    } else {
      clusters.push([pin]);
    }
  }
  return clusters;
}

function createPinSymbol(cluster: PinCluster): MapSymbol {
  const [{ id, point, name, isSelected }] = cluster;
  const isOpen = cluster.some(pin => pin.isOpen);
  const count = isSelected ? 1 : cluster.length;
  const title = count > 1 ? `${count} restaurants` : name;
  return {
    key: `pin:${id}`,
    point,
    accessibleName: isOpen ? title : `${title}, closed`,
    pinIds: cluster.map(pin => pin.id),
    ...renderPin({ count, isOpen, isSelected }),
  };
}

export function placePins(placer: SymbolPlacer, scene: MapScene): PinCluster[] {
  const clusters = clusterPins(scene, placer.scale);
  clusters.map(createPinSymbol).forEach(placer.addSymbol);
  return clusters;
}

function isEastOfNearestTerminal(
  { terminals }: Plan,
  { point }: MapPin,
): boolean {
  const [nearestPoint] = terminals
    .map(terminal => terminal.labelPoint)
    .sort((a, b) => measureDistance(a, point) - measureDistance(b, point));
  return (
    nearestPoint !== undefined &&
    point[0] > nearestPoint[0] + TERMINAL_RADIUS_METERS
  );
}

export function placePinNames(
  placer: SymbolPlacer,
  scene: MapScene,
  clusters: PinCluster[],
): void {
  for (const [pin, ...otherPins] of clusters) {
    if (scene.hidesPinNames || (otherPins.length > 0 && !pin.isSelected)) {
      continue;
    }
    const offsets = pin.isSelected
      ? listOffsetsAround(22, [0, -26])
      : listOffsetsAround(17, [0, -20]);
    placer.addLabel({
      key: `pin-name:${pin.id}`,
      point: pin.point,
      text: pin.isOpen ? pin.name : `${pin.name} (closed)`,
      style: { color: pin.isOpen ? planColors.pinLabel : planColors.label },
      // A name that faces its terminal stays in a view fitted to that terminal.
      offsets: isEastOfNearestTerminal(scene.plan, pin)
        ? [...offsets.slice(1), ...offsets.slice(0, 1)]
        : offsets,
    });
  }
}

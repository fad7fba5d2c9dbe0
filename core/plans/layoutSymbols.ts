import { listConsecutivePairs, measureDistance } from './geometry';
import type { MapPin, MapScene } from './mapScene';
import type { PlanGate, PlanLandmark, PlanPoint } from './plan';
import { planColors } from './planColors';
import { JET_BRIDGE_METERS } from './renderLevel';
import {
  renderLandmark,
  renderPin,
  renderRouteStop,
  renderUserDot,
  type LabelOffset,
} from './renderSymbols';
import {
  createSymbolPlacer,
  type MapSymbol,
  type SymbolPlacer,
} from './symbolPlacer';

/** Pins closer than one touch target merge into a numbered pin. */
export const PIN_TARGET_SIZE = 44;

/** The scales, in screen points per meter, from which each kind of detail appears. */
const TERMINAL_DETAIL_SCALE = 0.28;
const HALL_DETAIL_SCALE = 0.6;

const CENTERED: LabelOffset = { direction: [0, 0], gap: 0 };
const SIDES: PlanPoint[] = [
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
];
const SIGN_STYLE = { color: planColors.halo, background: planColors.sign };

function listOffsetsAround(gap: number, origin?: PlanPoint): LabelOffset[] {
  return SIDES.map(direction => ({ direction, gap, origin }));
}

function listGateOffsets(gate: PlanGate, gap: number): LabelOffset[] {
  return gate.direction
    ? [{ direction: gate.direction, gap }]
    : listOffsetsAround(gap);
}

/** Each cluster is drawn at its first pin, which is the selected one if it holds that. */
function clusterPins({ pins, level }: MapScene, scale: number) {
  const clusters: [MapPin, ...MapPin[]][] = [];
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

function createPinSymbol(cluster: [MapPin, ...MapPin[]]): MapSymbol {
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

function placePinName(placer: SymbolPlacer, pin: MapPin): void {
  placer.addLabel({
    key: `pin-name:${pin.id}`,
    point: pin.point,
    text: pin.isOpen ? pin.name : `${pin.name} (closed)`,
    style: { color: pin.isOpen ? planColors.pinLabel : planColors.label },
    offsets: pin.isSelected
      ? listOffsetsAround(22, [0, -26])
      : listOffsetsAround(17, [0, -20]),
  });
}

function placeFlightGate(placer: SymbolPlacer, gate: PlanGate): void {
  const { point } = gate;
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
    offsets: [...listGateOffsets(gate, 16), ...listOffsetsAround(10)],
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

function placeTerminalNames(placer: SymbolPlacer, { plan }: MapScene): void {
  const isOverview = placer.scale < TERMINAL_DETAIL_SCALE;
  plan.terminals.forEach(({ name, labelPoint }, index) =>
    placer.addLabel({
      key: `terminal:${index}`,
      point: labelPoint,
      text: isOverview ? name.replace(/^.*Terminal (\w{1,2})$/, 'T$1') : name,
      style: SIGN_STYLE,
      offsets: [
        CENTERED,
        ...[12, 24, 40].flatMap(gap => listOffsetsAround(gap)),
      ],
    }),
  );
}

function placeLandmarks(placer: SymbolPlacer, landmarks: PlanLandmark[]) {
  for (const { kind, name, point } of landmarks) {
    const key = `${kind}:${point}`;
    const isPlaced = placer.tryAddSymbol({
      key,
      point,
      ...renderLandmark(kind),
    });
    if (isPlaced && name && placer.scale >= HALL_DETAIL_SCALE) {
      placer.addLabel({
        key: `name:${key}`,
        point,
        text: name,
        style: { color: planColors.label },
        offsets: listOffsetsAround(12),
      });
    }
  }
}

function placeGateNames(placer: SymbolPlacer, scene: MapScene): void {
  scene.plan.gates.forEach((gate, index) => {
    if (gate.level === scene.level && gate !== scene.flightGate) {
      placer.addLabel({
        key: `gate:${index}`,
        point: gate.point,
        text: gate.name,
        style: { color: planColors.sign },
        offsets: listGateOffsets(
          gate,
          (JET_BRIDGE_METERS + 2) * placer.scale + 2,
        ),
      });
    }
  });
}

function placeHallNames(placer: SymbolPlacer, scene: MapScene): void {
  scene.plan.halls.forEach(({ name, level, labelPoint }, index) => {
    if (level === scene.level && name) {
      placer.addLabel({
        key: `hall:${index}`,
        point: labelPoint,
        text: name,
        style: { color: planColors.label },
        offsets: [CENTERED, ...listOffsetsAround(13)],
      });
    }
  });
}

/** Pins, signs and labels that fit without overlap at `scale` screen points per meter, bottom layer first. */
export function layoutSymbols(scene: MapScene, scale: number): MapSymbol[] {
  const placer = createSymbolPlacer(scale);
  const hasDetail = scale >= TERMINAL_DETAIL_SCALE;
  const clusters = clusterPins(scene, scale);
  const landmarks = scene.plan.landmarks.filter(
    landmark => hasDetail && landmark.level === scene.level,
  );

  clusters.map(createPinSymbol).forEach(placer.addSymbol);
  if (scene.flightGate?.level === scene.level) {
    placeFlightGate(placer, scene.flightGate);
  }
  placeLevelChanges(placer, scene);
  placeLandmarks(
    placer,
    landmarks.filter(({ kind }) => kind === 'checkpoint'),
  );
  placeTerminalNames(placer, scene);
  if (hasDetail) {
    for (const [pin, ...otherPins] of scene.hidesPinNames ? [] : clusters) {
      if (pin.isSelected || otherPins.length === 0) {
        placePinName(placer, pin);
      }
    }
    placeGateNames(placer, scene);
    placeLandmarks(
      placer,
      landmarks.filter(({ kind }) => kind !== 'checkpoint'),
    );
    placeHallNames(placer, scene);
  }
  return placer.symbols.reverse();
}

/** Kept out of layoutSymbols, so that a moving position does not rearrange the labels. */
export function addUserSymbol(
  symbols: MapSymbol[],
  point?: PlanPoint | null,
): MapSymbol[] {
  return point
    ? [
        ...symbols,
        {
          key: 'user',
          point,
          accessibleName: 'Your position',
          ...renderUserDot(),
        },
      ]
    : symbols;
}

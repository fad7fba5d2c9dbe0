import { CENTERED, listGateOffsets, listOffsetsAround } from './labelOffsets';
import { listRouteLines, type MapScene } from './mapScene';
import { placePinNames, placePins } from './placePins';
import { placeRouteStops } from './placeRouteStops';
import type { PlanHall, PlanLandmark, PlanPoint } from './plan';
import { planColors } from './planColors';
import { JET_BRIDGE_METERS } from './renderLevel';
import { renderLandmark, renderUserDot } from './renderSymbols';
import {
  createSymbolPlacer,
  type MapSymbol,
  type SymbolPlacer,
} from './symbolPlacer';

/** The scales, in screen points per meter, from which each kind of detail appears. */
const TERMINAL_DETAIL_SCALE = 0.28;
const LANDMARK_NAME_SCALE = 0.5;

const CONCOURSE_NAME = /^(?:concourse|boarding area|pier) (\w)$/i;

function placeTerminalNames(placer: SymbolPlacer, { plan }: MapScene): void {
  const isOverview = placer.scale < TERMINAL_DETAIL_SCALE;
  plan.terminals.forEach(({ name, labelPoint }, index) =>
    placer.addLabel({
      key: `terminal:${index}`,
      point: labelPoint,
      text: isOverview ? name.replace(/^.*Terminal (\w{1,2})$/, 'T$1') : name,
      style: { color: planColors.halo, background: planColors.sign },
      offsets: [
        CENTERED,
        ...[12, 24, 40].flatMap(gap => listOffsetsAround(gap)),
      ],
    }),
  );
}

/** Returns those that fit. */
function placeLandmarks(
  placer: SymbolPlacer,
  landmarks: PlanLandmark[],
): PlanLandmark[] {
  return landmarks.filter(({ kind, point }) =>
    placer.tryAddSymbol({
      key: `${kind}:${point}`,
      point,
      ...renderLandmark(kind),
    }),
  );
}

function placeLandmarkNames(
  placer: SymbolPlacer,
  landmarks: PlanLandmark[],
): void {
  for (const { kind, name, point } of landmarks) {
    if (name && placer.scale >= LANDMARK_NAME_SCALE) {
      placer.addLabel({
        key: `${kind}-name:${point}`,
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

function placeConcourseSigns(placer: SymbolPlacer, halls: PlanHall[]): void {
  halls.forEach(({ name, labelPoint }, index) => {
    const letter = name?.match(CONCOURSE_NAME)?.[1];
    if (letter) {
      placer.addLabel({
        key: `concourse:${index}`,
        point: labelPoint,
        text: letter,
        style: { color: planColors.halo, background: planColors.concourseSign },
        offsets: [CENTERED, ...listOffsetsAround(12)],
      });
    }
  });
}

function placeHallNames(placer: SymbolPlacer, halls: PlanHall[]): void {
  halls.forEach(({ name, labelPoint }, index) => {
    if (name && !CONCOURSE_NAME.test(name)) {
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
  const { plan, level } = scene;
  const placer = createSymbolPlacer(scale);
  const halls = plan.halls.filter(hall => hall.level === level);
  const landmarks = plan.landmarks.filter(landmark => landmark.level === level);

  const clusters = placePins(placer, scene);
  placeRouteStops(placer, scene);
  if (scale < TERMINAL_DETAIL_SCALE) {
    placeTerminalNames(placer, scene);
    placeConcourseSigns(placer, halls);
  } else {
    const placedLandmarks = placeLandmarks(placer, landmarks);
    listRouteLines(scene).forEach(placer.reserveLine);
    placeTerminalNames(placer, scene);
    placePinNames(placer, scene, clusters);
    placeConcourseSigns(placer, halls);
    placeGateNames(placer, scene);
    placeLandmarkNames(placer, placedLandmarks);
    placeHallNames(placer, halls);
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

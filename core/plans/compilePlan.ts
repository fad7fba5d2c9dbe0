import polylabel from 'polylabel';
import type { PickupZone } from '../api/restaurants';
import { createDirectionFinder } from './gateDirection';
import { calculateBox, roundPoint } from './geometry';
import {
  LINK_KINDS,
  type GeoBounds,
  type Plan,
  type PlanGate,
  type PlanHall,
  type PlanPoint,
} from './plan';
import {
  listLevels,
  listPositions,
  selectFeatures,
  type FeatureOfKind,
  type GeoPosition,
  type PlanSource,
  type SourceFeature,
} from './planSource';
import { projectCoordinates } from './projection';
import { createTerminalFinder } from './terminalMembership';
import { buildWalkNetwork } from './walkNetwork';

/** About 100 m, so that jet bridges and outlines stay inside the overlay. */
const MARGIN_DEGREES = 0.001;
const LABEL_PRECISION_METERS = 2;
const AFTER_SECURITY_NAME = /(post|after)[\s-]?security|airside/i;

export function calculateBounds(features: SourceFeature[]): GeoBounds {
  const box = calculateBox(
    features.flatMap(listPositions).map(([lng, lat]) => [lng, lat]),
  );
  const roundDegrees = (degrees: number) => Number(degrees.toFixed(6));
  return {
    north: roundDegrees(box.top + box.height + MARGIN_DEGREES),
    east: roundDegrees(box.left + box.width + MARGIN_DEGREES),
    south: roundDegrees(box.top - MARGIN_DEGREES),
    west: roundDegrees(box.left - MARGIN_DEGREES),
  };
}

function getHallZone(
  hall: FeatureOfKind<'hall' | 'commonarea' | 'boardingarea'>,
): PickupZone {
  const isAfterSecurity =
    hall.kind === 'boardingarea' || AFTER_SECURITY_NAME.test(hall.name ?? '');
  return hall.zone ?? (isAfterSecurity ? 'after_security' : 'before_security');
}

/** The point farthest from any wall. */
function findLabelPoint(polygons: PlanPoint[][][]): PlanPoint {
  return roundPoint(
    polygons
      .map(polygon => polylabel(polygon, LABEL_PRECISION_METERS))
      .reduce((best, pole) => (pole.distance > best.distance ? pole : best)),
  );
}

function findDefaultLevel(levels: number[], gates: PlanGate[]): number {
  const countGates = (level: number) =>
    gates.filter(gate => gate.level === level).length;
  return levels.reduce((best, level) =>
    countGates(level) > countGates(best) ? level : best,
  );
}

export function compilePlan(source: PlanSource): Plan {
  const { features } = source;
  const bounds = calculateBounds(features);
  const findTerminalName = createTerminalFinder(features);

  function projectPosition([lng, lat]: GeoPosition): PlanPoint {
    return roundPoint(projectCoordinates(bounds, { lat, lng }));
  }

  function projectArea(geometry: GeoPosition[][][]) {
    const polygons = geometry.map(rings =>
      rings.map(ring => ring.map(projectPosition)),
    );
    return { rings: polygons.flat(), labelPoint: findLabelPoint(polygons) };
  }

  const halls: PlanHall[] = selectFeatures(features, [
    'hall',
    'commonarea',
    'boardingarea',
  ]).map(hall => ({
    name: hall.name || null,
    level: hall.level,
    terminal: findTerminalName(hall),
    zone: getHallZone(hall),
    ...projectArea(hall.geometry),
  }));

  const findDirection = createDirectionFinder(halls);
  const gates: PlanGate[] = selectFeatures(features, ['gate']).map(gate => {
    const position = {
      level: gate.level,
      point: projectPosition(gate.geometry),
    };
    return {
      name: gate.name,
      terminal: findTerminalName(gate),
      direction: findDirection(position),
      ...position,
    };
  });

  const singleLevelLandmarks = selectFeatures(features, [
    'checkpoint',
    'station',
  ]).map(({ kind, name, level, geometry }) => ({
    kind,
    name: name || null,
    level,
    point: projectPosition(geometry),
  }));
  const links = selectFeatures(features, LINK_KINDS).map(link =>
    link.levels.map(level => ({
      kind: link.kind,
      name: link.name || null,
      level,
      point: projectPosition(link.geometry),
    })),
  );
  const walkways = selectFeatures(features, ['walkway']).flatMap(
    ({ level, geometry }) =>
      geometry.map(line =>
        line.map(position => ({ level, point: projectPosition(position) })),
      ),
  );

  const levels = listLevels(features);
  return {
    formatVersion: 1,
    isSchematic: source.schematic,
    notice: source.notice || null,
    bounds,
    levels: levels.map(level => ({
      level,
      name: source.levelNames[level] || null,
    })),
    defaultLevel: findDefaultLevel(levels, gates),
    terminals: selectFeatures(features, ['terminal']).map(terminal => ({
      name: terminal.name,
      ...projectArea(terminal.geometry),
    })),
    halls,
    gates,
    landmarks: [...singleLevelLandmarks, ...links.flat()],
    lines: selectFeatures(features, ['road', 'train']).flatMap(
      ({ kind, geometry }) =>
        geometry.map(line => ({ kind, points: line.map(projectPosition) })),
    ),
    network: buildWalkNetwork({
      walkways,
      links,
      checkpoints: singleLevelLandmarks.filter(
        landmark => landmark.kind === 'checkpoint',
      ),
    }),
  };
}

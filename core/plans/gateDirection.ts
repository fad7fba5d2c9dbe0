import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import {
  areBoxesOverlapping,
  calculateBox,
  createCenteredBox,
  measureDistance,
  movePoint,
  roundPoint,
} from './geometry';
import type { Box, PlanHall, PlanPoint, PlanPosition } from './plan';

const SAMPLE_RADIUS_METERS = 10;
const SAMPLE_COUNT = 48;
const SAMPLE_DIRECTIONS = Array.from(
  { length: SAMPLE_COUNT },
  (_, index): PlanPoint => {
    const angle = ((index + 0.5) / SAMPLE_COUNT) * 2 * Math.PI;
    return [Math.cos(angle), Math.sin(angle)];
  },
);

/** Drops the inner vertices of each run above or below `box`, which changes nothing inside it. */
function trimRing(ring: PlanPoint[], { top, height }: Box): PlanPoint[] {
  const getSide = (point: PlanPoint | undefined) =>
    point ? Number(point[1] > top + height) - Number(point[1] < top) : 0;
  return ring.filter((point, index) => {
    const side = getSide(point);
    return (
      side === 0 ||
      side !== getSide(ring[index - 1]) ||
      side !== getSide(ring[index + 1])
    );
  });
}

/** Samples a circle around a gate and points away from the samples that are indoors. Jagged walls do not disturb it. */
export function createDirectionFinder(
  halls: PlanHall[],
): (gate: PlanPosition) => PlanPoint | null {
  const outlines = halls.flatMap(({ level, rings }) =>
    rings.map(ring => ({ level, ring, box: calculateBox(ring) })),
  );

  return gate => {
    const sampleBox = createCenteredBox(gate.point, 2 * SAMPLE_RADIUS_METERS);
    const nearbyRings = outlines
      .filter(
        ({ level, box }) =>
          level === gate.level && areBoxesOverlapping(box, sampleBox),
      )
      .map(({ ring }) => trimRing(ring, sampleBox));
    const isIndoors = (point: PlanPoint) =>
      nearbyRings.some(ring =>
        booleanPointInPolygon(point, { type: 'Polygon', coordinates: [ring] }),
      );
    const outward = SAMPLE_DIRECTIONS.filter(direction =>
      isIndoors(movePoint(gate.point, direction, SAMPLE_RADIUS_METERS)),
    ).reduce((sum, direction) => movePoint(sum, direction, -1), [0, 0]);
    const length = measureDistance([0, 0], outward);
    return length < 1
      ? null
      : roundPoint([outward[0] / length, outward[1] / length], 2);
  };
}

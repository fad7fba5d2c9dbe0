import type { Box, PlanPoint } from './plan';

export function measureDistance(from: PlanPoint, to: PlanPoint): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

export function movePoint(
  [x, y]: PlanPoint,
  [directionX, directionY]: PlanPoint,
  distance: number,
): PlanPoint {
  return [x + directionX * distance, y + directionY * distance];
}

export function roundPoint([x, y]: PlanPoint, decimals = 1): PlanPoint {
  const factor = 10 ** decimals;
  // Adding 0 turns -0, which JSON cannot hold, into 0.
  return [
    Math.round(x * factor) / factor + 0,
    Math.round(y * factor) / factor + 0,
  ];
}

export function findClosestPointOnSegment(
  point: PlanPoint,
  start: PlanPoint,
  end: PlanPoint,
): PlanPoint {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) {
    return start;
  }
  const dotProduct =
    (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength));
  return [start[0] + deltaX * fraction, start[1] + deltaY * fraction];
}

export function listConsecutivePairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index]!, item]);
}

/** The smallest box around `points`, grown about its center to at least `minimumSize` a side. */
export function calculateBox(points: PlanPoint[], minimumSize = 0): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  const width = Math.max(right - left, minimumSize);
  const height = Math.max(bottom - top, minimumSize);
  return {
    left: (left + right - width) / 2,
    top: (top + bottom - height) / 2,
    width,
    height,
  };
}

export function mergeBoxes(boxes: Box[]): Box {
  return calculateBox(
    boxes.flatMap(({ left, top, width, height }): PlanPoint[] => [
      [left, top],
      [left + width, top + height],
    ]),
  );
}

export function createCenteredBox(
  [x, y]: PlanPoint,
  width: number,
  height = width,
): Box {
  return { left: x - width / 2, top: y - height / 2, width, height };
}

export function getBoxCenter(box: Box): PlanPoint {
  return [box.left + box.width / 2, box.top + box.height / 2];
}

export function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

import { areBoxesOverlapping } from './geometry';
import type { Box } from './plan';

const CELL_SIZE = 64;

function listCellKeys({ left, top, width, height }: Box): string[] {
  const keys: string[] = [];
  for (
    let x = Math.floor(left / CELL_SIZE);
    x * CELL_SIZE < left + width;
    x++
  ) {
    for (
      let y = Math.floor(top / CELL_SIZE);
      y * CELL_SIZE < top + height;
      y++
    ) {
      keys.push(`${x}:${y}`);
    }
  }
  return keys;
}

/** A grid of occupied boxes, so that each label is compared only with its neighbors. */
export function createCollisionIndex() {
  const cells = new Map<string, Box[]>();
  return {
    hasCollision: (box: Box) =>
      listCellKeys(box).some(key =>
        cells.get(key)?.some(other => areBoxesOverlapping(box, other)),
      ),
    addBox(box: Box): void {
      for (const key of listCellKeys(box)) {
        cells.set(key, [...(cells.get(key) ?? []), box]);
      }
    },
  };
}

import { createHash } from 'node:crypto';

export function createSeededRandom(seed: string) {
  let drawCount = 0;

  /** From 0 up to, but not including, 1. */
  function drawFraction() {
    const digest = createHash('sha256')
      .update(`${seed}/${drawCount++}`)
      .digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  return {
    drawFraction,
    drawBetween: (min, max) => min + drawFraction() * (max - min),
    drawElement: <Element>(elements: readonly Element[]) =>
      elements[Math.floor(drawFraction() * elements.length)],
  };
}

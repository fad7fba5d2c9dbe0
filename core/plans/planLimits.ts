export const MAX_PLAN_BYTES = 2 * 1024 * 1024;
export const MAX_PLAN_FEATURES = 3_000;
export const MAX_PLAN_POSITIONS = 50_000;
export const MAX_WALKWAY_POSITIONS = 3_000;
export const MAX_PLAN_GATES = 600;
export const MAX_PLAN_LEVELS = 8;
export const MAX_PLAN_SPAN_METERS = 8_000;
/** From the plan's center to its airport. */
export const MAX_PLAN_DISTANCE_KILOMETERS = 10;

export const PLAN_TOO_LARGE_MESSAGE = `A plan file can be at most ${
  MAX_PLAN_BYTES / 1024 / 1024
} MB. Simplify its shapes or round its coordinates to six places.`;

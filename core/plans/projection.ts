import type { Box, Coordinates, GeoBounds, PlanPoint } from './plan';

export const METERS_PER_DEGREE_LATITUDE = 111_195;

export function getMetersPerDegreeLongitude(bounds: GeoBounds): number {
  const middleLatitude = (bounds.north + bounds.south) / 2;
  return (
    METERS_PER_DEGREE_LATITUDE * Math.cos((middleLatitude * Math.PI) / 180)
  );
}

/** Equirectangular and north up. Across an airport it is within a meter or two of Google's Mercator. */
export function projectCoordinates(
  bounds: GeoBounds,
  { lat, lng }: Coordinates,
): PlanPoint {
  return [
    (lng - bounds.west) * getMetersPerDegreeLongitude(bounds),
    (bounds.north - lat) * METERS_PER_DEGREE_LATITUDE,
  ];
}

export function unprojectPoint(
  bounds: GeoBounds,
  [x, y]: PlanPoint,
): Coordinates {
  return {
    lat: bounds.north - y / METERS_PER_DEGREE_LATITUDE,
    lng: bounds.west + x / getMetersPerDegreeLongitude(bounds),
  };
}

export function projectBounds(bounds: GeoBounds): Box {
  const [width, height] = projectCoordinates(bounds, {
    lat: bounds.south,
    lng: bounds.east,
  });
  return { left: 0, top: 0, width, height };
}

export function isWithinBounds(
  bounds: GeoBounds,
  { lat, lng }: Coordinates,
): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lng >= bounds.west &&
    lng <= bounds.east
  );
}

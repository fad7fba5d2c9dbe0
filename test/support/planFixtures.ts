import { parsePlan } from '../../core/plans/parsePlan';

const ORIGIN = { lat: 40.6413, lng: -73.7781 };
const METERS_PER_DEGREE_LATITUDE = 111_195;
const METERS_PER_DEGREE_LONGITUDE = 84_375;

/** The coordinates `east` and `north` meters from JFK's reference point. */
export function getCoordinates([east, north]) {
  return {
    lat: ORIGIN.lat + north / METERS_PER_DEGREE_LATITUDE,
    lng: ORIGIN.lng + east / METERS_PER_DEGREE_LONGITUDE,
  };
}

function getPosition(meters) {
  const { lat, lng } = getCoordinates(meters);
  return [lng, lat];
}

export function buildFeature(properties, type, coordinates) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

export function buildPoint(kind, meters, properties = {}) {
  return buildFeature(
    { kind, level: 1, ...properties },
    'Point',
    getPosition(meters),
  );
}

export function buildGate(name, meters, properties = {}) {
  return buildPoint('gate', meters, { name, ...properties });
}

export function buildWalkway(level, ...vertices) {
  return buildFeature(
    { kind: 'walkway', level },
    'LineString',
    vertices.map(getPosition),
  );
}

export function buildRectangle(
  kind,
  [west, south],
  [east, north],
  properties = {},
) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return buildFeature({ kind, level: 1, ...properties }, 'Polygon', [
    ring.map(getPosition),
  ]);
}

export function buildGeoJson(features, members = {}) {
  return JSON.stringify({ type: 'FeatureCollection', features, ...members });
}

export function buildPlan(features, members = {}) {
  const result = parsePlan(buildGeoJson(features, members));
  if (!result.ok) {
    throw new Error(result.problems.join('\n'));
  }
  return result.plan;
}

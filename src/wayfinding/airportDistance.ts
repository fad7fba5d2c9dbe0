import { distance } from '@turf/distance';
import type { Airport } from '../../core/api/airports';
import type { Coordinates } from '../../core/plans/plan';

function measureMiles(from: Coordinates, to: Coordinates): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'miles' });
}

export function sortAirportsByDistance(
  airports: Airport[],
  position: Coordinates,
): Airport[] {
  return [...airports].sort(
    (a, b) => measureMiles(position, a) - measureMiles(position, b),
  );
}

/** Such as "0.4 mi" or "2,470 mi". */
export function formatDistance(from: Coordinates, to: Coordinates): string {
  const miles = measureMiles(from, to);
  return `${
    miles < 10 ? miles.toFixed(1) : Math.round(miles).toLocaleString('en-US')
  } mi`;
}

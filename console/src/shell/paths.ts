export const OPERATOR_HOME_PATH = '/operator/airports';

export function buildRestaurantPath(
  restaurantId: string,
  page = 'board',
): string {
  return `/restaurants/${restaurantId}/${page}`;
}

export function buildAirportPath(airportId: string): string {
  return `/operator/airports/${airportId}`;
}

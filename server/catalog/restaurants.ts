import type { InferResult } from 'kysely';
import type { Restaurant } from '../../core/api/restaurants';
import { buildImageUrl, getImageId } from '../../core/imageUrls';
import { convertToMillionths, TAX_RATE_SCALE } from '../../core/pricing';
import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpError';

export interface VersionedRestaurant {
  restaurant: Restaurant;
  /** Changes with the restaurant and with any item of its menu. */
  version: string;
  /** An unlisted restaurant is left out of lists and search. */
  listed: boolean;
}

type RestaurantRow = InferResult<ReturnType<typeof selectRestaurants>>[number];

function selectRestaurants(db: Database) {
  return db
    .selectFrom('restaurants')
    .innerJoin('airports', 'airports.id', 'restaurants.airportId')
    .select([
      'restaurants.id',
      'airportId',
      'airports.code as airportCode',
      'airports.name as airportName',
      'timezone',
      'restaurants.name',
      'cuisine',
      'imageId',
      'terminal',
      'gateNear',
      'floor',
      'restaurants.lat',
      'restaurants.lng',
      'pinPlaced',
      'hours',
      'closedDates',
      'prepMinutes',
      'extraPrepMinutes',
      'slotOrderLimit',
      'pickupPoint',
      'pickupZone',
      'acceptingOrders',
      'taxRateMillionths',
      'restaurants.version',
      'listed',
    ])
    .orderBy('restaurants.name')
    .orderBy('restaurants.id');
}

function mapRestaurantRow(row: RestaurantRow): VersionedRestaurant {
  const { imageId, taxRateMillionths, version, listed, ...fields } = row;
  return {
    restaurant: {
      ...fields,
      imageUrl: imageId && buildImageUrl(imageId),
      taxRate: taxRateMillionths / TAX_RATE_SCALE,
    },
    version,
    listed,
  };
}

export async function getRestaurant(
  db: Database,
  restaurantId: string,
): Promise<Restaurant> {
  const row = await selectRestaurants(db)
    .where('restaurants.id', '=', restaurantId)
    .executeTakeFirstOrThrow(() => createNotFoundError('restaurant'));
  return mapRestaurantRow(row).restaurant;
}

export async function getRestaurantAirportId(
  db: Database,
  restaurantId: string,
): Promise<string> {
  const { airportId } = await db
    .selectFrom('restaurants')
    .select('airportId')
    .where('id', '=', restaurantId)
    .executeTakeFirstOrThrow(() => createNotFoundError('restaurant'));
  return airportId;
}

/** Sorted by name. Unknown ids are omitted. */
export async function listRestaurantsByIds(
  db: Database,
  restaurantIds: readonly string[],
): Promise<Restaurant[]> {
  const rows = await selectRestaurants(db)
    .where(eb => eb('restaurants.id', '=', eb.fn.any(eb.val(restaurantIds))))
    .execute();
  return rows.map(row => mapRestaurantRow(row).restaurant);
}

export async function listAirportRestaurants(
  db: Database,
  airportId: string,
): Promise<VersionedRestaurant[]> {
  const rows = await selectRestaurants(db)
    .where('airportId', '=', airportId)
    .execute();
  return rows.map(mapRestaurantRow);
}

export function buildRestaurantRow(restaurant: Restaurant) {
  return {
    id: restaurant.id,
    airportId: restaurant.airportId,
    name: restaurant.name,
    cuisine: restaurant.cuisine,
    imageId: restaurant.imageUrl && getImageId(restaurant.imageUrl),
    terminal: restaurant.terminal,
    gateNear: restaurant.gateNear,
    floor: restaurant.floor,
    lat: restaurant.lat,
    lng: restaurant.lng,
    pinPlaced: restaurant.pinPlaced,
    hours: JSON.stringify(restaurant.hours),
    closedDates: restaurant.closedDates,
    prepMinutes: restaurant.prepMinutes,
    extraPrepMinutes: restaurant.extraPrepMinutes,
    slotOrderLimit: restaurant.slotOrderLimit,
    pickupPoint: restaurant.pickupPoint,
    pickupZone: restaurant.pickupZone,
    acceptingOrders: restaurant.acceptingOrders,
    taxRateMillionths: convertToMillionths(restaurant.taxRate),
  };
}

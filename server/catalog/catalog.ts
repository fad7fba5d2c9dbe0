import { LRUCache } from 'lru-cache';
import type { MenuItem } from '../../core/api/menus';
import type { Restaurant } from '../../core/api/restaurants';
import { createBatchQueue } from '../batchQueue';
import type { Database } from '../database/database';
import type { EventBus } from '../events/eventBus';
import { createNotFoundError } from '../http/httpError';
import { getAirport, listAirports } from './airports';
import { createAirportVersionTracker } from './airportVersions';
import { CATALOG_CHANGED_CHANNEL } from './catalogEvents';
import { findItemsWithRestaurantVersion, getMenuItemsJson } from './menuItems';
import {
  getRestaurant,
  getRestaurantAirportId,
  listAirportRestaurants,
  type VersionedRestaurant,
} from './restaurants';
import {
  compressJson,
  type SerializedJson,
  serializeJson,
} from './serializedJson';
import { createVersionedCache } from './versionedCache';

const MAX_CACHED_RESTAURANTS = 5_000;
const MAX_CACHED_MENU_BYTES = 24 * 1024 * 1024;
const MAX_ORDERS_PER_ITEM_QUERY = 50;

/** Reads come from memory, less than one second behind the database. An unknown id throws a 404 HttpError. */
export interface Catalog {
  getSerializedAirports(): Promise<SerializedJson>;
  getSerializedRestaurants(airportId: string): Promise<SerializedJson>;
  getSerializedMenu(restaurantId: string): Promise<SerializedJson>;
  getCachedRestaurant(restaurantId: string): Promise<Restaurant>;
  /** Changes with the airport, its restaurants and their menus. */
  getAirportVersion(airportId: string): Promise<string>;
  /** Never stale: use it to price an order. `itemsById` omits ids that are not on this menu. */
  getCurrentItems(
    restaurantId: string,
    itemIds: readonly string[],
  ): Promise<{
    restaurant: Restaurant;
    itemsById: ReadonlyMap<string, MenuItem>;
  }>;
  /** Makes the next read see everything committed so far. */
  expireVersions(): void;
}

interface RestaurantList {
  body: SerializedJson;
  entriesById: ReadonlyMap<string, VersionedRestaurant>;
}

async function loadRestaurantList(
  db: Database,
  airportId: string,
): Promise<RestaurantList> {
  const entries = await listAirportRestaurants(db, airportId);
  return {
    body: serializeJson(
      entries.filter(entry => entry.listed).map(entry => entry.restaurant),
    ),
    entriesById: new Map(entries.map(entry => [entry.restaurant.id, entry])),
  };
}

async function loadMenu(
  db: Database,
  restaurant: Restaurant,
): Promise<SerializedJson> {
  const itemsJson = await getMenuItemsJson(db, restaurant.id);
  return compressJson(
    `{"restaurant":${JSON.stringify(restaurant)},"items":${itemsJson}}`,
  );
}

function createCatalogCaches() {
  return {
    airportList: createVersionedCache<SerializedJson>(1, () => 1),
    restaurantLists: createVersionedCache<RestaurantList>(
      MAX_CACHED_RESTAURANTS,
      list => list.entriesById.size,
    ),
    menus: createVersionedCache<SerializedJson>(
      MAX_CACHED_MENU_BYTES,
      body => body.gzipBytes.length,
    ),
    airportIdsByRestaurantId: new LRUCache<string, string>({
      max: MAX_CACHED_RESTAURANTS,
    }),
  };
}

export function createCatalog(db: Database, events: EventBus): Catalog {
  const caches = createCatalogCaches();
  const tracker = createAirportVersionTracker(db);
  events.subscribe(CATALOG_CHANGED_CHANNEL, tracker.expireSnapshot);
  const findItemsInBatch = createBatchQueue(
    MAX_ORDERS_PER_ITEM_QUERY,
    (itemIdLists: (readonly string[])[]) =>
      findItemsWithRestaurantVersion(db, itemIdLists.flat()),
  );

  /** For a row known to exist: repeats `findValue` on a new snapshot when the row is newer than the current one. */
  async function getWithRefresh<Value>(
    resourceName: string,
    findValue: () => Promise<Value | undefined>,
  ): Promise<Value> {
    let value = await findValue();
    if (!value) {
      tracker.expireSnapshot();
      value = await findValue();
    }
    if (!value) {
      throw createNotFoundError(resourceName);
    }
    return value;
  }

  async function findAirportVersion(airportId: string) {
    return (await tracker.getVersions()).get(airportId);
  }

  async function getAirportVersion(airportId: string): Promise<string> {
    const version = await findAirportVersion(airportId);
    if (version) {
      return version;
    }
    const airport = await getAirport(db, airportId);
    return getWithRefresh('airport', () => findAirportVersion(airport.id));
  }

  async function getRestaurantList(airportId: string) {
    const version = await getAirportVersion(airportId);
    return caches.restaurantLists.getValue(airportId, version, () =>
      loadRestaurantList(db, airportId),
    );
  }

  async function getAirportId(restaurantId: string): Promise<string> {
    let airportId = caches.airportIdsByRestaurantId.get(restaurantId);
    if (!airportId) {
      airportId = await getRestaurantAirportId(db, restaurantId);
      caches.airportIdsByRestaurantId.set(restaurantId, airportId);
    }
    return airportId;
  }

  async function getVersionedRestaurant(
    restaurantId: string,
  ): Promise<VersionedRestaurant> {
    const airportId = await getAirportId(restaurantId);
    return getWithRefresh('restaurant', async () =>
      (await getRestaurantList(airportId)).entriesById.get(restaurantId),
    );
  }

  async function getCachedRestaurant(
    restaurantId: string,
  ): Promise<Restaurant> {
    return (await getVersionedRestaurant(restaurantId)).restaurant;
  }

  return {
    getAirportVersion,
    getCachedRestaurant,
    expireVersions: tracker.expireSnapshot,

    async getSerializedAirports() {
      const versions = await tracker.getVersions();
      return caches.airportList.getValue(
        'all',
        [...versions.values()].join(),
        async () => serializeJson(await listAirports(db)),
      );
    },

    async getSerializedRestaurants(airportId) {
      return (await getRestaurantList(airportId)).body;
    },

    async getSerializedMenu(restaurantId) {
      const { restaurant, version } = await getVersionedRestaurant(
        restaurantId,
      );
      return caches.menus.getValue(restaurant.id, version, () =>
        loadMenu(db, restaurant),
      );
    },

    async getCurrentItems(restaurantId, itemIds) {
      const [cached, batchRows] = await Promise.all([
        getVersionedRestaurant(restaurantId),
        findItemsInBatch(itemIds),
      ]);
      const rows = batchRows.filter(
        ({ item }) => item.restaurantId === cached.restaurant.id,
      );
      const isCacheCurrent = rows[0]?.restaurantVersion === cached.version;
      return {
        restaurant: isCacheCurrent
          ? cached.restaurant
          : await getRestaurant(db, restaurantId),
        itemsById: new Map(rows.map(({ item }) => [item.id, item])),
      };
    },
  };
}

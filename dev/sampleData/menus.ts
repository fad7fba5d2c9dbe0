import type { Airport } from '../../core/api/airports';
import type { Menu, MenuItem, ModifierGroup } from '../../core/api/menus';
import type { Restaurant } from '../../core/api/restaurants';
import { buildImageUrl } from '../../core/imageUrls';
import { sampleAirports } from './airports';
import type { SampleBrand, SampleModifierGroup } from './brands/types';
import { findCounterPosition } from './counterPosition';
import { LOCATIONS_BY_AIRPORT_CODE, type SampleLocation } from './locations';
import { getCoverImageId, getDishImageId } from './pictureRecipes';
import { buildSampleId } from './sampleIds';

const TAX_RATES_BY_AIRPORT_CODE: Record<string, number> = {
  JFK: 0.08875,
  LAX: 0.0975,
  ORD: 0.1175,
  ATL: 0.08,
  DFW: 0.0825,
  DEN: 0.08,
  SEA: 0.103,
  BOS: 0.07,
  PHX: 0.091,
};

function buildModifierGroup(
  { centsByOption, ...rule }: SampleModifierGroup,
  indexPath: number[],
): ModifierGroup {
  return {
    ...rule,
    id: buildSampleId('group', indexPath),
    options: Object.entries(centsByOption).map(([name, priceCents], index) => ({
      id: buildSampleId('option', [...indexPath, index]),
      name,
      priceCents,
      soldOut: false,
    })),
  };
}

function buildItems(brand: SampleBrand, indexPath: number[]): MenuItem[] {
  return Object.entries(brand.dishesByCategory)
    .flatMap(([category, dishes]) => dishes.map(dish => ({ category, dish })))
    .map(({ category, dish }, dishIndex) => ({
      id: buildSampleId('item', [...indexPath, dishIndex]),
      restaurantId: buildSampleId('restaurant', indexPath),
      category,
      name: dish.name,
      description: dish.description,
      priceCents: dish.priceCents,
      imageUrl: buildImageUrl(getDishImageId(brand, dishIndex)),
      soldOut: dish.soldOut ?? false,
      modifierGroups: (dish.modifierGroups ?? []).map((group, groupIndex) =>
        buildModifierGroup(group, [...indexPath, dishIndex, groupIndex]),
      ),
      dietaryTags: dish.dietaryTags ?? [],
      allergens: dish.allergens,
    }));
}

function buildRestaurant(
  airport: Airport,
  [brand, terminal, gateNear, hours]: SampleLocation,
  indexPath: number[],
): Restaurant {
  const pickupZone = gateNear ? 'after_security' : 'before_security';
  const position = findCounterPosition({
    airportCode: airport.code,
    terminal,
    gateNear,
    pickupZone,
  });
  return {
    id: buildSampleId('restaurant', indexPath),
    airportId: airport.id,
    airportCode: airport.code,
    airportName: airport.name,
    timezone: airport.timezone,
    name: brand.name,
    cuisine: brand.cuisine,
    imageUrl: buildImageUrl(getCoverImageId(brand)),
    terminal,
    gateNear,
    ...(position ?? { floor: 1, lat: airport.lat, lng: airport.lng }),
    pinPlaced: position !== null,
    hours,
    closedDates: [],
    prepMinutes: brand.prepMinutes,
    extraPrepMinutes: 0,
    slotOrderLimit: null,
    pickupPoint: gateNear
      ? 'Preboard shelf at the end of the counter'
      : 'Pickup window in the check-in hall',
    pickupZone,
    acceptingOrders: true,
    taxRate: TAX_RATES_BY_AIRPORT_CODE[airport.code] ?? 0,
  };
}

export const sampleMenus: Menu[] = sampleAirports.flatMap(
  (airport, airportIndex) =>
    (LOCATIONS_BY_AIRPORT_CODE[airport.code] ?? []).map(
      (location, locationIndex) => ({
        restaurant: buildRestaurant(airport, location, [
          airportIndex,
          locationIndex,
        ]),
        items: buildItems(location[0], [airportIndex, locationIndex]),
      }),
    ),
);

export function getSampleMenu(
  restaurantName: string,
  airportCode = 'JFK',
): Menu {
  const menu = sampleMenus.find(
    ({ restaurant }) =>
      restaurant.name === restaurantName &&
      restaurant.airportCode === airportCode,
  );
  if (!menu) {
    throw new Error(
      `No sample restaurant "${restaurantName}" at ${airportCode}`,
    );
  }
  return menu;
}

export function getSampleItem(menu: Menu, itemName: string): MenuItem {
  const item = menu.items.find(({ name }) => name === itemName);
  if (!item) {
    throw new Error(`No sample item "${itemName}" at ${menu.restaurant.name}`);
  }
  return item;
}

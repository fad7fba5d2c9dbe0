import type { Menu } from '../../core/api/menus';
import { evaluateCoupon } from '../../core/coupons';
import { listPickupSlots, resolveAsapPickup } from '../../core/pickup';
import { ApiError } from '../../src/api/ApiError';
import type { PreboardApi } from '../../src/api/PreboardApi';
import type { FakeServer } from './fakeApiServer';

export function createFakeCatalogApi({
  createEndpoint,
  data,
  getMenu,
}: FakeServer): Pick<
  PreboardApi,
  'airports' | 'restaurants' | 'coupons' | 'plans'
> {
  function listMenus(airportId: string): Menu[] {
    return data.menus.filter(menu => menu.restaurant.airportId === airportId);
  }

  return {
    airports: { listAirports: createEndpoint(() => data.airports) },

    restaurants: {
      listRestaurants: createEndpoint(airportId =>
        listMenus(airportId).map(menu => menu.restaurant),
      ),
      getMenu: createEndpoint(getMenu),
      getPickupSlots: createEndpoint(restaurantId => {
        const { restaurant } = getMenu(restaurantId);
        return {
          asap: resolveAsapPickup(restaurant, data.now).ok,
          slots: listPickupSlots(restaurant, data.now).map(slot =>
            new Date(slot).toISOString(),
          ),
        };
      }),
      searchCatalog: createEndpoint(({ airportId, query, dietary }) => {
        const menus = listMenus(airportId);
        const matchesQuery = (text: string) =>
          text.toLowerCase().includes(query.toLowerCase());
        return {
          restaurantIds: menus
            .filter(menu => matchesQuery(menu.restaurant.name))
            .map(menu => menu.restaurant.id),
          dishes: menus
            .flatMap(menu => menu.items)
            .filter(
              item =>
                matchesQuery(item.name) &&
                dietary.every(tag => item.dietaryTags.includes(tag)),
            ),
        };
      }),
    },

    coupons: {
      listCoupons: createEndpoint(() => data.coupons),
      validateCoupon: createEndpoint(({ code, ...cart }) => {
        const coupon = data.coupons.find(
          candidate => candidate.code === code.trim().toUpperCase(),
        );
        const result = evaluateCoupon(coupon, {
          ...cart,
          now: data.now,
          firstOrderUsed: data.user.firstOrderUsed,
          firstOrderReserved: false,
        });
        if (!result.ok) {
          throw new ApiError(result.error.code, result.error.message, 422);
        }
        return { discountCents: result.value, coupon: coupon! };
      }),
    },

    // The sample airports use only bundled plans.
    plans: {
      getPlan: createEndpoint(() => {
        throw new ApiError('not_found', 'This airport has no plan.', 404);
      }),
      buildOverlayUrl: (airportId, version, level) =>
        `fake://plans/${airportId}/${version}/${level}`,
    },
  };
}

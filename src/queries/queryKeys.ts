import type { SearchRequest } from '../api/restaurants';

/** A key's first element is its scope; persistedCache lists the scopes that are stored on the device. */
export const queryKeys = {
  airports: ['catalog', 'airports'],
  restaurants: (airportId?: string | null) => [
    'catalog',
    'restaurants',
    airportId,
  ],
  menu: (restaurantId?: string | null) => ['menu', restaurantId],
  pickupSlots: (restaurantId?: string | null) => ['slots', restaurantId],
  search: (request: SearchRequest) => ['search', request],
  pushPermission: ['pushPermission'],
  receiptFile: (orderId: string, version: number) => [
    'receiptFile',
    orderId,
    version,
  ],

  /** Everything in this scope is removed when a session starts or ends. */
  userScope: ['user'],
  account: ['user', 'account'],
  activeOrders: ['user', 'activeOrders'],
  pastOrders: ['user', 'pastOrders'],
  orderDetails: ['user', 'order'],
  order: (orderId?: string) => ['user', 'order', orderId],
  favorites: ['user', 'favorites'],
  passkeys: ['user', 'passkeys'],
  userOffers: ['user', 'offers'],
  offers: (airportId: string | undefined, isSignedIn: boolean) => [
    isSignedIn ? 'user' : 'catalog',
    'offers',
    airportId,
  ],
} as const;

import type { Order } from './orders';

export const LIVE_PATH = '/live';
export const LIVE_HEARTBEAT_INTERVAL_MS = 15_000;
export const LIVE_CLOSE_UNAUTHORIZED = 4401;
export const LIVE_CLOSE_FORBIDDEN = 4403;

/**
 * The client's first and only message, so that the token stays out of URLs.
 * Staff add `restaurantId` to follow that restaurant in place of their own orders.
 */
export interface LiveSubscribeMessage {
  type: 'subscribe';
  token: string;
  restaurantId?: string;
}

/** Nothing is replayed: a client refetches on every `subscribed`. */
export type LiveServerMessage =
  | { type: 'subscribed' }
  | { type: 'heartbeat' }
  | { type: 'order'; order: Order }
  | { type: 'restaurant'; restaurantId: string };

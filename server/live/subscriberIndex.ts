import type { LiveServerMessage } from '../../core/api/live';

// High enough for one operator account to run the boards of a whole airport.
const MAX_SUBSCRIBERS_PER_USER = 500;

export interface Subscriber {
  userId: string;
  /** Set for staff who follow a restaurant in place of their own orders. */
  restaurantId: string | undefined;
  sendMessage(message: LiveServerMessage): Promise<void>;
  /** Closes the connection if its session or role is gone. Never rejects. */
  reauthorize(): Promise<void>;
  /** Makes the client reconnect and refetch. */
  disconnect(): void;
}

function createSubscriberGroups() {
  const groups = new Map<string, Set<Subscriber>>();
  return {
    add(key: string, subscriber: Subscriber): void {
      groups.set(
        key,
        (groups.get(key) ?? new Set<Subscriber>()).add(subscriber),
      );
    },
    remove(key: string, subscriber: Subscriber): void {
      const group = groups.get(key);
      group?.delete(subscriber);
      if (group?.size === 0) {
        groups.delete(key);
      }
    },
    list: (key: string) => [...(groups.get(key) ?? [])],
    listAll: () => [...groups.values()].flatMap(group => [...group]),
  };
}

export type SubscriberIndex = ReturnType<typeof createSubscriberIndex>;

/** This server's subscribers, by user and by restaurant. */
export function createSubscriberIndex() {
  const byUser = createSubscriberGroups();
  const byRestaurant = createSubscriberGroups();
  let revocationCount = 0;

  return {
    /** Returns false when the user is at their limit. */
    addSubscriber(subscriber: Subscriber): boolean {
      if (byUser.list(subscriber.userId).length >= MAX_SUBSCRIBERS_PER_USER) {
        return false;
      }
      byUser.add(subscriber.userId, subscriber);
      if (subscriber.restaurantId) {
        byRestaurant.add(subscriber.restaurantId, subscriber);
      }
      return true;
    },

    removeSubscriber(subscriber: Subscriber): void {
      byUser.remove(subscriber.userId, subscriber);
      if (subscriber.restaurantId) {
        byRestaurant.remove(subscriber.restaurantId, subscriber);
      }
    },

    listAllSubscribers: byUser.listAll,
    listRestaurantSubscribers: byRestaurant.list,

    listOrderSubscribers(order: {
      userId: string | null;
      restaurantId: string;
    }): Subscriber[] {
      const ownerSubscribers = order.userId ? byUser.list(order.userId) : [];
      return [
        ...ownerSubscribers.filter(subscriber => !subscriber.restaurantId),
        ...byRestaurant.list(order.restaurantId),
      ];
    },

    reauthorizeUser(userId: string): void {
      revocationCount++;
      byUser.list(userId).forEach(subscriber => subscriber.reauthorize());
    },

    getRevocationCount: () => revocationCount,
  };
}
